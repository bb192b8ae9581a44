from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from django.http import HttpRequest, HttpResponse, QueryDict
from django.utils.translation import get_language_from_request

from weekvoice.core.colors import DEFAULT_ACCENT_COLOR, choose_text_color
from weekvoice.core.errors import ApplicationError
from weekvoice.reviews.branding import build_logo_url
from weekvoice.reviews.client_posts import ClientPost, ClientState, list_client_posts
from weekvoice.reviews.models import MAX_CLIENT_NAME_LENGTH, MAX_COMMENT_LENGTH, ReviewLink
from weekvoice.web.rendering import render_page
from weekvoice.web.review.forms import get_typed_value

ERROR_CODES_WITH_OWN_TEXT = {
    "comment_required",
    "invalid_input",
    "plan_expired",
    "post_published",
    "post_publishing",
    "rate_limited",
    "too_many_comments",
}


@dataclass(frozen=True)
class PostCard:
    post: ClientPost
    typed_text: str
    typed_author: str
    is_target: bool


def render_notice_page(request: HttpRequest, error: ApplicationError) -> HttpResponse:
    """Names neither a workspace nor the product, since the link may have been white-labelled."""
    context = {"language": get_language_from_request(request), "code": error.code}
    response = render_page("review/notice.html", context, error.status_code)
    if retry_after_seconds := error.details.get("retry_after_seconds"):
        response["Retry-After"] = retry_after_seconds
    return response


def get_error_text_name(error: ApplicationError) -> str:
    return f"error_{error.code}" if error.code in ERROR_CODES_WITH_OWN_TEXT else "error_changed"


def build_link_context(link: ReviewLink, posts: Sequence[ClientPost]) -> dict[str, Any]:
    accent_color = link.workspace.white_label_color or DEFAULT_ACCENT_COLOR
    approved_states = (ClientState.APPROVED, ClientState.PUBLISHED)
    return {
        "link": link,
        "language": link.brand.language,
        "zone_name": link.brand.timezone,
        "logo_url": build_logo_url(link.workspace),
        "accent_color": accent_color,
        "accent_text_color": choose_text_color(accent_color),
        "approved_count": sum(post.state in approved_states for post in posts),
        "waiting_ids": [str(post.id) for post in posts if post.can_approve],
        "max_comment_length": MAX_COMMENT_LENGTH,
        "max_name_length": MAX_CLIENT_NAME_LENGTH,
    }


def render_review_page(
    link: ReviewLink,
    typed_data: QueryDict,
    *,
    error: ApplicationError | None = None,
    target_post: ClientPost | None = None,
) -> HttpResponse:
    """Shows `error` on the card of `target_post`, or above the posts when there is none."""
    posts = list_client_posts(link)
    cards = [
        PostCard(
            post,
            typed_text=get_typed_value(typed_data, post, "text"),
            typed_author=get_typed_value(typed_data, post, "author"),
            is_target=bool(target_post and target_post.id == post.id),
        )
        for post in posts
    ]
    context = {
        **build_link_context(link, posts),
        "cards": cards,
        "error_text_name": error and get_error_text_name(error),
        "has_page_error": error and not any(card.is_target for card in cards),
    }
    return render_page("review/review.html", context, error.status_code if error else 200)
