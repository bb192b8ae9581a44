"""Base URLs and OAuth client names of the read-only sources."""

BASE_URLS: dict[str, str] = {}
OAUTH_CLIENT_NAMES: list[str] = []
