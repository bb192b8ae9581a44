"""Answers a comment in its language."""

from typing import Any

from dev.standins.prose.language import detect_text_language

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
    comment, brand = data["comment"], data["brand"]
    replies = QUESTION_REPLIES[brand["form_of_address"]] if "?" in comment else REMARK_REPLIES
    return {"reply": replies[detect_text_language(comment, brand["language"])]}
