from tests.reviews.support import edit_text, send_client_decision, send_decision
from weekvoice.reviews import comments


def get_history(client, post):
    return client.get(f"/api/v1/posts/{post.id}/history").json()["results"]


def add_comment(client, post, **body):
    return client.post(f"/api/v1/posts/{post.id}/comments", {"text": "A remark."} | body)


def test_history_lists_the_steps_in_order(client, anonymous_client, link, post):
    send_client_decision(anonymous_client, link, post, "request-changes", text="Shorter.")
    send_decision(client, post, "submit")
    send_decision(client, post, "approve")

    kinds = [entry["kind"] for entry in get_history(client, post)]
    assert kinds == ["sent_to_client", "changes_requested", "comment", "submitted", "approved"]


def test_history_marks_an_approval_that_an_edit_superseded(client, post):
    send_decision(client, post, "approve")
    edit_text(post, "Another text.")

    assert get_history(client, post)[0]["isSuperseded"]


def test_history_gives_an_editor_no_token(editor_client, link, post):
    assert link.token not in str(get_history(editor_client, post))


def test_comment_is_internal_by_default(client, post):
    add_comment(client, post)

    assert get_history(client, post)[0]["isInternal"]


def test_editor_cannot_write_to_the_client(editor_client, post):
    assert add_comment(editor_client, post, isInternal=False).status_code == 403


def test_comment_limit_applies_per_reviewer(client, editor_client, post, monkeypatch):
    monkeypatch.setattr(comments, "MAX_COMMENT_COUNT", 1)
    add_comment(editor_client, post)

    assert add_comment(editor_client, post).json()["code"] == "too_many_comments"
    assert add_comment(client, post).status_code == 204
