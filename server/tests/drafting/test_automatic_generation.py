from datetime import UTC, datetime

import pytest
from django.test import TestCase

from tests.factories import ChannelFactory
from weekvoice.drafting.tasks import generate_due_weeks

pytestmark = pytest.mark.usefixtures("standins")

# 07:05 in Berlin, a week after the brands are created.
FRIDAY_MORNING = datetime(2027, 1, 15, 6, 5, tzinfo=UTC)


@pytest.fixture
def run_task_at(clock):
    def run_task(instant):
        clock.move_to(instant)
        with TestCase.captureOnCommitCallbacks(execute=True):
            generate_due_weeks()

    return run_task


def test_next_week_is_drafted_on_friday_morning(channel, run_task_at):
    run_task_at(FRIDAY_MORNING)

    assert sorted(post.scheduled_at.day for post in channel.posts.all()) == [18, 20]


@pytest.mark.parametrize(
    "fields",
    [
        {"brand__timezone": "America/New_York"},
        {"brand__generation_day": 5},
        {"brand__generates_automatically": False},
        {"brand__is_paused": True},
        {"brand__created_at": FRIDAY_MORNING},
        {"brand__workspace__owner__trial_ends_at": datetime(2027, 1, 10, tzinfo=UTC)},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_brand_that_is_not_due_gets_no_drafts(db, run_task_at, fields):
    channel = ChannelFactory(**fields)

    run_task_at(FRIDAY_MORNING)

    assert not channel.posts.exists()


def test_missed_run_is_made_up_on_the_weekend(channel, run_task_at):
    run_task_at(datetime(2027, 1, 17, 12, tzinfo=UTC))

    assert channel.posts.count() == 2


def test_deleted_drafts_are_not_generated_again(channel, run_task_at):
    run_task_at(FRIDAY_MORNING)
    channel.posts.all().delete()

    run_task_at(datetime(2027, 1, 15, 12, tzinfo=UTC))

    assert not channel.posts.exists()


def test_several_brands_share_one_notification(workspace, run_task_at):
    ChannelFactory.create_batch(2, brand__workspace=workspace)

    run_task_at(FRIDAY_MORNING)

    expected = "4 drafts for the week of January 18 are waiting for you."
    assert workspace.owner.notifications.get().body == expected


def test_notification_reports_a_failed_draft(workspace, channel, run_task_at, add_fault):
    add_fault("/chat/completions", 401)

    run_task_at(FRIDAY_MORNING)

    assert workspace.owner.notifications.get().title == "Next week isn’t complete yet"
