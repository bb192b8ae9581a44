"""CalDAV (RFC 4791) with PROPFIND and REPORT only.

The server chooses the URLs of each next step, so every request goes through `public_http`.
"""

from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC
from urllib.parse import urljoin, urlsplit
from xml.etree import ElementTree

import httpx
from django.conf import settings

from weekvoice.integrations.errors import PermanentError, ProviderError, RetryableError
from weekvoice.integrations.http import check_status
from weekvoice.integrations.public_http import send_public_request
from weekvoice.integrations.sources.adapter import (
    Snapshot,
    SourceAccount,
    SourceAdapter,
    SyncWindow,
)
from weekvoice.integrations.sources.calendars.entries import MAX_CALENDAR_COUNT
from weekvoice.integrations.sources.calendars.ical_document import CalendarDocument, split_document
from weekvoice.integrations.sources.calendars.ical_reader import (
    MAX_CALENDAR_BYTE_COUNT,
    CalendarReader,
    read_address,
)

# Nextcloud and ownCloud generate this calendar from the user's contacts.
BIRTHDAY_CALENDAR_PATH_SUFFIX = "/contact_birthdays/"
NAMESPACES = {"d": "DAV:", "c": "urn:ietf:params:xml:ns:caldav"}
DECLARATIONS = " ".join(f'xmlns:{prefix}="{name}"' for prefix, name in NAMESPACES.items())
PROPFIND_BODY = f"<d:propfind {DECLARATIONS}><d:prop>{{properties}}</d:prop></d:propfind>"
QUERY_BODY = f"""<c:calendar-query {DECLARATIONS}>
  <d:prop><c:calendar-data/></d:prop>
  <c:filter><c:comp-filter name="VCALENDAR"><c:comp-filter name="VEVENT">
    <c:time-range start="{{start:%Y%m%dT%H%M%SZ}}" end="{{end:%Y%m%dT%H%M%SZ}}"/>
  </c:comp-filter></c:comp-filter></c:filter>
</c:calendar-query>"""


@dataclass(frozen=True)
class Resource:
    """One `response` element of a multistatus, and the URL that answered with it."""

    element: ElementTree.Element
    base_url: str

    def find_elements(self, path: str) -> list[ElementTree.Element]:
        return self.element.findall(path, NAMESPACES)

    def find_urls(self, path: str) -> list[str]:
        hrefs = (element.text for element in self.find_elements(f"{path}/d:href"))
        try:
            return [urljoin(self.base_url, href.strip()) for href in hrefs if href]
        except ValueError:
            raise PermanentError("an href is not a valid URL", reason="not_caldav") from None


@dataclass(frozen=True)
class Principal:
    addresses: list[str]
    calendar_urls: list[str]


def parse_xml(text: str) -> ElementTree.Element:
    """Refuses entity declarations, which could expand far beyond the response size limit."""
    if "<!ENTITY" not in text:
        with suppress(ElementTree.ParseError):
            return ElementTree.fromstring(text)
    raise RetryableError("the response is not plain XML", reason="malformed_response")


def list_urls(resources: list[Resource], property_name: str) -> list[str]:
    return [url for resource in resources for url in resource.find_urls(f".//{property_name}")]


def is_own_event_calendar(resource: Resource, principal_url: str) -> bool:
    """Leaves out task lists, birthdays, and calendars that somebody has shared with the user."""
    components = [element.get("name") for element in resource.find_elements(".//c:comp")]
    owner_paths = [urlsplit(url).path.rstrip("/") for url in resource.find_urls(".//d:owner")]
    return (
        bool(resource.find_elements(".//d:resourcetype/c:calendar"))
        and (not components or "VEVENT" in components)
        and not any(url.endswith(BIRTHDAY_CALENDAR_PATH_SUFFIX) for url in resource.find_urls("."))
        and (not owner_paths or urlsplit(principal_url).path.rstrip("/") in owner_paths)
    )


