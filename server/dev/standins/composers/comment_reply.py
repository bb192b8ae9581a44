"""Answers a comment in its language, which is guessed from letters and common words."""

import re
from typing import Any

LANGUAGE_PATTERNS = {
    "hu": re.compile(r"[őűáéíóú]|\b(?:van|nem|hogy|egy|ez|nagyon|mennyi)\b"),
    "de": re.compile(r"[äß]|\b(?:und|der|die|das|ist|ich|ihr|wie|gibt|sehr|danke)\b"),
    "en": re.compile(r"\b(?:the|you|this|that|how|what|is|we|it|thanks|great)\b"),
}
QUESTION_REPLIES = {
    "informal": {
        "en": "Good question. Send us a message and we’ll gladly tell you more.",
        "de": "Gute Frage! Schreib uns gern, dann erzählen wir dir mehr.",
        "hu": "Jó kérdés! Írj nekünk, és szívesen mesélünk róla.",
    },
    "formal": {
        "en": "Thank you for asking. Please send us a message and we will gladly tell you more.",
        "de": "Gute Frage! Schreiben Sie uns gern, dann erzählen wir Ihnen mehr.",
        "hu": "Jó kérdés! Írjon nekünk, és szívesen mesélünk róla.",
    },
}
REMARK_REPLIES = {
    "en": "Thank you for reading, and for adding your view.",
    "de": "Danke fürs Lesen und für den Gedanken dazu.",
    "hu": "Köszönjük a hozzászólást, jó volt olvasni.",
}


def compose_reply(data: dict[str, Any]) -> dict[str, Any]:
    comment, brand = data["comment"].lower(), data["brand"]

    def score_language(language: str) -> tuple[int, bool]:
        return len(LANGUAGE_PATTERNS[language].findall(comment)), language == brand["language"]

    replies = QUESTION_REPLIES[brand["form_of_address"]] if "?" in comment else REMARK_REPLIES
    return {"reply": replies[max(LANGUAGE_PATTERNS, key=score_language)]}
