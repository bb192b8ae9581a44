"""Generalizes edits into habits that a prompt can state."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from django.db import models

from weekvoice.voice.edits import Edit
from weekvoice.voice.text_features import list_words, measure_text

MIN_EDIT_COUNT = 3
# A habit needs this many edits for each edit in the opposite direction.
MIN_MAJORITY_RATIO = 2
SIGNIFICANT_LENGTH_RATIO = 1.25
MIN_AVOIDED_WORD_LENGTH = 5
MAX_AVOIDED_WORD_COUNT = 10


class EditHabit(models.TextChoices):
    REMOVES_HASHTAGS = "removes_hashtags"
    REDUCES_HASHTAGS = "reduces_hashtags"
    ADDS_HASHTAGS = "adds_hashtags"
    REMOVES_EMOJI = "removes_emoji"
    ADDS_EMOJI = "adds_emoji"
    REMOVES_QUESTIONS = "removes_questions"
    ADDS_QUESTIONS = "adds_questions"
    REMOVES_EXCLAMATIONS = "removes_exclamations"
    ADDS_EXCLAMATIONS = "adds_exclamations"
    REMOVES_LINE_BREAKS = "removes_line_breaks"
    ADDS_LINE_BREAKS = "adds_line_breaks"
    REMOVES_DASHES = "removes_dashes"
    SHORTENS = "shortens"
    LENGTHENS = "lengthens"


OPPOSITE_HABIT_PAIRS = (
    (EditHabit.REDUCES_HASHTAGS, EditHabit.ADDS_HASHTAGS),
    (EditHabit.REMOVES_HASHTAGS, EditHabit.ADDS_HASHTAGS),
    (EditHabit.REMOVES_EMOJI, EditHabit.ADDS_EMOJI),
    (EditHabit.REMOVES_QUESTIONS, EditHabit.ADDS_QUESTIONS),
    (EditHabit.REMOVES_EXCLAMATIONS, EditHabit.ADDS_EXCLAMATIONS),
    (EditHabit.REMOVES_LINE_BREAKS, EditHabit.ADDS_LINE_BREAKS),
    (EditHabit.SHORTENS, EditHabit.LENGTHENS),
)


@dataclass(frozen=True)
class LearnedHabit:
    habit: EditHabit
    edit_count: int


def classify_edit(edit: Edit) -> list[EditHabit]:
    before = measure_text(edit.before)
    after = measure_text(edit.after)
    is_shorter = before.word_count > after.word_count * SIGNIFICANT_LENGTH_RATIO
    is_longer = after.word_count > before.word_count * SIGNIFICANT_LENGTH_RATIO
    added_line_count = after.line_count - before.line_count
    added_sentence_count = after.sentence_count - before.sentence_count
    observations = {
        EditHabit.REMOVES_HASHTAGS: before.hashtag_count > after.hashtag_count == 0,
        EditHabit.REDUCES_HASHTAGS: before.hashtag_count > after.hashtag_count > 0,
        EditHabit.ADDS_HASHTAGS: after.hashtag_count > before.hashtag_count,
        EditHabit.REMOVES_EMOJI: after.emoji_count < before.emoji_count,
        EditHabit.ADDS_EMOJI: after.emoji_count > before.emoji_count,
        EditHabit.REMOVES_QUESTIONS: after.question_count < before.question_count,
        EditHabit.ADDS_QUESTIONS: after.question_count > before.question_count,
        EditHabit.REMOVES_EXCLAMATIONS: after.exclamation_count < before.exclamation_count,
        EditHabit.ADDS_EXCLAMATIONS: after.exclamation_count > before.exclamation_count,
        EditHabit.REMOVES_LINE_BREAKS: added_line_count < min(added_sentence_count, 0),
        EditHabit.ADDS_LINE_BREAKS: added_line_count > max(added_sentence_count, 0),
        EditHabit.REMOVES_DASHES: before.dash_count > after.dash_count == 0,
        EditHabit.SHORTENS: is_shorter,
        EditHabit.LENGTHENS: is_longer,
    }
    return [habit for habit, is_observed in observations.items() if is_observed]


def learn_habits(edits: Sequence[Edit]) -> list[LearnedHabit]:
    """Returns the changes that recur in `edits` and are rarely reversed, most frequent first."""
    edit_counts = Counter(habit for edit in edits for habit in classify_edit(edit))
    opposite_counts: Counter[EditHabit] = Counter()
    for first_habit, second_habit in OPPOSITE_HABIT_PAIRS:
        opposite_counts[first_habit] += edit_counts[second_habit]
        opposite_counts[second_habit] += edit_counts[first_habit]
    return [
        LearnedHabit(habit, edit_count)
        for habit, edit_count in edit_counts.most_common()
        if edit_count >= max(MIN_EDIT_COUNT, MIN_MAJORITY_RATIO * opposite_counts[habit])
    ]


def learn_avoided_words(edits: Sequence[Edit]) -> list[str]:
    """Returns the words that users replaced in several drafts and kept in none.

    Edits that shorten a draft are left out: they drop whole sentences, whatever the wording.
    """
    kept_words = {word.lower() for edit in edits for word in list_words(edit.after)}
    removal_counts = Counter(
        word
        for edit in edits
        if EditHabit.SHORTENS not in classify_edit(edit)
        for word in dict.fromkeys(list_words(edit.before))
        if len(word) >= MIN_AVOIDED_WORD_LENGTH and word.lower() not in kept_words
    )
    return [
        word
        for word, edit_count in removal_counts.most_common(MAX_AVOIDED_WORD_COUNT)
        if edit_count >= MIN_EDIT_COUNT
    ]
