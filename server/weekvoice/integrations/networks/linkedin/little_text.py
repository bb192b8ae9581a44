"""LinkedIn's markup for `commentary`. It drops the text after an unescaped reserved character."""

import re

# A `#` that starts a word with a letter in it stays unescaped, so that it remains a hashtag.
RESERVED_PATTERN = re.compile(r"[\\|{}@\[\]()<>*_~]|(?<=[\w/#&=])#|#(?!\d*[^\W\d_])")
MARKUP_PATTERN = re.compile(
    r"\\(?P<character>.)"
    r"|\{hashtag\|\\?#\|(?P<hashtag>[^}]*)\}"
    r"|@\[(?P<mention>(?:\\.|[^\]\\])*)\]\(urn:li:[^)]*\)",
    re.DOTALL,
)


def escape_text(text: str) -> str:
    return RESERVED_PATTERN.sub(r"\\\g<0>", text)


def convert_markup(match: re.Match[str]) -> str:
    if match["hashtag"] is not None:
        return f"#{unescape_text(match['hashtag'])}"
    if match["mention"] is not None:
        return unescape_text(match["mention"])
    return match["character"]


def unescape_text(commentary: str) -> str:
    """Returns the text as a reader sees it."""
    return MARKUP_PATTERN.sub(convert_markup, commentary)
