from datetime import UTC, datetime, time, timedelta
from unittest.mock import Mock

import pytest

from tests.drafting.generation_support import (
    generate_week,
    get_job,
    list_post_values,
    list_sent_data,
    start_generation,
)
from tests.factories import BrandFactory, ChannelFactory, PostFactory
from tests.support import create_client, run_concurrently
from weekvoice.brands.models import Network
from weekvoice.drafting.job_runner import claim_slot, draft_slot
from weekvoice.drafting.models import JobSlot, JobSlotStatus
from weekvoice.drafting.tasks import recover_generation_jobs
from weekvoice.posts.models import Post

pytestmark = pytest.mark.usefixtures("standins")

MONDAY_SLOT = datetime(2027, 1, 11, 8, tzinfo=UTC)
WEDNESDAY_SLOT = datetime(2027, 1, 13, 8, tzinfo=UTC)


def run_queued_slots():
    for job_slot in JobSlot.objects.all():
        draft_slot(str(job_slot.id))


def test_generation_creates_one_draft_on_each_posting_day(client, channel):
    job = generate_week(client)

    assert (job["status"], job["createdCount"]) == ("succeeded", 2)
    assert list_post_values(channel, "scheduled_at") == [MONDAY_SLOT, WEDNESDAY_SLOT]
    assert list_post_values(channel, "status") == ["draft", "draft"]


def test_generation_answers_202_with_the_pending_slots(client, channel):
    response = start_generation(client)

    assert response.status_code == 202
    pending_dates = [slot["localDate"] for slot in response.json()["pendingSlots"]]
    assert pending_dates == ["2027-01-11", "2027-01-13"]


def test_draft_starts_with_the_first_of_three_opening_lines(client, channel):
    generate_week(client)

    post = channel.posts.first()
    assert len(set(post.opening_lines)) == 3
    assert post.text.splitlines()[0] == post.opening_lines[0]


def test_youtube_draft_has_its_opening_line_as_the_title(client, brand):
    channel = ChannelFactory(brand=brand, network=Network.YOUTUBE)

    generate_week(client)

    post = channel.posts.first()
    assert post.network_options == {"title": post.opening_lines[0]}


def test_generation_keeps_an_existing_post(client, channel):
    PostFactory(channel=channel, scheduled_at=MONDAY_SLOT + timedelta(hours=9), text="Mine")

    job = generate_week(client)

    assert job["skips"] == [{"reason": "filled", "count": 1}]
    assert list_post_values(channel, "text")[0] == "Mine"


def test_generation_reports_a_skipped_holiday(client, workspace):
    ChannelFactory(brand=BrandFactory(workspace=workspace, holiday_country="DE"))

    job = generate_week(client, weekStart="2027-03-29")

    assert job["skips"] == [{"reason": "holiday", "count": 1}]


def test_generation_is_limited_to_the_selected_brand(client, workspace, channel):
    other_channel = ChannelFactory(brand__workspace=workspace)

    generate_week(client, brandId=str(channel.brand_id))

    assert (channel.posts.count(), other_channel.posts.count()) == (2, 0)


def test_generation_refuses_when_every_brand_is_paused(client, workspace):
    ChannelFactory(brand__workspace=workspace, brand__is_paused=True)

    assert start_generation(client).json()["code"] == "no_active_channel"


@pytest.mark.parametrize(
    ("week_start", "weekday", "local_time", "expected"),
    [
        ("2027-03-22", 1, time(9), datetime(2027, 3, 23, 8, tzinfo=UTC)),
        ("2027-03-29", 1, time(9), datetime(2027, 3, 30, 7, tzinfo=UTC)),
        ("2027-03-22", 6, time(2, 30), datetime(2027, 3, 28, 1, 30, tzinfo=UTC)),
        ("2027-10-25", 6, time(2, 30), datetime(2027, 10, 31, 0, 30, tzinfo=UTC)),
    ],
)
def test_draft_time_follows_daylight_saving(
    client, workspace, week_start, weekday, local_time, expected
):
    brand = BrandFactory(workspace=workspace, posting_days=[weekday], default_times=[local_time])
    channel = ChannelFactory(brand=brand)

    generate_week(client, weekStart=week_start)

    assert list_post_values(channel, "scheduled_at") == [expected]


