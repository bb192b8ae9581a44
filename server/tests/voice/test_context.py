from tests.factories import PostStatFactory
from tests.voice.support import create_edited_draft, get_voice_path, import_texts
from weekvoice.voice.context import (
    RELEVANT_TOKEN_BUDGET,
    STABLE_TOKEN_BUDGET,
    build_excerpt,
    estimate_token_count,
    load_voice_context,
)

LONG_TEXT = "A sentence of some length goes here.\n" * 80


def publish_post(channel, text, reactions, *, reach=1000, is_generated=False):
    PostStatFactory(
        post__channel=channel,
        post__text=text,
        post__first_revision__is_generated=is_generated,
        reactions=reactions,
        reach=reach,
    )


def test_holds_saved_notes_and_distinct_banned_words(client, brand):
    client.patch(get_voice_path(brand), {"styleNotes": "Dry humour."})
    client.patch(get_voice_path(brand), {"bannedWords": ["Synergy", "synergy"]})

    data = load_voice_context(brand).stable_data

    assert (data["style_notes"], data["banned_words"]) == ("Dry humour.", ["synergy"])


def test_best_post_has_most_reactions_per_reach(brand, channel):
    publish_post(channel, "Widely seen.", 100, reach=10_000)
    publish_post(channel, "Well liked.", 50)
    publish_post(channel, "Hardly seen.", 3, reach=4)

    assert load_voice_context(brand).stable_data["best_posts"] == ["Well liked."]


def test_unedited_ai_post_is_never_used(brand, channel):
    publish_post(channel, "Written by the model.", 900, is_generated=True)

    context = load_voice_context(brand)

    assert not any(context.stable_data.values())
    assert context.select_related_posts("Written by the model.") == []


def test_related_posts_start_with_nearest_subject(brand):
    expected = "Discounts are apologies, so we stopped discounting our workshops this spring."
    import_texts(brand, expected, *(f"Hiring note number {index}." for index in range(8)))

    assert load_voice_context(brand).select_related_posts("Why I refuse a discount")[0] == expected


def test_related_posts_do_not_repeat_stable_posts(brand):
    import_texts(brand, "Discounts are apologies.")

    assert load_voice_context(brand).select_related_posts("Discounts") == []


def test_stable_data_stays_within_token_budget(brand, channel):
    for index in range(4):
        publish_post(channel, f"Post {index}. {LONG_TEXT}", 10 + index)
        create_edited_draft(channel, LONG_TEXT[:500], f"Edit {index}. {LONG_TEXT[:500]}")

    data = load_voice_context(brand).stable_data

    edit_texts = [text for edit in data["recent_edits"] for text in edit.values()]
    token_count = estimate_token_count(*edit_texts, *data["best_posts"], *data["typical_posts"])
    assert STABLE_TOKEN_BUDGET / 2 < token_count <= STABLE_TOKEN_BUDGET


def test_related_posts_stay_within_token_budget(brand):
    import_texts(brand, *(f"Post {index}. {LONG_TEXT}" for index in range(8)))

    posts = load_voice_context(brand).select_related_posts("sentence")

    assert RELEVANT_TOKEN_BUDGET / 2 < estimate_token_count(*posts) <= RELEVANT_TOKEN_BUDGET


def test_excerpt_ends_after_whole_line():
    assert build_excerpt(LONG_TEXT).endswith("goes here.\n…")


def test_loading_takes_constant_query_count(brand, channel, django_assert_num_queries):
    for index in range(3):
        publish_post(channel, f"Post {index}.", 10)
        create_edited_draft(channel, "Before.", "After.")

    with django_assert_num_queries(5):
        load_voice_context(brand).select_related_posts("Post")
