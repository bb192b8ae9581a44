"""Collects every provider's base URLs and reads its `<NAME>_CLIENT_ID` and `_CLIENT_SECRET`."""

from config.env import env
from config.providers import analytics, design, networks, sources

_MODULES = [analytics, design, networks, sources]

PROVIDER_URLS: dict[str, str] = {
    name: url for module in _MODULES for name, url in module.BASE_URLS.items()
}

OAUTH_CLIENTS: dict[str, dict[str, str]] = {
    name: {
        "client_id": env.str(f"{name.upper()}_CLIENT_ID", default=""),
        "client_secret": env.str(f"{name.upper()}_CLIENT_SECRET", default=""),
    }
    for module in _MODULES
    for name in module.OAUTH_CLIENT_NAMES
}
