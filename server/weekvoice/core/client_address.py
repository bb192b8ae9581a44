from typing import cast

from django.http import HttpRequest
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle


def get_client_address(request: HttpRequest) -> str:
    """Returns the client's IP address, trusting `PROXY_COUNT` entries of `X-Forwarded-For`."""
    return BaseThrottle().get_ident(cast(Request, request))
