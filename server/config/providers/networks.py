"""Base URLs and OAuth client names of the social networks."""

from config.env import env

META_API_VERSION: str = env.str("META_API_VERSION", default="v26.0")

BASE_URLS: dict[str, str] = {
    "linkedin": "https://api.linkedin.com",
    "linkedin_web": "https://www.linkedin.com",
    "meta": f"https://graph.facebook.com/{META_API_VERSION}",
    "meta_login": f"https://www.facebook.com/{META_API_VERSION}",
    "facebook_web": "https://www.facebook.com",
    "tiktok": "https://open.tiktokapis.com/v2",
    "tiktok_web": "https://www.tiktok.com",
    "youtube": "https://www.googleapis.com/youtube/v3",
    "youtube_upload": "https://www.googleapis.com/upload/youtube/v3",
    "youtube_web": "https://www.youtube.com",
    "buffer": "https://api.buffer.com",
    "buffer_auth": "https://auth.buffer.com",
}
# YouTube uses the `google` client.
OAUTH_CLIENT_NAMES: list[str] = ["linkedin", "meta", "tiktok", "buffer"]
