from collections import Counter
from datetime import timedelta

import orjson
import pytest
from django.apps import apps
from django.core.files.base import ContentFile

from tests.factories import IdeaFactory, PostFactory
from tests.support import JsonClient, create_client
from tests.uploads.support import read_stored_file, read_stream
from weekvoice.privacy.export import EXCLUDED_MODELS, EXPORT_TABLES

PRIVATE_VALUES = ["private-calendar", "private-event", "private-name"]


def create_export_url(membership):
    return create_client(membership).post("/api/v1/account/exports").json()["url"]


def download_text(membership):
    return read_stream(JsonClient().get(create_export_url(membership))).decode()


def download_export(membership):
    return orjson.loads(download_text(membership))


def list_exported_values(membership, values):
    text = download_text(membership)
    return [value for value in values if str(value) in text]


def test_every_model_is_exported_or_excluded():
    labels = [*(table.model for table in EXPORT_TABLES), *EXCLUDED_MODELS]
    models = apps.get_models(include_auto_created=True)

    assert Counter(labels) == {model._meta.label: 1 for model in models}


def test_export_holds_every_post_of_own_workspace(owner, demo_workspace):
    texts = {post["id"]: post["text"] for post in download_export(owner)["posts"]}

    assert texts == {str(post.id): post.text for post in demo_workspace.posts.all()}


def test_media_link_downloads_the_file(owner):
    media = download_export(owner)["media"][0]

    assert read_stream(JsonClient().get(media["url"])) == read_stored_file(media)


def test_logo_link_downloads_the_file(owner, demo_workspace):
    demo_workspace.white_label_logo.save("logo.png", ContentFile(b"logo"))

    url = download_export(owner)["workspaces"][0]["whiteLabelLogo"]

    assert read_stream(JsonClient().get(url)) == b"logo"


def test_export_holds_no_token(owner, demo_workspace):
    for credential in demo_workspace.credentials.all():
        credential.access_token = credential.refresh_token = "provider-token"
        credential.save()
    tokens = ["provider-token", demo_workspace.review_links.get().token]

    assert list_exported_values(owner, tokens) == []


def test_export_holds_nothing_of_another_workspace(owner):
    post = PostFactory()
    ids = [post.id, post.channel_id, post.brand_id, post.workspace_id, post.created_by_id]

    assert list_exported_values(owner, ids) == []


@pytest.mark.usefixtures("approver_source")
def test_owner_export_holds_no_private_data_of_a_member(owner, approver):
    assert list_exported_values(owner, [*PRIVATE_VALUES, approver.user.email]) == []


@pytest.mark.usefixtures("approver_source")
def test_member_export_holds_their_source_in_another_workspace(approver):
    assert list_exported_values(approver, PRIVATE_VALUES) == PRIVATE_VALUES


@pytest.mark.parametrize(
    ("table", "field"), [("approvals", "userId"), ("ideas", "createdById"), ("account", "id")]
)
def test_member_export_holds_only_their_own_rows(approver, table, field):
    IdeaFactory(workspace=approver.workspace, created_by=approver.user)

    assert {row[field] for row in download_export(approver)[table]} == {str(approver.user_id)}


def test_member_export_holds_no_post_of_another_workspace(approver):
    assert download_export(approver)["posts"] == []


def test_export_makes_one_query_per_table(owner, django_assert_max_num_queries):
    url = create_export_url(owner)

    with django_assert_max_num_queries(len(EXPORT_TABLES) + 1):
        read_stream(JsonClient().get(url))


def test_link_expires_after_ten_minutes(membership, clock):
    url = create_export_url(membership)
    clock.shift(timedelta(minutes=11))

    assert JsonClient().get(url).status_code == 404


def test_link_ends_with_its_session(client):
    url = client.post("/api/v1/account/exports").json()["url"]
    client.post("/api/v1/auth/sign-out")

    assert JsonClient().get(url).status_code == 404
