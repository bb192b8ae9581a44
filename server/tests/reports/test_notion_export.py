from datetime import UTC, datetime, timedelta

import pytest
from django.test import TestCase

from dev.seed.results import create_notion_export
from dev.standins.services.results.notion import NotionDatabaseStandIn
from tests.connections.support import give_consent
from tests.factories import PostFactory
from weekvoice.brands.models import Brand
from weekvoice.posts.models import Post
from weekvoice.reports.tasks import sweep_notion_exports

EXPORT_PATH = "/api/v1/notion-export"


@pytest.fixture
def notion(standins):
    return standins.get(NotionDatabaseStandIn)


@pytest.fixture(autouse=True)
def post(workspace, channel, standins):
    create_notion_export(workspace)
    scheduled_at = datetime(2027, 1, 11, 8, tzinfo=UTC)
    return PostFactory(channel=channel, text="One page.\n\nNo slides.", scheduled_at=scheduled_at)


def get_connection(client):
    return client.get(EXPORT_PATH).json()["connection"]


def run_export(client):
    with TestCase.captureOnCommitCallbacks(execute=True):
        client.post(f"{EXPORT_PATH}/runs")
    return get_connection(client)


def list_cells(notion, column_name):
    databases = [database for database in notion.databases if not database.in_trash]
    return [row[column_name] for database in databases for row in database.list_visible_rows()]


def test_export_writes_a_row_per_post(client, notion, post):
    run_export(client)

    assert notion.databases[0].list_visible_rows() == [
        {
            "Post": "One page.",
            "Date": "2027-01-11T09:00:00+01:00",
            "Brand": "Nordlicht",
            "Channel": "LinkedIn profile",
            "Status": "Draft",
            "Text": post.text,
            "Link": None,
            "Weekvoice ID": str(post.id),
        }
    ]


def test_second_export_updates_the_row(client, notion):
    run_export(client)
    Post.objects.update(status="scheduled")

    run_export(client)

    assert list_cells(notion, "Status") == ["Scheduled"]


def test_unchanged_post_is_not_written_again(client, notion):
    run_export(client)
    notion.requests.clear()

    run_export(client)

    assert {request.split()[0] for request in notion.requests} == {"GET"}


def test_deleted_post_loses_its_row(client, notion, post):
    run_export(client)
    post.delete()

    run_export(client)

    assert list_cells(notion, "Post") == []


@pytest.mark.parametrize("request_name", ["POST /pages", "POST /databases"])
def test_write_with_a_lost_response_is_not_duplicated(client, notion, request_name):
    notion.late_error_request = request_name
    failed_run = run_export(client)

    run_export(client)

    assert failed_run["failureReason"] == "unavailable"
    assert (len(notion.databases), list_cells(notion, "Post")) == (1, ["One page."])


def test_reconnecting_reuses_the_database(client, notion):
    run_export(client)
    client.delete(EXPORT_PATH)
    url = client.post(f"{EXPORT_PATH}/authorization").json()["authorizationUrl"]
    body = {"resultId": give_consent(url), "pageId": notion.databases[0].page_id}

    with TestCase.captureOnCommitCallbacks(execute=True):
        client.put(EXPORT_PATH, body)

    assert get_connection(client)["rowCount"] == 1
    assert list_cells(notion, "Post") == ["One page."]


def test_trashed_row_returns_when_its_post_changes(client, notion):
    run_export(client)
    next(iter(notion.databases[0].rows.values())).in_trash = True
    Post.objects.update(text="Two pages.")

    run_export(client)

    assert list_cells(notion, "Post") == ["Two pages."]


def test_trashed_database_is_replaced(client, notion):
    run_export(client)
    notion.databases[0].in_trash = True

    run_export(client)

    assert list_cells(notion, "Post") == ["One page."]


def test_renamed_column_is_still_written(client, notion):
    run_export(client)
    columns = notion.databases[0].columns
    columns["Stage"] = columns.pop("Status")
    Post.objects.update(status="scheduled")

    run_export(client)

    assert list_cells(notion, "Stage") == ["Scheduled"]


def test_deleted_column_is_added_and_filled(client, notion):
    run_export(client)
    del notion.databases[0].columns["Brand"]

    run_export(client)

    assert list_cells(notion, "Brand") == ["Nordlicht"]


def test_long_text_of_emoji_is_exported_whole(client, notion):
    Post.objects.update(text="🚀" * 1500)

    run_export(client)

    assert list_cells(notion, "Text") == ["🚀" * 1500]


def test_brand_name_with_a_comma_is_exported(client, notion):
    Brand.objects.update(name="Nord, Licht")

    run_export(client)

    assert list_cells(notion, "Brand") == ["Nord · Licht"]


@pytest.mark.parametrize("status_code", [409, 429, 529])
def test_export_resumes_after_a_transient_failure(client, notion, add_fault, clock, status_code):
    add_fault("/v1/pages", status_code, headers={"Retry-After": "45"})
    waiting_run = run_export(client)
    clock.shift(timedelta(minutes=1))

    with TestCase.captureOnCommitCallbacks(execute=True):
        sweep_notion_exports()

    assert waiting_run["status"] == "waiting"
    assert list_cells(notion, "Post") == ["One page."]


@pytest.mark.parametrize(
    ("status_code", "expected"), [(401, "access_expired"), (403, "refused"), (404, "page_missing")]
)
def test_refusal_names_its_reason(client, add_fault, status_code, expected):
    add_fault("/children", status_code, count=2)

    assert run_export(client)["failureReason"] == expected


def test_export_of_a_killed_worker_fails_visibly(client, clock):
    client.post(f"{EXPORT_PATH}/runs")
    clock.shift(timedelta(minutes=6))

    sweep_notion_exports()

    assert get_connection(client)["failureReason"] == "interrupted"
