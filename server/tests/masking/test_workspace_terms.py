from uuid import uuid4

import pytest
from django.db import connection

from tests.factories import BrandFactory, MembershipFactory, WorkspaceFactory
from tests.support import create_client
from weekvoice.masking import services
from weekvoice.masking.selectors import get_workspace_masker
from weekvoice.masking.services import replace_source_terms

TERMS_PATH = "/api/v1/sensitive-terms"
SOURCE_ID = uuid4()
TEXT = "the open door opens"
MASKED_TEXT = "the [CLIENT] opens"


def add_term(client, text="Open Door", rule="always_hide"):
    return client.post(TERMS_PATH, {"text": text, "rule": rule})


def preview_text(client, text=TEXT):
    return client.post("/api/v1/masking/preview", {"text": text, "language": "en"}).json()["text"]


def set_source_names(workspace, names, source_id=SOURCE_ID):
    replace_source_terms(workspace_id=workspace.id, source_id=source_id, names=names)


def test_added_term_invalidates_cached_masker(client):
    assert preview_text(client) == TEXT

    add_term(client)

    assert preview_text(client) == MASKED_TEXT


def test_removed_term_invalidates_cached_masker(client):
    term_id = add_term(client).json()["id"]
    assert preview_text(client) == MASKED_TEXT

    client.delete(f"{TERMS_PATH}/{term_id}")

    assert preview_text(client) == TEXT


def test_new_brand_name_stays_visible(client, workspace):
    assert preview_text(client, "Zentrovia") == "[CLIENT]"

    BrandFactory(workspace=workspace, name="Zentrovia")

    assert preview_text(client, "Zentrovia") == "Zentrovia"


def test_adding_term_to_other_list_moves_it(client):
    add_term(client, "Open Door", "always_hide")

    add_term(client, "open  door", "never_hide")

    terms = client.get(TERMS_PATH).json()["results"]
    assert [(term["text"], term["rule"]) for term in terms] == [("open door", "never_hide")]


def test_editor_can_add_always_hide_term(workspace):
    editor_client = create_client(MembershipFactory(workspace=workspace))

    assert add_term(editor_client).status_code == 201


@pytest.mark.parametrize("text", ["a", "?!"])
def test_refuses_term_without_two_letters(client, text):
    assert add_term(client, text).json()["code"] == "term_too_short"


def test_refuses_term_past_limit(client, monkeypatch):
    monkeypatch.setattr(services, "MAX_USER_TERM_COUNT", 1)
    add_term(client, "First")

    assert add_term(client, "Second").json()["code"] == "too_many_terms"


def test_term_is_stored_encrypted(client):
    add_term(client)

    with connection.cursor() as cursor:
        cursor.execute("SELECT text FROM masking_sensitiveterm")
        assert "Open Door" not in cursor.fetchone()[0]


def test_source_names_are_counted_but_not_listed(client, workspace):
    set_source_names(workspace, ["Open Door", "Open Door", "", "Anna Keller"])

    assert client.get(TERMS_PATH).json() == {"results": [], "sourceTermCount": 2}


def test_replacing_source_names_drops_old_ones(client, workspace):
    set_source_names(workspace, ["Open Door"])
    assert preview_text(client) == MASKED_TEXT

    set_source_names(workspace, ["Anna Keller"])

    assert preview_text(client) == TEXT


def test_replacing_source_names_keeps_other_sources(client, workspace):
    set_source_names(workspace, ["Open Door"], source_id=uuid4())

    set_source_names(workspace, ["Anna Keller"])

    assert preview_text(client) == MASKED_TEXT


def test_unchanged_source_names_keep_cached_masker(workspace):
    set_source_names(workspace, ["Open Door"])
    masker = get_workspace_masker(workspace.id)

    set_source_names(workspace, ["Open Door"])

    assert get_workspace_masker(workspace.id) is masker


def test_never_hide_term_of_other_workspace_has_no_effect(client):
    add_term(create_client(WorkspaceFactory().memberships.get()), "Anna Keller", "never_hide")

    assert preview_text(client, "Anna Keller") == "[CLIENT]"
