import re
from datetime import timedelta

import pytest
from django.test import Client
from hypothesis import given, strategies

from tests.factories import MediaFactory, PostFactory
from tests.reviews.support import create_link, edit_text, get_status
from tests.workspaces.factories import build_logo_file
from weekvoice.core.colors import choose_text_color, compute_contrast_ratio
from weekvoice.reviews import client_services
from weekvoice.reviews.models import MAX_COMMENT_LENGTH


@pytest.fixture
def browser(db):
    """Sends what a browser sends under `Referrer-Policy: no-referrer`."""
    return Client(enforce_csrf_checks=True, headers={"Origin": "null"})


def open_page(browser, link):
    return browser.get(f"/review/{link.token}")


def build_fields(post, **values):
    values = {"revision": post.revision} | values
    return {f"{post.id}-{name}": value for name, value in values.items()}


def press_button(browser, link, action, post, **values):
    return browser.post(f"/review/{link.token}", {action: post.id} | build_fields(post, **values))


def remove_nonce(response):
    return re.sub(r'nonce="[^"]+"', "", response.text)


def test_page_shows_the_post_in_the_time_zone_of_the_brand(browser, link):
    assert "11 Jan · 11:00 (Berlin)" in open_page(browser, link).text


@pytest.mark.parametrize(
    ("language", "expected"),
    [("en", "Waiting for you"), ("de", "Wartet auf Sie"), ("hu", "Önre vár")],
)
def test_page_is_in_the_language_of_the_brand(browser, brand, link, language, expected):
    brand.language = language
    brand.save()

    assert expected in open_page(browser, link).text


def test_page_allows_no_script(browser, link):
    headers = open_page(browser, link).headers

    assert headers["Content-Security-Policy"].startswith("default-src 'none'; style-src 'nonce-")


def test_page_is_private(browser, link):
    headers = open_page(browser, link).headers

    assert headers["Referrer-Policy"] == "no-referrer"
    assert "noindex" in headers["X-Robots-Tag"]
    assert "no-store" in headers["Cache-Control"]


def test_page_shows_no_source(browser, client, channel):
    post = PostFactory(channel=channel, material_kind="deal", material_label="Rebranding deal")

    assert "Rebranding" not in open_page(browser, create_link(client, post)).text


def test_get_request_decides_nothing(browser, link, post):
    browser.get(f"/review/{link.token}", {"approve": post.id} | build_fields(post))

    assert get_status(post) == "in_review"


def test_approve_redirects_to_the_approved_post(browser, link, post):
    response = press_button(browser, link, "approve", post)

    assert response.headers["Location"] == f"/review/{link.token}#{post.id}"
    assert get_status(post) == "approved"


@pytest.mark.parametrize("action", ["approve", "comment", "request_changes"])
def test_double_tap_stores_one_comment_without_an_error(browser, link, post, action):
    press_button(browser, link, action, post, text="A remark.")

    assert press_button(browser, link, action, post, text="A remark.").status_code == 303
    assert post.review_comments.count() == 1


def test_change_request_without_a_comment_asks_for_one(browser, link, post):
    response = press_button(browser, link, "request_changes", post)

    assert "Please write a comment first" in response.text
    assert get_status(post) == "in_review"


def test_refused_decision_keeps_the_typed_comment(browser, link, post):
    edit_text(post, "Another text.")

    response = press_button(browser, link, "approve", post, text="Lovely photo.")

    assert response.status_code == 409
    assert "Lovely photo.</textarea>" in response.text


def test_decision_keeps_the_comment_typed_for_another_post(browser, client, channel, post):
    other_post = PostFactory(channel=channel)
    link = create_link(client, post, other_post)
    fields = build_fields(post) | build_fields(other_post, text="Not finished")

    response = browser.post(f"/review/{link.token}", {"approve": post.id} | fields)

    assert "Not finished</textarea>" in response.text


def test_line_break_counts_as_one_character(browser, link, post):
    text = "a\r\n" + "b" * (MAX_COMMENT_LENGTH - 2)

    assert press_button(browser, link, "comment", post, text=text).status_code == 303


