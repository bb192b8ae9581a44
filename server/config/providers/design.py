"""Base URLs and OAuth client names of the design tool."""

BASE_URLS: dict[str, str] = {
    "canva": "https://api.canva.com/rest/v1",
    "canva_web": "https://www.canva.com",
}
OAUTH_CLIENT_NAMES: list[str] = ["canva"]
