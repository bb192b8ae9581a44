from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
import time_machine
from django.db import transaction
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.factories import ChannelFactory, PostFactory, UserFactory
from tests.locations.support import create_location, follow_user
from tests.support import run_concurrently
from weekvoice.scheduling.errors import NoFreeSlotError
from weekvoice.scheduling.slots import find_free_slots, find_next_slots, reserve_next_slots

FRIDAY = date(2027, 1, 8)
MONDAY_SLOT = datetime(2027, 1, 11, 8, tzinfo=UTC)

# Two weeks with the European DST change, Good Friday and Easter Monday.
PERIOD_DATES = [date(2027, 3, 22) + timedelta(days=index) for index in range(14)]
GERMAN_HOLIDAYS = {date(2027, 3, 26), date(2027, 3, 29)}
ZONE_NAMES = ["Europe/Berlin", "Pacific/Kiritimati", "Pacific/Pago_Pago", "Asia/Kathmandu"]
INSTANTS = st.integers(0, 18 * 24 * 60).map(
    lambda minutes: datetime(2027, 3, 20, tzinfo=UTC) + timedelta(minutes=minutes)
)


@settings(max_examples=60)
@given(
    zone_name=st.sampled_from(ZONE_NAMES),
    posting_days=st.sets(st.integers(0, 6), min_size=1),
    default_time=st.builds(time, st.integers(0, 23), st.sampled_from([0, 30])),
    post_times=st.lists(INSTANTS, max_size=5),
    travel_dates=st.sets(st.sampled_from(PERIOD_DATES), max_size=4),
    blocked_dates=st.sets(st.sampled_from(PERIOD_DATES), max_size=4),
    posts_on_travel_days=st.booleans(),
    now=INSTANTS,
)
def test_free_slots_are_the_future_available_posting_days_without_post(
    workspace,
    zone_name,
    posting_days,
    default_time,
    post_times,
    travel_dates,
    blocked_dates,
    posts_on_travel_days,
    now,
):
    zone = ZoneInfo(zone_name)
    channel = ChannelFactory(
        brand__workspace=workspace,
        brand__timezone=zone_name,
        brand__posting_days=sorted(posting_days),
        brand__default_times=[default_time],
        brand__holiday_country="DE",
        brand__posts_on_travel_days=posts_on_travel_days,
    )
    traveller = follow_user(channel.brand, UserFactory())
    for day in travel_dates:
        create_location(traveller, "Vienna", day)
    for day in blocked_dates:
        channel.brand.special_days.create(workspace=workspace, date=day)
    for post_time in post_times:
        PostFactory(channel=channel, scheduled_at=post_time)

    with time_machine.travel(now, tick=False):
        slots = find_free_slots([channel], PERIOD_DATES[0], PERIOD_DATES[-1])

    excluded_dates = GERMAN_HOLIDAYS | {instant.astimezone(zone).date() for instant in post_times}
    excluded_dates |= blocked_dates if posts_on_travel_days else blocked_dates | travel_dates
    candidates = [
        datetime.combine(day, default_time, zone).astimezone(UTC)
        for day in PERIOD_DATES
        if day.weekday() in posting_days and day not in excluded_dates
    ]
    assert [slot.scheduled_at for slot in slots] == [item for item in candidates if item > now]


def test_slot_of_today_uses_a_default_time_that_is_still_to_come(db):
    channel = ChannelFactory(brand__posting_days=[4], brand__default_times=[time(9), time(17)])

    [slot] = find_free_slots([channel], FRIDAY, FRIDAY)

    assert slot.scheduled_at == datetime(2027, 1, 8, 16, tzinfo=UTC)


def test_query_count_does_not_grow_with_the_channel_count(workspace, django_assert_max_num_queries):
    channels = ChannelFactory.create_batch(12, brand__workspace=workspace)

    with django_assert_max_num_queries(8):
        find_free_slots(channels, FRIDAY, FRIDAY + timedelta(days=7))


def test_next_slots_continue_across_weeks(db):
    channel = ChannelFactory(brand__posting_days=[0])

    slots = find_next_slots([channel], count=6)[channel.id]

    assert (slots[0].local_date, slots[-1].local_date) == (date(2027, 1, 11), date(2027, 2, 15))


def test_ignored_post_does_not_fill_its_slot(channel):
    post = PostFactory(channel=channel, scheduled_at=MONDAY_SLOT)

    [slot] = find_next_slots([channel], ignored_post_id=post.id)[channel.id]

    assert slot.scheduled_at == MONDAY_SLOT


def test_reservation_fails_when_a_year_has_too_few_slots(channel):
    with pytest.raises(NoFreeSlotError):
        reserve_next_slots(channel, count=200)


@pytest.mark.django_db(transaction=True)
def test_concurrent_reservations_get_different_slots(channel):
    @transaction.atomic
    def fill_next_slot():
        [slot] = reserve_next_slots(channel)
        return PostFactory(channel=channel, **slot.get_time_fields()).scheduled_at

    assert len(set(run_concurrently(*[fill_next_slot] * 4))) == 4
