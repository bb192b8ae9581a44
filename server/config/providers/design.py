"""Base URLs and OAuth client names of the design tool."""

BASE_URLS: dict[str, str] = {}
OAUTH_CLIENT_NAMES: list[str] = []
