"""In a marked text, braces enclose each expected span: "Lunch with {Anna Keller}"."""

from weekvoice.masking.masker import Masker
from weekvoice.masking.session import MaskingSession


def mask_text(text, language="en", **terms):
    return MaskingSession(Masker(**terms), language).mask_text(text)


def mark_detected_spans(marked_text, language="en", **terms):
    """Removes the braces of `marked_text` and puts new ones around the spans that are detected."""
    text = marked_text.replace("{", "").replace("}", "")
    for start, end, _kind in reversed(Masker(**terms).find_spans(text, language)):
        text = f"{text[:start]}{{{text[start:end]}}}{text[end:]}"
    return text
