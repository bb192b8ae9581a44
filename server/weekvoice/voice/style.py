import re
from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean, median

from weekvoice.brands.models import FormOfAddress
from weekvoice.core.models import Language
from weekvoice.voice.text_features import measure_text

ADDRESS_PATTERNS: dict[str, dict[FormOfAddress, re.Pattern[str]]] = {
    Language.GERMAN: {
        FormOfAddress.INFORMAL: re.compile(
            r"\b(?:du|dir|dich|dein(?:e[mnrs]?)?|euch|euer|eure[mnrs]?)\b", re.IGNORECASE
        ),
        # At the start of a sentence, "Sie" can also mean "she" or "they".
        FormOfAddress.FORMAL: re.compile(r"(?<=[\w,] )(?:Sie|Ihnen|Ihr(?:e[mnrs]?)?)\b"),
    },
    Language.HUNGARIAN: {
        FormOfAddress.INFORMAL: re.compile(
            r"\b(?:te|ti|téged|titeket|neked|nektek|veled|veletek|nálad|nálatok|szerinted"
            r"|szerintetek|tudod|tudtad|írd|írj|gondolsz|nézd|próbáld)\b",
            re.IGNORECASE,
        ),
        FormOfAddress.FORMAL: re.compile(
            r"\b(?:ön(?:ök)?(?:e?t|nek|nel|kel|nél|től|é)?|írjon|keressen)\b", re.IGNORECASE
        ),
    },
}


@dataclass(frozen=True)
class MeasuredStyle:
    """Lengths are medians; emoji and hashtags are means."""

    words_per_post: int
    words_per_sentence: int
    paragraphs_per_post: int
    emoji_per_post: float
    hashtags_per_post: float
    percent_with_question: int
    form_of_address: FormOfAddress | None


def detect_form_of_address(texts: Sequence[str], language: str) -> FormOfAddress | None:
    """Returns the form that more of `texts` use. English has no such distinction."""
    post_counts = {
        form: sum(bool(pattern.search(text)) for text in texts)
        for form, pattern in ADDRESS_PATTERNS.get(language, {}).items()
    }
    if len(set(post_counts.values())) < len(FormOfAddress):
        return None
    return max(post_counts, key=lambda form: post_counts[form])


def measure_style(texts: Sequence[str], language: str) -> MeasuredStyle | None:
    posts = [features for features in map(measure_text, texts) if features.word_count]
    if not posts:
        return None
    return MeasuredStyle(
        words_per_post=round(median(post.word_count for post in posts)),
        words_per_sentence=round(median(post.word_count / post.sentence_count for post in posts)),
        paragraphs_per_post=round(median(post.line_count for post in posts)),
        emoji_per_post=round(fmean(post.emoji_count for post in posts), 1),
        hashtags_per_post=round(fmean(post.hashtag_count for post in posts), 1),
        percent_with_question=round(100 * fmean(post.question_count > 0 for post in posts)),
        form_of_address=detect_form_of_address(texts, language),
    )