def require_encrypted_url(url: str) -> None:
    """Basic authentication needs TLS, except within the network that the operator has allowed."""
    parts = urlsplit(url)
    if parts.scheme != "https" and parts.netloc not in settings.PRIVATE_ADDRESS_ALLOWLIST:
        raise PermanentError("a CalDAV URL must use https", reason="tls_required")


class CalDavAdapter(SourceAdapter):
    """`metadata` holds `url`, `username` and `user_address`."""

    def request_resources(self, method: str, url: str, body: str, depth: int) -> list[Resource]:
        require_encrypted_url(url)
        response = send_public_request(
            method,
            url,
            headers={"Depth": str(depth), "Content-Type": "application/xml; charset=utf-8"},
            content=body,
            auth=(self.metadata["username"], self.secret),
            max_byte_count=MAX_CALENDAR_BYTE_COUNT,
        )
        is_other_page = response.is_success or response.status_code in (404, 405, 501)
        if response.status_code != httpx.codes.MULTI_STATUS and is_other_page:
            message = f"{method} answered status={response.status_code} instead of 207"
            raise PermanentError(message, reason="not_caldav")
        check_status(response)
        elements = parse_xml(response.text).findall("d:response", NAMESPACES)
        return [Resource(element, str(response.url)) for element in elements]

    def find_properties(self, url: str, *names: str, depth: int = 0) -> list[Resource]:
        body = PROPFIND_BODY.format(properties="".join(f"<{name}/>" for name in names))
        return self.request_resources("PROPFIND", url, body, depth)

    def find_principal_url(self) -> str:
        url, name = self.metadata["url"], "d:current-user-principal"
        try:
            resources = self.find_properties(url, name)
        except PermanentError:
            resources = self.find_properties(urljoin(url, "/.well-known/caldav"), name)
        if principal_urls := list_urls(resources, name):
            return principal_urls[0]
        raise PermanentError("the server names no current-user-principal", reason="not_caldav")

    def discover_principal(self) -> Principal:
        principal_url = self.find_principal_url()
        properties = self.find_properties(
            principal_url, "c:calendar-home-set", "c:calendar-user-address-set"
        )
        home_url = next(iter(list_urls(properties, "c:calendar-home-set")), principal_url)
        collections = self.find_properties(
            home_url, "d:resourcetype", "d:owner", "c:supported-calendar-component-set", depth=1
        )
        calendars = [item for item in collections if is_own_event_calendar(item, principal_url)]
        if not calendars:
            raise PermanentError("the home set holds no event calendar", reason="no_calendars")
        addresses = map(read_address, list_urls(properties, "c:calendar-user-address-set"))
        calendar_urls = [url for calendar in calendars for url in calendar.find_urls(".")]
        return Principal(list(addresses), calendar_urls)

    def fetch_account(self) -> SourceAccount:
        username, host = self.metadata["username"], urlsplit(self.metadata["url"]).netloc
        if "@" in host:
            # The URL is stored unencrypted.
            raise PermanentError("a CalDAV URL must not hold credentials", reason="invalid_url")
        self.discover_principal()
        return SourceAccount(f"{username}@{host}".lower(), username)

    def fetch_snapshot(self, window: SyncWindow) -> Snapshot:
        principal = self.discover_principal()
        addresses = [*principal.addresses, self.metadata["username"], self.metadata["user_address"]]
        reader = CalendarReader(window, addresses)
        snapshot = reader.build_snapshot(
            document
            for url in principal.calendar_urls[:MAX_CALENDAR_COUNT]
            for document in self.iterate_documents(url, reader)
        )
        snapshot.is_partial |= len(principal.calendar_urls) > MAX_CALENDAR_COUNT
        return snapshot

    def iterate_documents(self, url: str, reader: CalendarReader) -> Iterator[CalendarDocument]:
        window = reader.window
        body = QUERY_BODY.format(start=window.start.astimezone(UTC), end=window.end.astimezone(UTC))
        for resource in self.request_resources("REPORT", url, body, depth=1):
            # iCloud also lists the collection itself, without data.
            if text := resource.element.findtext(".//c:calendar-data", namespaces=NAMESPACES):
                try:
                    yield split_document(text.encode())
                except ProviderError:
                    reader.skipped_count += 1
