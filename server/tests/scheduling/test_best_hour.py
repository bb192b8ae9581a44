from datetime import date, time

import pytest

from tests.factories import PostStatFactory
from weekvoice.core.time_zones import convert_to_utc
from weekvoice.scheduling.best_hour import BestHour, compute_best_hours
from weekvoice.scheduling.slots import find_next_slots


def create_history(channel, count, hour, day=date(2026, 12, 14), **metrics):
    published_at = convert_to_utc(day, time(hour), channel.brand.timezone)
    PostStatFactory.create_batch(
        count, post__channel=channel, post__published_at=published_at, **metrics
    )


def get_best_hour(channel):
    return compute_best_hours([channel])[channel.id]


def test_best_hour_has_the_highest_mean_of_reactions_per_reach(channel):
    create_history(channel, 8, 12, reactions=400, reach=10_000)
    create_history(channel, 2, 17, reactions=9, reach=100)

    assert get_best_hour(channel) == BestHour(hour=17, sample_count=10)


def test_best_hour_needs_ten_posts(channel):
    create_history(channel, 9, 12)

    assert get_best_hour(channel) is None


def test_hour_with_one_post_is_not_chosen(channel):
    create_history(channel, 9, 12)
    create_history(channel, 1, 17, reactions=900)

    assert get_best_hour(channel).hour == 12


@pytest.mark.parametrize(
    "fields", [{"reach": 0}, {"reach": None}, {"reactions": None}, {"day": date(2026, 10, 1)}]
)
def test_unusable_or_old_statistics_do_not_count(channel, fields):
    create_history(channel, 9, 12)
    create_history(channel, 1, 12, **fields)

    assert get_best_hour(channel) is None


def test_tie_goes_to_the_hour_nearest_the_default_time(channel):
    create_history(channel, 5, 5)
    create_history(channel, 5, 11)

    assert get_best_hour(channel).hour == 11


def test_hours_are_brand_local_across_daylight_saving(channel):
    create_history(channel, 8, 12)
    create_history(channel, 1, 17, day=date(2026, 10, 20), reactions=900)
    create_history(channel, 1, 17, reactions=900)

    assert get_best_hour(channel).hour == 17


def test_slot_carries_the_best_hour_and_its_reason(channel):
    create_history(channel, 10, 12)

    [slot] = find_next_slots([channel])[channel.id]

    assert slot.get_time_fields() == {
        "scheduled_at": convert_to_utc(date(2027, 1, 11), time(12), "Europe/Berlin"),
        "time_reason": "best_hour",
        "time_sample_count": 10,
    }
