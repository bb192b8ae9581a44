from typing import Any

from weekvoice.brands.errors import (
    NoPostingDayError,
    TooManyBrandsError,
    UnknownHolidayRegionError,
    UnknownTimeZoneError,
)
from weekvoice.brands.models import Brand
from weekvoice.brands.regions import (
    get_holiday_countries,
    get_holiday_country,
    get_holiday_regions,
    get_time_zone_names,
)
from weekvoice.brands.selectors import list_brands
from weekvoice.core.errors import NotFoundError
from weekvoice.notifications.live import broadcast_change
from weekvoice.workspaces.access import MANAGER_ROLES, require_role
from weekvoice.workspaces.models import Membership

MAX_BRAND_COUNT = 100


def is_known_holiday_region(country: str, region: str) -> bool:
    if not country:
        return not region
    return country in get_holiday_countries() and (
        not region or region in get_holiday_regions(country)
    )


def validate_brand(brand: Brand) -> None:
    if brand.timezone not in get_time_zone_names():
        raise UnknownTimeZoneError(f"timezone={brand.timezone!r} is not an IANA time zone")
    if not brand.posting_days:
        raise NoPostingDayError("posting_days is empty")
    if not is_known_holiday_region(brand.holiday_country, brand.holiday_region):
        raise UnknownHolidayRegionError(
            f"no holiday calendar for holiday_country={brand.holiday_country!r} "
            f"and holiday_region={brand.holiday_region!r}"
        )
    members = brand.workspace.memberships
    if brand.followed_user_id and not members.filter(user_id=brand.followed_user_id).exists():
        raise NotFoundError(f"followed_user_id={brand.followed_user_id} is not a member")


def create_brand(membership: Membership, fields: dict[str, Any]) -> Brand:
    """By default a brand observes its time zone's holidays and follows a sole member's location."""
    require_role(membership, MANAGER_ROLES)
    if list_brands(membership).count() >= MAX_BRAND_COUNT:
        raise TooManyBrandsError(
            f"brand count reached limit={MAX_BRAND_COUNT}", limit=MAX_BRAND_COUNT
        )
    is_sole_member = membership.workspace.memberships.count() == 1
    defaults = {
        "holiday_country": get_holiday_country(fields["timezone"]),
        "followed_user_id": membership.user_id if is_sole_member else None,
    }
    brand = Brand(workspace=membership.workspace, **(defaults | fields))
    validate_brand(brand)
    brand.save()
    broadcast_change(brand.workspace_id, "brands", [brand.id])
    return brand


def update_brand(membership: Membership, brand: Brand, fields: dict[str, Any]) -> Brand:
    require_role(membership, MANAGER_ROLES)
    if fields.get("holiday_country", brand.holiday_country) != brand.holiday_country:
        fields = {"holiday_region": ""} | fields
    for name, value in fields.items():
        setattr(brand, name, value)
    validate_brand(brand)
    brand.save(update_fields=fields)
    # Archiving hides the brand's channels and posts, and with them its comments and statistics.
    for resource in ("brands", "channels", "posts"):
        broadcast_change(brand.workspace_id, resource)
    return brand
