"""Base URLs and OAuth client names of the social networks."""

BASE_URLS: dict[str, str] = {}
OAUTH_CLIENT_NAMES: list[str] = []
