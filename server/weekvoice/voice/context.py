"""A brand's voice as prompt data. The template `voice/prompts/voice.txt` explains its fields."""

import math
from collections.abc import Iterable
from dataclasses import asdict, dataclass
from itertools import islice
from typing import Any

from weekvoice.brands.models import Brand
from weekvoice.voice.analysis import VoiceAnalysis, analyze_voice
from weekvoice.voice.edits import Edit
from weekvoice.voice.relevance import RelevanceIndex
from weekvoice.voice.selectors import AuthoredText

STABLE_TOKEN_BUDGET = 2400
EDIT_TOKEN_BUDGET = 800
RELEVANT_TOKEN_BUDGET = 1000
# The model's tokenizer is unknown. English has about 4 characters per token, Hungarian about 3.
CHARACTERS_PER_TOKEN = 3
MAX_EXCERPT_LENGTH = 1500
MAX_UNCHANGED_LINE_LENGTH = 80
MAX_PROMPT_EDIT_COUNT = 3
TYPICAL_POST_COUNT = 2
RELEVANT_POST_COUNT = 3


def estimate_token_count(*texts: str) -> int:
    return math.ceil(sum(map(len, texts)) / CHARACTERS_PER_TOKEN)


@dataclass
class TokenBudget:
    remaining_count: int

    def reserve_tokens(self, *texts: str) -> bool:
        """Deducts the tokens of `texts` and returns True, or returns False if they do not fit."""
        token_count = estimate_token_count(*texts)
        if token_count > self.remaining_count:
            return False
        self.remaining_count -= token_count
        return True


def build_excerpt(text: str) -> str:
    """Cuts after a line or a sentence: part of a phone number or a name could escape masking."""
    if len(text) <= MAX_EXCERPT_LENGTH:
        return text
    end = text.rfind("\n", 0, MAX_EXCERPT_LENGTH)
    if end < MAX_EXCERPT_LENGTH // 2:
        end = max(end, text.rfind(". ", 0, MAX_EXCERPT_LENGTH) + 1)
    return f"{text[:end].rstrip()}\n…" if end > 0 else text


def select_excerpts(texts: Iterable[AuthoredText], count: int, budget: TokenBudget) -> list[str]:
    excerpts = (build_excerpt(item.text) for item in texts)
    return list(islice(filter(budget.reserve_tokens, excerpts), count))


def omit_unchanged_lines(text: str, other_text: str) -> str:
    other_lines = set(other_text.splitlines())
    return "\n".join(
        "…" if line in other_lines and len(line) > MAX_UNCHANGED_LINE_LENGTH else line
        for line in text.splitlines()
    )


def select_edits(edits: Iterable[Edit], budget: TokenBudget) -> list[dict[str, str]]:
    edit_budget = TokenBudget(min(EDIT_TOKEN_BUDGET, budget.remaining_count))
    selected_edits: list[dict[str, str]] = []
    for edit in edits:
        before = omit_unchanged_lines(edit.before, edit.after)
        after = omit_unchanged_lines(edit.after, edit.before)
        if edit_budget.reserve_tokens(before, after) and budget.reserve_tokens(before, after):
            selected_edits.append({"before": before, "after": after})
        if len(selected_edits) == MAX_PROMPT_EDIT_COUNT:
            break
    return selected_edits


def list_typical_posts(analysis: VoiceAnalysis) -> list[AuthoredText]:
    """Orders the texts other than the best posts by their distance from the median length."""
    median_word_count = analysis.style.words_per_post if analysis.style else 0
    return sorted(
        (item for item in analysis.texts if item not in analysis.best_posts),
        key=lambda item: abs(len(item.text.split()) - median_word_count),
    )


def build_stable_data(analysis: VoiceAnalysis) -> dict[str, Any]:
    """The field limits of the profile keep its notes and words within the budget."""
    profile = analysis.profile
    budget = TokenBudget(STABLE_TOKEN_BUDGET)
    budget.reserve_tokens(profile.style_notes, *profile.banned_words, *analysis.avoided_words)
    return {
        "style_notes": profile.style_notes,
        "banned_words": profile.banned_words,
        "edit_habits": [asdict(habit) for habit in analysis.habits],
        "avoided_words": analysis.avoided_words,
        "measured_style": asdict(analysis.style) if analysis.style else None,
        "recent_edits": select_edits(analysis.edits, budget),
        "best_posts": select_excerpts(analysis.best_posts, len(analysis.best_posts), budget),
        "typical_posts": select_excerpts(list_typical_posts(analysis), TYPICAL_POST_COUNT, budget),
    }


@dataclass(frozen=True)
class VoiceContext:
    """`stable_data` is the same for every prompt of the brand, so it belongs at their start."""

    stable_data: dict[str, Any]
    banned_words: list[str]
    index: RelevanceIndex

    def select_related_posts(self, material: str, network: str = "") -> list[str]:
        """Returns the past posts nearest to `material` that `stable_data` does not hold."""
        stable_posts = {*self.stable_data["best_posts"], *self.stable_data["typical_posts"]}
        candidates = (
            item
            for item in self.index.rank_texts(material, network)
            if build_excerpt(item.text) not in stable_posts
        )
        return select_excerpts(candidates, RELEVANT_POST_COUNT, TokenBudget(RELEVANT_TOKEN_BUDGET))


def load_voice_context(brand: Brand) -> VoiceContext:
    """Load it once per job: the result needs no database, and threads can share it."""
    analysis = analyze_voice(brand)
    return VoiceContext(
        stable_data=build_stable_data(analysis),
        banned_words=analysis.profile.banned_words,
        index=RelevanceIndex(analysis.texts),
    )
