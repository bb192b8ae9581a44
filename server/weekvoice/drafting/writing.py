"""Requests a draft, checks it, and asks once for a repair. New drafts and rewrites share this."""

from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass

from weekvoice.core.errors import RateLimitedError
from weekvoice.drafting.checks import (
    OPENING_LINE_COUNT,
    DraftRules,
    Problem,
    find_problems,
    find_repeated_openings,
    list_distinct_lines,
)
from weekvoice.drafting.context import DraftContext
from weekvoice.llm.errors import LlmError, LlmInvalidOutputError
from weekvoice.llm.gateway import Completion, request_completion
from weekvoice.llm.prompts import Prompt, PromptOutput
from weekvoice.masking.placeholders import PLACEHOLDER_PATTERN

MAX_TOPIC_LENGTH = 100


class DraftOutput(PromptOutput):
    topic: str
    opening_lines: list[str]
    body: str


@dataclass(frozen=True)
class Draft:
    """`completions` holds every request that was answered, the repair included."""

    text: str
    opening_lines: list[str]
    topic: str
    problems: list[Problem]
    completions: list[Completion[DraftOutput]]


def is_repairable_repeat(draft: Draft, other_texts: Sequence[str]) -> bool:
    """Whether `draft` repeats one of `other_texts` and has not used its one repair."""
    has_used_repair = bool(draft.problems) or len(draft.completions) > 1
    return not has_used_repair and bool(find_repeated_openings(draft.text, other_texts))


def describe_rejection(draft: Draft) -> dict[str, object]:
    problems = [{"kind": problem.kind, "values": problem.values} for problem in draft.problems]
    return {"rejected_draft": {"text": draft.text, "problems": problems}}


def write_checked_draft(
    prompt: Prompt[DraftOutput],
    context: DraftContext,
    *,
    data: Mapping[str, object],
    rules: DraftRules,
    list_other_texts: Callable[[], Sequence[str]] = list,
    first_attempt: Draft | None = None,
) -> Draft:
    """Returns the attempt with the fewest problems; the caller decides about those that remain.

    Values that were masked in `rules.original_text` are restored. `list_other_texts` is called
    after each reply, so that it includes the drafts that were written in the meantime.
    A `first_attempt` is checked again in place of the first request.
    """
    completions = list(first_attempt.completions) if first_attempt else []

    def check_draft(text: str, opening_lines: list[str], topic: str) -> Draft:
        problems = find_problems(text, opening_lines, rules, list_other_texts())
        return Draft(text, opening_lines, topic, problems, completions)

    def request_draft(repair_data: Mapping[str, object]) -> Draft:
        completion = request_completion(
            prompt=prompt,
            brand=context.channel.brand,
            data={**context.data, **data, **repair_data},
            options=context.options,
        )
        completions.append(completion)
        output, session = completion.output, completion.session
        lines = [session.restore_values(line, rules.original_text) for line in output.opening_lines]
        opening_lines = list_distinct_lines(lines)[:OPENING_LINE_COUNT]
        first_line = opening_lines[0] if opening_lines else ""
        # Models often start the body with the opening line although the prompt says not to.
        body = session.restore_values(output.body, rules.original_text).removeprefix(first_line)
        text = f"{first_line}\n\n{body.strip()}".strip()
        topic = PLACEHOLDER_PATTERN.sub("", output.topic).strip()[:MAX_TOPIC_LENGTH]
        return check_draft(text, opening_lines, topic)

    if first_attempt:
        drafts = [check_draft(first_attempt.text, first_attempt.opening_lines, first_attempt.topic)]
    else:
        drafts = [request_draft({})]
    if drafts[0].problems:
        # A failed repair must not lose the first draft, which the user can still edit.
        with suppress(LlmError, RateLimitedError):
            drafts.insert(0, request_draft(describe_rejection(drafts[0])))
    usable_drafts = [draft for draft in drafts if draft.text]
    if not usable_drafts:
        raise LlmInvalidOutputError(f"prompt={prompt.name} returned an empty text")
    return min(usable_drafts, key=lambda draft: len(draft.problems))