def test_angles_differ_within_the_week_of_a_channel(client, workspace, standins):
    ChannelFactory(brand=BrandFactory(workspace=workspace, posting_days=list(range(7))))

    generate_week(client)

    assert len({data["angle"] for data in list_sent_data(standins)}) == 7


@pytest.mark.parametrize("language", ["en", "de", "hu"])
def test_each_network_gets_its_own_text_in_one_request(client, workspace, standins, language):
    brand = BrandFactory(workspace=workspace, language=language, posting_days=[0])
    for network in Network:
        ChannelFactory(brand=brand, network=network)

    generate_week(client)

    assert len({post.text for post in brand.posts.all()}) == len(Network)
    assert len(list_sent_data(standins)) == len(Network)


def test_partial_failure_keeps_the_finished_draft(client, channel, add_fault):
    add_fault("/chat/completions", 401)

    job = generate_week(client)

    assert job["status"] == "partially_failed"
    assert job["failures"] == [{"reason": "llm_misconfigured", "count": 1}]
    assert list_post_values(channel, "scheduled_at") == [WEDNESDAY_SLOT]


def test_second_generation_fills_the_failed_slot(client, channel, add_fault):
    add_fault("/chat/completions", 401)
    generate_week(client)

    generate_week(client)

    assert list_post_values(channel, "scheduled_at") == [MONDAY_SLOT, WEDNESDAY_SLOT]


def test_slot_filled_during_generation_is_not_filled_twice(client, channel):
    start_generation(client)
    PostFactory(channel=channel, scheduled_at=MONDAY_SLOT)

    run_queued_slots()

    assert list_post_values(channel, "scheduled_at") == [MONDAY_SLOT, WEDNESDAY_SLOT]


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_create_no_duplicate(membership, channel):
    clients = [create_client(membership), create_client(membership)]

    run_concurrently(lambda: start_generation(clients[0]), lambda: start_generation(clients[1]))

    assert list_post_values(channel, "scheduled_at") == [MONDAY_SLOT, WEDNESDAY_SLOT]


def test_job_larger_than_the_concurrency_limit_completes(client, channel, settings):
    settings.LLM_CONCURRENCY = 1

    assert generate_week(client)["createdCount"] == 2


def test_large_job_leaves_the_queue_open_for_another_workspace(client, workspace, settings):
    settings.LLM_CONCURRENCY = 2
    large_channel = ChannelFactory(brand__workspace=workspace, brand__posting_days=list(range(7)))
    small_channel = ChannelFactory()

    start_generation(client)
    start_generation(create_client(small_channel.brand.workspace.memberships.get()))

    queued_slots = JobSlot.objects.filter(status=JobSlotStatus.RUNNING).order_by("created_at")
    assert [slot.channel for slot in queued_slots] == [large_channel] * 2 + [small_channel] * 2


def test_job_behind_a_long_queue_keeps_waiting(client, channel, clock):
    other_channel = ChannelFactory()
    start_generation(create_client(other_channel.brand.workspace.memberships.get()))
    job_id = start_generation(client).json()["id"]

    clock.shift(timedelta(minutes=3))
    claim_slot(JobSlot.objects.filter(channel=other_channel).first().id)

    assert get_job(client, job_id)["status"] == "running"


def test_job_of_a_killed_worker_fails(client, channel, clock):
    job_id = start_generation(client).json()["id"]
    for job_slot in JobSlot.objects.all():
        claim_slot(job_slot.id)

    clock.shift(timedelta(minutes=3))

    assert get_job(client, job_id)["status"] == "failed"


def test_job_that_no_worker_takes_is_reported_as_interrupted(client, channel, clock):
    job_id = start_generation(client).json()["id"]

    clock.shift(timedelta(minutes=3))

    assert get_job(client, job_id)["failures"] == [{"reason": "generation_interrupted", "count": 2}]


def test_task_that_arrives_after_recovery_creates_nothing(client, channel, clock):
    start_generation(client)
    clock.shift(timedelta(minutes=3))
    recover_generation_jobs()

    run_queued_slots()

    assert not Post.objects.exists()


def test_unexpected_error_fails_the_slot(client, channel, monkeypatch):
    monkeypatch.setattr("weekvoice.drafting.job_runner.write_draft", Mock(side_effect=KeyError))
    job_id = start_generation(client).json()["id"]

    with pytest.raises(KeyError):
        run_queued_slots()

    assert get_job(client, job_id)["failedCount"] == 1
