import json

import pytest

from dev.standins.services.llm import LlmStandIn
from tests.factories import PostFactory, PublishedPostFactory
from weekvoice.drafting import rewrites
from weekvoice.posts.revisions import save_revision

TEXT = "We cut the strategy to one page.\n\nThe room went quiet. Then the real talk began."


@pytest.fixture
def llm(standins):
    return standins.get(LlmStandIn)


def request_rewrite(client, post, kind, **fields):
    body = {"baseRevision": post.revision, "kind": kind, **fields}
    return client.post(f"/api/v1/posts/{post.id}/rewrite", body).json()


@pytest.mark.usefixtures("llm")
def test_shorter_stores_shorter_text(client, channel):
    result = request_rewrite(client, PostFactory(channel=channel, text=TEXT), "shorter")

    assert result["text"] == "We cut the strategy to one page.\n\nThe room went quiet."


@pytest.mark.usefixtures("llm")
def test_undo_restores_text_before_rewrite(client, channel):
    post = PostFactory(channel=channel, text=TEXT)
    request_rewrite(client, post, "shorter")

    assert client.post(f"/api/v1/posts/{post.id}/undo", {"baseRevision": 2}).json()["text"] == TEXT


def test_shorter_retries_once_and_then_keeps_text(client, channel, llm):
    post = PostFactory(channel=channel, text="Hello")

    error = request_rewrite(client, post, "shorter")

    assert (error["code"], len(llm.requests)) == ("rewrite_not_shorter", 2)
    assert post.revisions.count() == 1


def test_rewrite_masks_text_and_instruction(client, channel, llm):
    post = PostFactory(channel=channel, text="Write to anna@example.com.")

    request_rewrite(client, post, "custom", instruction="Mention bela@example.com")

    assert "[EMAIL_2]" in json.dumps(llm.requests)
    assert "@example.com" not in json.dumps(llm.requests)


@pytest.mark.usefixtures("llm")
def test_rewrite_restores_values_of_own_text(client, channel):
    post = PostFactory(channel=channel, text="Write to anna@example.com.")

    assert "anna@example.com" in request_rewrite(client, post, "more_personal")["text"]


@pytest.mark.usefixtures("llm")
def test_rewrite_uses_language_of_brand(client, workspace):
    post = PostFactory(
        channel__brand__workspace=workspace,
        channel__brand__language="de",
        text="Eine Seite reicht.",
    )

    result = request_rewrite(client, post, "more_personal")

    assert result["text"] == "Eine Seite reicht.\n\nMir ist das wichtig."


@pytest.mark.usefixtures("llm")
def test_rewrite_does_not_flag_figures_that_user_wrote(client, channel):
    post = PostFactory(channel=channel, text="We cut 40 slides.")

    assert request_rewrite(client, post, "more_personal")["unsupportedFigures"] == []


@pytest.mark.usefixtures("llm")
def test_rewrite_is_dropped_when_post_changes_meanwhile(client, channel, monkeypatch):
    post = PostFactory(channel=channel, text=TEXT)
    write_rewrite = rewrites.write_rewrite

    def write_during_edit(*args):
        save_revision(post.id, author=None, base_revision=1, text="Edited meanwhile")
        return write_rewrite(*args)

    monkeypatch.setattr(rewrites, "write_rewrite", write_during_edit)

    error = request_rewrite(client, post, "more_personal")

    assert (error["code"], error["details"]["text"]) == ("revision_conflict", "Edited meanwhile")


def test_rewrite_keeps_text_when_model_refuses(client, channel, llm):
    post = PostFactory(channel=channel, text=TEXT)
    llm.failure_counts["strategy"] = 1

    error = request_rewrite(client, post, "shorter")

    assert (error["code"], post.revisions.count()) == ("llm_refused", 1)


def test_rewrite_of_published_post_sends_nothing(client, channel, llm):
    error = request_rewrite(client, PublishedPostFactory(channel=channel), "shorter")

    assert (error["code"], llm.requests) == ("post_published", [])


def test_custom_rewrite_requires_instruction(client, channel):
    error = request_rewrite(client, PostFactory(channel=channel), "custom")

    assert error["fields"][0]["field"] == "instruction"
