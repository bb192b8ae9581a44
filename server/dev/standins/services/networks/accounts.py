"""The profiles and pages of a stand-in login. They follow from its name, so restarts keep them."""

import zlib
from dataclasses import dataclass


@dataclass(frozen=True)
class Login:
    account: str

    @property
    def number(self) -> int:
        return zlib.crc32(self.account.encode())

    @property
    def linkedin_member_urn(self) -> str:
        return f"urn:li:person:m{self.number}"

    @property
    def linkedin_pages(self) -> dict[str, str]:
        return {
            f"urn:li:organization:{self.number}1": "Nordlicht",
            f"urn:li:organization:{self.number}2": "Nordlicht Academy",
        }

    @property
    def facebook_pages(self) -> dict[str, str]:
        return {f"10{self.number}1": "Nordlicht", f"10{self.number}2": "Studio Elf"}

    @property
    def instagram_id(self) -> str:
        return f"17{self.number}"

    @property
    def tiktok_open_id(self) -> str:
        return f"open-{self.number}"

    @property
    def youtube_channel_id(self) -> str:
        return f"UC{self.number}"

    @property
    def youtube_playlist_id(self) -> str:
        return f"UU{self.number}"

    @property
    def buffer_organization_id(self) -> str:
        return f"organization{self.number}"

    @property
    def buffer_services(self) -> dict[str, str]:
        """The service of each Buffer channel, by channel id."""
        services = ("linkedin", "instagram", "twitter", "pinterest")
        return {f"{service}{self.number}": service for service in services}
