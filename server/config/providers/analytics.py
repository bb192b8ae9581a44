"""Base URLs and OAuth client names of the web analytics service."""

BASE_URLS: dict[str, str] = {}
OAUTH_CLIENT_NAMES: list[str] = []
