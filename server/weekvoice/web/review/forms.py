"""The page is one HTML form, so that a decision on one post keeps the text typed for another.

Each post's fields carry its id as their prefix, and the pressed button sends `<action>=<post id>`.
"""

from collections.abc import Sequence
from typing import Any

from django import forms
from django.http import QueryDict
from django.utils.text import normalize_newlines

from weekvoice.core.errors import ApplicationError
from weekvoice.reviews.batches import RevisionReference
from weekvoice.reviews.client_posts import ClientPost
from weekvoice.reviews.client_services import (
    approve_all_as_client,
    approve_as_client,
    comment_as_client,
    request_changes_as_client,
)
from weekvoice.reviews.errors import AlreadyApprovedError, RevisionNotSentError
from weekvoice.reviews.models import MAX_CLIENT_NAME_LENGTH, MAX_COMMENT_LENGTH, ReviewLink

POST_ACTIONS = ("comment", "request_changes", "approve")


class CommentField(forms.CharField):
    def to_python(self, value: Any) -> str:
        # Browsers count a line break as one character and submit it as two.
        return normalize_newlines(super().to_python(value) or "")


class PostForm(forms.Form):
    revision = forms.IntegerField(min_value=1)
    text = CommentField(max_length=MAX_COMMENT_LENGTH, required=False)
    author = forms.CharField(max_length=MAX_CLIENT_NAME_LENGTH, required=False)


def read_post_fields(data: QueryDict, post: ClientPost) -> dict[str, Any]:
    form = PostForm(data, prefix=str(post.id))
    if not form.is_valid():
        raise ApplicationError(f"post_id={post.id} has invalid fields={','.join(form.errors)}")
    return form.cleaned_data


def get_typed_value(data: QueryDict, post: ClientPost, field_name: str) -> str:
    return data.get(f"{post.id}-{field_name}", "").strip()


def find_target_post(data: QueryDict, posts: Sequence[ClientPost]) -> ClientPost | None:
    target_ids = {data.get(action) for action in POST_ACTIONS}
    return next((post for post in posts if str(post.id) in target_ids), None)


def send_comment(link: ReviewLink, post: ClientPost, fields: dict[str, Any]) -> None:
    comment_as_client(link, post_id=post.id, text=fields["text"], author=fields["author"])


def apply_post_action(link: ReviewLink, data: QueryDict, post: ClientPost) -> None:
    fields = read_post_fields(data, post)
    if "comment" in data:
        send_comment(link, post, fields)
    elif "request_changes" in data:
        request_changes_as_client(link, post_id=post.id, **fields)
    else:
        try:
            approve_as_client(link, post_id=post.id, **fields)
        except AlreadyApprovedError:
            if fields["text"]:
                send_comment(link, post, fields)


def approve_listed_posts(link: ReviewLink, data: QueryDict, posts: Sequence[ClientPost]) -> None:
    """Sends every typed comment, and approves the posts that the page showed as waiting."""
    for post in posts:
        if get_typed_value(data, post, "text"):
            send_comment(link, post, read_post_fields(data, post))
    references = [
        RevisionReference(post.id, read_post_fields(data, post)["revision"])
        for post in posts
        if str(post.id) in data["approve_all"]
    ]
    refusals = approve_all_as_client(link, references).refusals
    if any(refusal.code != AlreadyApprovedError.code for refusal in refusals):
        raise RevisionNotSentError("a post has changed since the page was rendered")
