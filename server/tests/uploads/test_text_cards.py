import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ImageChops

from tests.factories import ChannelFactory, PostFactory
from tests.uploads.support import open_stored_image
from weekvoice.core.colors import compute_contrast_ratio
from weekvoice.uploads.text_cards.headline import extract_headline
from weekvoice.uploads.text_cards.rendering import build_palette, draw_gradient, render_text_card

LONG_SENTENCE = (
    "Then we spent the whole afternoon on the one question that nobody had asked before."
)


@pytest.fixture
def instagram_post(brand):
    return PostFactory(channel=ChannelFactory(brand=brand, network="instagram"))


def attach_card(client, post, revision=1):
    return client.post(f"/api/v1/posts/{post.id}/text-card", {"revision": revision})


@pytest.mark.parametrize(
    ("text", "expected_headline"),
    [
        ("\n🚀🚀\nOne page. Good.\n\nThe rest.", "One page. Good."),
        ("We launched 👩‍💻❤️! Finally🎉today", "We launched! Finally today"),
        ("𝗕𝗼𝗹𝗱 move on 10 m²", "Bold move on 10 m²"),
        ("A gyo\u030bztes műhely", "A győztes műhely"),
        ("Our #design rule #1 https://example.com/a #brand #studio", "Our #design rule #1"),
        (f"Dr. Weber kam am 3. März vorbei. {LONG_SENTENCE}", "Dr. Weber kam am 3. März vorbei."),
        ("word " * 100, "word " * 35 + "word…"),
    ],
)
def test_extract_headline_returns_drawable_opening(text, expected_headline):
    assert extract_headline(text) == expected_headline


@pytest.mark.parametrize("headline", ["Ja.", LONG_SENTENCE, "W" * 180, "ŐŰ Wgy " * 25 + "end"])
def test_text_stays_within_central_square(headline):
    background = draw_gradient(build_palette("#0A6E7C"))

    card = render_text_card(headline, "#0A6E7C")

    left, top, right, bottom = ImageChops.difference(card, background).getbbox()
    assert 100 <= left < right <= 980
    assert 235 <= top < bottom <= 1115


@given(st.integers(0, 0xFFFFFF))
def test_text_is_legible_on_any_brand_color(color_value):
    palette = build_palette(f"#{color_value:06X}")

    assert compute_contrast_ratio(palette.text_color, palette.start_color) >= 3
    assert compute_contrast_ratio(palette.text_color, palette.end_color) >= 3


def test_text_card_uses_brand_color_and_headline_as_alt_text(client, brand):
    brand.color = "#8A2D52"
    brand.save()

    body = client.post("/api/v1/media/text-cards", {"brandId": brand.id, "text": "Ja. 🎉"}).json()

    assert open_stored_image(body).getpixel((1079, 0)) == pytest.approx((138, 45, 82), abs=15)
    assert body["altText"] == "Ja."


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("", "text_card_empty"),
        ("🚀 #launch", "text_card_empty"),
        ("新しいスタジオ", "text_card_unsupported_script"),
        ("A week with [CLIENT]", "text_card_placeholder"),
    ],
)
def test_text_card_refuses_text_that_it_cannot_show(client, brand, text, expected_code):
    response = client.post("/api/v1/media/text-cards", {"brandId": brand.id, "text": text})

    assert response.json()["code"] == expected_code


def test_attached_card_makes_instagram_draft_approvable(client, instagram_post):
    attach_card(client, instagram_post)

    instagram_post.refresh_from_db()
    assert client.get(f"/api/v1/posts/{instagram_post.id}").json()["blockers"] == []


def test_attaching_twice_adds_one_revision(client, instagram_post):
    statuses = [attach_card(client, instagram_post).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert instagram_post.revisions.count() == 2


def test_attaching_to_stale_revision_conflicts(client, instagram_post):
    assert attach_card(client, instagram_post, revision=7).json()["code"] == "revision_conflict"


@pytest.mark.parametrize(
    ("template", "expected"), [("Another opening.\n{}", True), ("{}\nAnother ending.", False)]
)
def test_card_is_outdated_only_by_a_new_opening_line(client, instagram_post, template, expected):
    attach_card(client, instagram_post)
    body = {"baseRevision": 2, "text": template.format(instagram_post.text)}

    response = client.post(f"/api/v1/posts/{instagram_post.id}/revisions", body)

    assert response.json()["hasOutdatedTextCard"] is expected
