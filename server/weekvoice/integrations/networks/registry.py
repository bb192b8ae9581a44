from weekvoice.integrations.networks.adapter import NetworkAdapter
from weekvoice.integrations.networks.buffer.adapter import BufferAdapter
from weekvoice.integrations.networks.linkedin.adapter import (
    LinkedInPageAdapter,
    LinkedInProfileAdapter,
)
from weekvoice.integrations.networks.meta.facebook import FacebookAdapter
from weekvoice.integrations.networks.meta.instagram import InstagramAdapter
from weekvoice.integrations.networks.tiktok.adapter import TikTokAdapter
from weekvoice.integrations.networks.youtube.adapter import YouTubeAdapter

NETWORK_ADAPTERS: dict[str, NetworkAdapter] = {
    "linkedin_profile": LinkedInProfileAdapter(),
    "linkedin_page": LinkedInPageAdapter(),
    "fb_page": FacebookAdapter(),
    "instagram": InstagramAdapter(),
    "tiktok": TikTokAdapter(),
    "youtube": YouTubeAdapter(),
    "scheduler": BufferAdapter(),
}
