"""UTM parameters, through which web analytics attributes a visit to a post."""

from collections.abc import Iterator
from urllib.parse import urlsplit
from uuid import UUID

from weekvoice.brands.models import Network
from weekvoice.core.links import find_links

POST_ID_PARAMETER = "utm_content"
# Not the product's name, because a white-labelled review page shows the link.
CAMPAIGN = "posts"
NETWORK_SOURCES = {f"utm_source={label.lower()}" for label in map(str, Network.labels)}


def get_site_host(url: str) -> str:
    """Returns the host of `url` without `www.`, or an empty string for a malformed URL."""
    has_scheme = url.lower().startswith(("http://", "https://"))
    try:
        host = urlsplit(url if has_scheme else f"//{url}").hostname or ""
    except ValueError:
        return ""
    return host.removeprefix("www.")


def find_site_links(text: str, website_url: str) -> Iterator[tuple[int, str]]:
    """Yields the index and text of each link to the host of `website_url` or a subdomain of it."""
    site_host = get_site_host(website_url)
    for index, link in find_links(text):
        if site_host and f".{get_site_host(link)}".endswith(f".{site_host}"):
            yield index, link


def tag_link(link: str, *, network: str, post_id: UUID) -> str:
    """Keeps the query's encoding, the fragment, and a source, medium or campaign of the user's."""
    address, fragment_separator, fragment = link.partition("#")
    path, _, query = address.partition("?")
    pairs = [
        pair
        for pair in query.split("&")
        if pair and pair not in NETWORK_SOURCES and not pair.startswith(f"{POST_ID_PARAMETER}=")
    ]
    names = {pair.partition("=")[0] for pair in pairs}
    parameters = {
        "utm_medium": "social",
        "utm_campaign": CAMPAIGN,
        "utm_source": Network(network).label.lower(),
        POST_ID_PARAMETER: post_id,
    }
    pairs += [f"{name}={value}" for name, value in parameters.items() if name not in names]
    return f"{path}?{'&'.join(pairs)}{fragment_separator}{fragment}"


def tag_site_links(text: str, *, website_url: str, network: str, post_id: UUID) -> str:
    """Idempotent. A link copied from another post gets this post's id and network."""
    parts = []
    end_index = 0
    for start_index, link in find_site_links(text, website_url):
        parts += [text[end_index:start_index], tag_link(link, network=network, post_id=post_id)]
        end_index = start_index + len(link)
    return "".join([*parts, text[end_index:]])


def has_tracked_link(text: str, post_id: UUID) -> bool:
    return f"{POST_ID_PARAMETER}={post_id}" in text
