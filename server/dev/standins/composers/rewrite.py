"""Rewrites a post by rules: drops sentences, adds a point of view, or follows simple wishes."""

import re
from typing import Any

PERSONAL_SENTENCES = {
    "en": ["This one matters to me.", "I keep coming back to it.", "I would do it the same way."],
    "de": ["Mir ist das wichtig.", "Ich komme immer wieder darauf zurück.", "Ich sehe das so."],
    "hu": ["Nekem ez fontos.", "Újra és újra eszembe jut.", "Én így látom."],
}
CLOSING_QUESTIONS = {
    "en": "How do you handle this?",
    "de": "Welche Erfahrungen gibt es damit?",
    "hu": "Kinek mi vált be?",
}
SPARE_OPENING_LINES = {
    "en": ["A thought from this week.", "What makes the difference?"],
    "de": ["Ein Gedanke aus dieser Woche.", "Was macht den Unterschied?"],
    "hu": ["Egy gondolat erről a hétről.", "Min múlik igazán?"],
}
SENTENCE_END_PATTERN = re.compile(r"(?<=[.!?…”“])[ \n]+|\n+")
HASHTAG_PATTERN = re.compile(r"\s*(?<!\S)#\w+")


def shorten_text(text: str, target_length: int) -> str:
    """Cuts at a sentence end, or at a word when the text is one sentence."""
    ends = [match.start() for match in SENTENCE_END_PATTERN.finditer(text)]
    ends = ends or [match.start() for match in re.finditer(r"[,;:]?\s+", text)]
    if not ends:
        return text
    return text[: max((end for end in ends if end <= target_length), default=ends[0])]


def personalize_text(text: str, language: str) -> str:
    sentences = PERSONAL_SENTENCES[language]
    sentence = next((item for item in sentences if item not in text), sentences[0])
    opening_line, _, body = text.partition("\n")
    return f"{opening_line}\n\n{sentence} {body.strip()}"


def follow_instruction(text: str, instruction: str, topic: str, language: str) -> str:
    if "hashtag" in instruction.lower():
        hashtag = "#" + re.sub(r"\W", "", topic.title())
        has_hashtag = HASHTAG_PATTERN.search(text)
        return HASHTAG_PATTERN.sub("", text) if has_hashtag else f"{text}\n\n{hashtag}"
    if "emoji" in instruction.lower():
        return f"{text} 💡"
    return f"{text}\n\n{CLOSING_QUESTIONS[language]}"


def compose_reply(data: dict[str, Any]) -> dict[str, Any]:
    post, request, language = data["post"], data["request"], data["brand"]["language"]
    text = post["text"].strip()
    topic = post["topic"] or data["brand"]["name"]
    match request["kind"]:
        case "shorter":
            text = shorten_text(text, request["target_length"])
        case "more_personal":
            text = personalize_text(text, language)
        case _:
            text = follow_instruction(text, request["instruction"], topic, language)
    opening_line, _, body = text.partition("\n")
    alternatives = [
        line
        for line in (*post["opening_lines"], *SPARE_OPENING_LINES[language])
        if not line.startswith(opening_line)
    ]
    return {
        "topic": post["topic"],
        "opening_lines": [opening_line, *alternatives[:2]],
        "body": body,
    }
