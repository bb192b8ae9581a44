from http import HTTPStatus

from django.http import HttpRequest, HttpResponse, HttpResponseRedirect, QueryDict
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods

from weekvoice.core.client_address import get_client_address
from weekvoice.core.errors import ApplicationError, NotFoundError
from weekvoice.core.outages import OUTAGE_ERRORS, convert_outage
from weekvoice.reviews.client_posts import list_client_posts
from weekvoice.reviews.client_services import open_link
from weekvoice.reviews.models import ReviewLink
from weekvoice.web.review.forms import (
    apply_post_action,
    approve_listed_posts,
    find_target_post,
    get_typed_value,
)
from weekvoice.web.review.pages import render_notice_page, render_review_page


def handle_submission(request: HttpRequest, link: ReviewLink) -> HttpResponse:
    """Redirects after success, unless that would lose a comment typed for another post."""
    data = request.POST.copy()
    posts = list_client_posts(link)
    target_post = find_target_post(data, posts)
    try:
        if "approve_all" in data:
            approve_listed_posts(link, data, posts)
            return HttpResponseRedirect(f"{request.path}#top", status=HTTPStatus.SEE_OTHER)
        if target_post is None:
            raise NotFoundError("the form names no post of the review link")
        apply_post_action(link, data, target_post)
    except ApplicationError as error:
        return render_review_page(link, data, error=error, target_post=target_post)
    data[f"{target_post.id}-text"] = ""
    if any(get_typed_value(data, post, "text") for post in posts):
        return render_review_page(link, data, target_post=target_post)
    return HttpResponseRedirect(f"{request.path}#{target_post.id}", status=HTTPStatus.SEE_OTHER)


# The token in the URL is the only credential and no cookie exists, so a forged request gains
# nothing. Django's check would also refuse the `Origin: null` that `no-referrer` causes.
@csrf_exempt
@never_cache
@require_http_methods(["GET", "HEAD", "POST"])
def serve_review_page(request: HttpRequest, token: str) -> HttpResponse:
    try:
        link = open_link(token, client_address=get_client_address(request))
        if request.method == "POST":
            return handle_submission(request, link)
        return render_review_page(link, QueryDict())
    except ApplicationError as error:
        return render_notice_page(request, error)
    except OUTAGE_ERRORS as error:
        return render_notice_page(request, convert_outage(error))