def test_approve_all_skips_a_post_that_was_resent_meanwhile(browser, client, channel, post):
    other_post = PostFactory(channel=channel)
    link = create_link(client, post, other_post)
    create_link(client, edit_text(post, "Prices rise by 40 %."))
    fields = build_fields(post) | build_fields(other_post)

    response = browser.post(
        f"/review/{link.token}", {"approve_all": f"{post.id} {other_post.id}"} | fields
    )

    assert response.status_code == 409
    assert (get_status(post), get_status(other_post)) == ("in_review", "approved")


def test_markup_in_any_text_is_escaped(browser, client, channel):
    markup = "<i>italic</i>"
    client.patch("/api/v1/workspace", {"name": markup})
    client.patch(f"/api/v1/brands/{channel.brand_id}", {"name": markup})
    post = PostFactory(channel=channel, text=markup)
    link = create_link(client, post)
    press_button(browser, link, "comment", post, text=markup, author=markup)

    page = open_page(browser, link).text

    assert "&lt;i&gt;italic" in page
    assert "<i>" not in page


def test_unknown_expired_and_revoked_tokens_get_the_same_page(clock, browser, client, link, post):
    revoked_link = create_link(client, post)
    client.delete(f"/api/v1/review-links/{revoked_link.id}")
    responses = [open_page(browser, revoked_link), browser.get("/review/unknown%00token")]
    clock.shift(timedelta(days=31))
    responses.append(open_page(browser, link))

    ((status_code, page),) = {(item.status_code, remove_nonce(item)) for item in responses}

    assert status_code == 404
    assert "<h1>Link no longer valid</h1>" in page


@pytest.mark.parametrize(
    ("header", "expected"),
    [("fr, de-AT;q=0.8", "Link nicht mehr gültig"), ("hu", "A link már nem érvényes")],
)
def test_invalid_link_page_follows_accept_language(browser, header, expected):
    response = browser.get("/review/unknown", headers={"Accept-Language": header})

    assert expected in response.text


def test_page_without_branding_names_the_product(browser, link):
    assert "Weekvoice" in open_page(browser, link).text


def test_page_with_a_color_never_names_the_product(browser, client, link):
    client.patch("/api/v1/workspace", {"whiteLabelColor": "#8A2D52"})

    assert b"weekvoice" not in open_page(browser, link).serialize().lower()


def test_page_with_a_logo_never_names_the_product(browser, client, link):
    client.post("/api/v1/workspace/logo", {"file": build_logo_file()}, format="multipart")

    assert b"weekvoice" not in open_page(browser, link).serialize().lower()


@given(strategies.binary(min_size=3, max_size=3))
def test_text_is_readable_on_any_agency_color(color_bytes):
    color = f"#{color_bytes.hex()}"

    assert compute_contrast_ratio(choose_text_color(color), color) >= 4.5


def test_requests_for_unknown_tokens_are_throttled(browser, monkeypatch):
    monkeypatch.setattr(client_services, "ADDRESS_RATE", "2/day")

    assert [browser.get("/review/unknown").status_code for _ in range(3)] == [404, 404, 429]


def test_answers_through_one_link_are_throttled(browser, link, post, monkeypatch):
    monkeypatch.setattr(client_services, "LINK_WRITE_RATE", "1/day")
    press_button(browser, link, "comment", post, text="First.")

    assert press_button(browser, link, "comment", post, text="Second.").status_code == 429


@pytest.fixture
def week_link(client, channel):
    media = MediaFactory(workspace=channel.brand.workspace)
    posts = PostFactory.create_batch(15, channel=channel, text="word " * 120, media_ids=[media.id])
    return create_link(client, *posts)


def test_page_of_15_posts_is_under_50_kilobytes_uncompressed(browser, week_link):
    assert len(open_page(browser, week_link).content) < 50_000


def test_page_has_a_constant_query_count(browser, week_link, django_assert_max_num_queries):
    with django_assert_max_num_queries(5):
        open_page(browser, week_link)
