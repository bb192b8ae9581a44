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
    list_distinct_lines,
)
from weekvoice.drafting.context import DraftContext
from weekvoice.llm.errors import LlmError, LlmInvalidOutputError
from weekvoice.llm.gateway import Completion, request_completion
from weekvoice.llm.prompts import Prompt, PromptOption, PromptOutput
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


def describe_rejection(draft: Draft) -> dict[str, object]:
    problems = [{"kind": problem.kind, "values": problem.values} for problem in draft.problems]
    return {"rejected_draft": {"text": draft.text, "problems": problems}}


def write_checked_draft(
    prompt: Prompt[DraftOutput],
    context: DraftContext,
    *,
    data: Mapping[str, object],
    rules: DraftRules,
    options: Mapping[str, PromptOption] | None = None,
    list_other_texts: Callable[[], Sequence[str]] = list,
) -> Draft:
    """Returns the attempt with the fewest problems; the caller decides about those that remain.

    Values that were masked in `rules.original_text` are restored. `list_other_texts` is called
    after each reply, so that it includes the drafts that were written in the meantime.
    """
    brand = context.channel.brand
    completions: list[Completion[DraftOutput]] = []

    def request_draft(repair_data: Mapping[str, object]) -> Draft:
        completion = request_completion(
            prompt=prompt,
            workspace_id=brand.workspace_id,
            language=brand.language,
            data={**context.data, **data, **repair_data},
            options={**context.options, **(options or {})},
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
        problems = find_problems(text, opening_lines, rules, list_other_texts())
        return Draft(text, opening_lines, topic, problems, completions)

    drafts = [request_draft({})]
    if drafts[0].problems:
        # A failed repair must not lose the first draft, which the user can still edit.
        with suppress(LlmError, RateLimitedError):
            drafts.insert(0, request_draft(describe_rejection(drafts[0])))
    usable_drafts = [draft for draft in drafts if draft.text]
    if not usable_drafts:
        raise LlmInvalidOutputError(f"prompt={prompt.name} returned an empty text")
    return min(usable_drafts, key=lambda draft: len(draft.problems))
