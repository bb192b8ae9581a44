import secrets
from typing import Any

from django.conf import settings
from django.http import HttpResponse
from django.template.loader import render_to_string


def render_page(template_name: str, context: dict[str, Any], status_code: int) -> HttpResponse:
    nonce = secrets.token_urlsafe()
    content_security_policy = (
        f"default-src 'none'; style-src 'nonce-{nonce}'; font-src 'self'; "
        f"img-src {settings.PUBLIC_URL} data:; media-src {settings.PUBLIC_URL}; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    )
    headers = {
        "Content-Security-Policy": content_security_policy,
        "Referrer-Policy": "no-referrer",
        "X-Robots-Tag": "noindex, nofollow",
    }
    content = render_to_string(template_name, {"nonce": nonce, **context})
    return HttpResponse(content, status=status_code, headers=headers)
