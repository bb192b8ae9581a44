"""Composes a post from phrases. Each network and angle gets other ones, so a week has no repeat."""

from typing import Any

from dev.standins.prose.language import detect_text_language
from dev.standins.prose.neutral_wording import list_neutral_sentences
from dev.standins.prose.phrases import load_phrases
from weekvoice.masking.placeholders import PLACEHOLDER_PATTERN

Data = dict[str, Any]

PARAGRAPH_INDEXES = {
    "linkedin_profile": [0, 1],
    "linkedin_page": [3, 1],
    "fb_page": [2],
    "instagram": [3],
    "tiktok": [],
    "youtube": [2, 0],
    "scheduler": [],
}
HASHTAG_NETWORKS = {"linkedin_profile", "linkedin_page", "instagram", "tiktok"}
MAX_QUOTED_SENTENCE_COUNT = 4
MAX_QUOTED_SENTENCE_LENGTH = 400
STEM_LENGTH = 5


def quote_material(data: Data) -> str:
    """Returns "" for a topic. Rules cannot translate, so another language stays in quotes."""
    material, phrases = data["material"], load_phrases(data["brand"]["language"])
    language = detect_text_language(material["text"], data["brand"]["language"])
    sentences = [
        sentence
        for sentence in list_neutral_sentences(material["text"], language)
        if len(sentence) <= MAX_QUOTED_SENTENCE_LENGTH and not sentence.startswith(("#", "Http"))
    ]
    if material["kind"] == "topic" or not sentences:
        return ""
    quotation = " ".join(sentences[:MAX_QUOTED_SENTENCE_COUNT])
    lead: str = phrases["leads"].get(material["kind"], "{title}")
    if language != data["brand"]["language"]:
        lead = phrases["foreign_lead"]
    return lead.format(title=quotation)


def choose_topic(data: Data, slot_index: int) -> str:
    material = data["material"]
    topics = [material["text"]] if material["kind"] == "topic" else data["brand"]["topics"]
    topics = [topic for topic in topics if topic and not PLACEHOLDER_PATTERN.search(topic)]
    topics = topics or load_phrases(data["brand"]["language"])["topics"]
    text = material["text"].lower()
    return max(
        rotate_items(topics, slot_index),
        key=lambda topic: sum(text.count(word[:STEM_LENGTH]) for word in topic.lower().split()),
    )


def rotate_items(items: list[str], offset: int) -> list[str]:
    index = offset % len(items)
    return items[index:] + items[:index]


def remove_banned_phrases(phrases: list[str], data: Data) -> list[str]:
    banned_words = [word.lower() for word in data["voice"]["banned_words"]]
    return [text for text in phrases if not any(word in text.lower() for word in banned_words)]


def describe_stay(data: Data) -> str:
    if not (stay := data.get("stay")):
        return ""
    is_current = stay["start_date"] <= data["publication_date"] <= stay["end_date"]
    phrase = load_phrases(data["brand"]["language"])["present_stay" if is_current else "past_stay"]
    return str(phrase.format(city=stay["city"]))


def build_hashtag(topic: str, data: Data) -> str:
    habits = {item["habit"] for item in data["voice"]["edit_habits"]}
    if data["network"] not in HASHTAG_NETWORKS or "removes_hashtags" in habits:
        return ""
    return "#" + "".join(filter(str.isalnum, topic.title()))


def compose_reply(data: Data) -> Data:
    phrases = load_phrases(data["brand"]["language"])
    angle = phrases["angles"][data["angle"]]
    variant = list(PARAGRAPH_INDEXES).index(data["network"]) + ("rejected_draft" in data)
    # The factor keeps the posts of neighbouring days on different networks apart.
    slot_index = int(data["publication_date"][-2:]) + 5 * variant
    topic = choose_topic(data, slot_index)
    paragraphs = [angle["paragraphs"][index] for index in PARAGRAPH_INDEXES[data["network"]]]

    if quotation := quote_material(data):
        prefixes = rotate_items(phrases["opening_prefixes"], variant)
        hooks = rotate_items(phrases["opening_hooks"], slot_index)
        opening_lines = [f"{prefix} {hook}" for prefix, hook in zip(prefixes, hooks, strict=True)]
    else:
        lowercase_topic = topic if topic[:2].isupper() else topic[0].lower() + topic[1:]
        opening_lines = [
            line.format(Topic=topic, topic=lowercase_topic)
            for line in rotate_items(angle["openings"], variant)
        ]
    closing = rotate_items(phrases["closings"], slot_index)[0]
    body = [quotation, *paragraphs, describe_stay(data), closing, build_hashtag(topic, data)]
    return {
        "topic": topic,
        "opening_lines": remove_banned_phrases(opening_lines, data)[:3],
        "body": "\n\n".join(filter(None, remove_banned_phrases(body, data))),
    }
