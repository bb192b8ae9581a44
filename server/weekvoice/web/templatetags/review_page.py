"""Tags that read `language` and `zone_name` from the context of the client review page."""

from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from babel.dates import format_skeleton, get_timezone_location
from django import template

from weekvoice.core.translation import translate_message
from weekvoice.uploads.links import build_media_url, build_thumbnail_url

register = template.Library()
register.filter(build_media_url)
register.filter(build_thumbnail_url)


def get_date_locale(context: template.Context) -> str:
    """English dates put the day first, as in the app."""
    return "en_GB" if context["language"] == "en" else str(context["language"])


@register.simple_tag(takes_context=True)
def translate_text(context: template.Context, name: str, **values: Any) -> str:
    return translate_message(context["language"], f"reviews.page_{name}", **values)


@register.simple_tag(takes_context=True)
def format_instant(context: template.Context, instant: datetime, skeleton: str) -> str:
    zone = ZoneInfo(context["zone_name"])
    return format_skeleton(skeleton, instant, zone, locale=get_date_locale(context))


@register.simple_tag(takes_context=True)
def format_zone_city(context: template.Context) -> str:
    zone_name: str = context["zone_name"]
    if "/" not in zone_name:
        return zone_name
    return get_timezone_location(ZoneInfo(zone_name), get_date_locale(context), return_city=True)
