"""What the week plan shows besides its posts."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from django.utils import timezone

from weekvoice.brands.models import Brand
from weekvoice.core.time_zones import get_local_date, get_week_start
from weekvoice.drafting.generation import list_active_channels, list_week_slots
from weekvoice.drafting.job_reports import JobReport, find_week_report
from weekvoice.posts.selectors import list_posts_between
from weekvoice.scheduling.availability import UnavailableKind, list_unavailable_days
from weekvoice.scheduling.slots import Slot
from weekvoice.workspaces.models import Membership


@dataclass(frozen=True, order=True)
class UnavailableDate:
    local_date: date
    kind: UnavailableKind
    name: str


@dataclass(frozen=True)
class WeekOverview:
    week_start: date
    channel_count: int
    free_slots: list[Slot]
    unavailable_days: list[UnavailableDate]
    job: JobReport | None


def list_selected_brands(workspace_id: UUID, brand_ids: Collection[UUID]) -> list[Brand]:
    brands = Brand.objects.filter(workspace_id=workspace_id, is_archived=False)
    return list(brands.filter(id__in=brand_ids) if brand_ids else brands)


def choose_opening_week(workspace_id: UUID, brand_ids: Collection[UUID]) -> date:
    """Chooses the current week while it has posts to come or no slot has passed, else the next."""
    now = timezone.now()
    brands = list_selected_brands(workspace_id, brand_ids)
    today = min((get_local_date(now, brand.timezone) for brand in brands), default=now.date())
    week_start = get_week_start(today)

    slots = list_week_slots(list_active_channels(workspace_id, brand_ids), week_start)
    posts = list_posts_between(workspace_id, week_start, week_start + timedelta(days=6))
    has_passed_slot = any(slot.scheduled_at <= now for slot in slots)
    if has_passed_slot and not posts.filter(brand__in=brands, scheduled_at__gt=now).exists():
        return week_start + timedelta(weeks=1)
    return week_start


def build_week_overview(
    membership: Membership, week_start: date, brand_ids: Collection[UUID]
) -> WeekOverview:
    brands = list_selected_brands(membership.workspace_id, brand_ids)
    channels = list_active_channels(membership.workspace_id, brand_ids)
    # Read before the slots, so that a finished job never comes with slots that it has filled.
    job = find_week_report(week_start, [channel.id for channel in channels])
    slots = list_week_slots(channels, week_start)
    days_by_brand = list_unavailable_days(
        brands, week_start, week_start + timedelta(days=6), membership.user.locale
    )
    unavailable_dates = {
        UnavailableDate(local_date, day.kind, day.label)
        for days in days_by_brand.values()
        for local_date, day in days.items()
    }
    return WeekOverview(
        week_start=week_start,
        channel_count=len(channels),
        free_slots=[slot for slot in slots if slot.skip_reason is None],
        unavailable_days=sorted(unavailable_dates),
        job=job,
    )
