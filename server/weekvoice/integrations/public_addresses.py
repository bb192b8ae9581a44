"""Decides which addresses a user-supplied host may lead to."""

import socket
from ipaddress import IPv6Address, ip_address, ip_network

from django.conf import settings

from weekvoice.integrations.errors import PermanentError, RetryableError

# Excludes the IPv4-mapped and NAT64 ranges, which can lead to a private IPv4 address.
IPV6_GLOBAL_UNICAST = ip_network("2000::/3")
# IETF protocol assignments and 6to4, which `is_global` accepts before Python 3.11.10.
SPECIAL_NETWORKS = (ip_network("192.0.0.0/24"), ip_network("2002::/16"))


def is_public_address(address: str) -> bool:
    parsed_address = ip_address(address)
    if isinstance(parsed_address, IPv6Address) and parsed_address not in IPV6_GLOBAL_UNICAST:
        return False
    is_special = any(parsed_address in network for network in SPECIAL_NETWORKS)
    return parsed_address.is_global and not parsed_address.is_multicast and not is_special


def resolve_host(host: str, port: int) -> list[str]:
    try:
        entries = socket.getaddrinfo(host, port, type=socket.SOCK_STREAM)
    except (OSError, UnicodeError):
        raise RetryableError(f"host={host!r} does not resolve", reason="host_not_found") from None
    return [str(entry[4][0]) for entry in entries]


def resolve_public_addresses(host: str, port: int) -> list[str]:
    """Returns the addresses of `host` if all are public or `host:port` is in the allowlist.

    Connect to a returned address, never to `host`: a second lookup could give another answer.
    """
    addresses = resolve_host(host, port)
    is_allowlisted = f"{host}:{port}" in settings.PRIVATE_ADDRESS_ALLOWLIST
    if not is_allowlisted and not all(map(is_public_address, addresses)):
        raise PermanentError(f"host={host!r} has a non-public address", reason="address_not_public")
    return addresses


def connect_public_socket(host: str, port: int, *, timeout_seconds: float) -> socket.socket:
    """Returns a TCP connection to a checked address of `host`, for protocols other than HTTP."""
    addresses = resolve_public_addresses(host, port)
    for address in addresses:
        try:
            connection = socket.create_connection((address, port), timeout_seconds / len(addresses))
        except OSError:
            continue
        connection.settimeout(timeout_seconds)
        return connection
    raise RetryableError(f"host={host!r} accepts no connection on port={port}")
