"""The only path to the language model. Every string of a request's data is masked here."""

import logging
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from enum import Enum
from typing import Generic

import orjson
from django.conf import settings

from weekvoice.brands.models import Brand
from weekvoice.core.database import release_connection
from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.integrations.errors import ProviderError, RetryableError
from weekvoice.integrations.llm.client import ChatRequest, complete_chat
from weekvoice.integrations.llm.replies import MALFORMED, REFUSED, TRUNCATED
from weekvoice.llm.errors import (
    LlmError,
    LlmInvalidOutputError,
    LlmMisconfiguredError,
    LlmRefusedError,
)
from weekvoice.llm.prompts import OutputT, Prompt, PromptOption
from weekvoice.masking.selectors import get_brand_masker
from weekvoice.masking.session import MaskingSession

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class CityName:
    """A name from the bundled city list, which is sent as it is. Never wrap typed text in it."""

    value: str


@dataclass(frozen=True)
class Completion(Generic[OutputT]):
    """`instructions` and `sent_text` are the exact system and user messages."""

    output: OutputT
    instructions: str
    sent_text: str
    session: MaskingSession

    @property
    def hidden_counts(self) -> dict[str, int]:
        return {kind.value: count for kind, count in self.session.counts.items()}


def mask_value(value: object, session: MaskingSession) -> object:
    """Refuses an unknown type, because it could carry text past the masking."""
    match value:
        case None | Enum() | int() | float() | date():
            return value
        case CityName():
            return value.value
        case str():
            return session.mask_text(value)
        case list() | tuple():
            return [mask_value(item, session) for item in value]
        case Mapping() if all(key.isidentifier() and key.islower() for key in value):
            return {key: mask_value(item, session) for key, item in value.items()}
    raise TypeError(f"data holds type={type(value).__name__}; use JSON values with snake_case keys")


def build_user_message(data: Mapping[str, object], session: MaskingSession) -> str:
    return orjson.dumps(mask_value(data, session), option=orjson.OPT_INDENT_2).decode()


def convert_provider_error(error: ProviderError) -> LlmError:
    if error.reason == REFUSED:
        return LlmRefusedError(str(error))
    if error.reason in (MALFORMED, TRUNCATED):
        return LlmInvalidOutputError(str(error))
    if isinstance(error, RetryableError):
        return LlmError(f"the model is unavailable, reason={error.reason}")
    return LlmMisconfiguredError(f"the model server refused the request, reason={error.reason}")


def request_completion(
    *,
    prompt: Prompt[OutputT],
    brand: Brand,
    data: Mapping[str, object],
    options: Mapping[str, PromptOption] | None = None,
) -> Completion[OutputT]:
    """Sends the masked `data` with the prompt's instructions. Call it outside a transaction.

    Put the stable fields of `data` first: servers cache a common prefix.
    """
    enforce_rate_limit(scope="llm", key=str(brand.workspace_id), rate=settings.LLM_WORKSPACE_RATE)
    session = MaskingSession(get_brand_masker(brand), brand.language)
    release_connection()
    request = ChatRequest(
        system_message=prompt.render_instructions(options or {}),
        user_message=build_user_message(data, session),
        schema_name=prompt.name,
        output_model=prompt.output_model,
        max_output_tokens=settings.LLM_MAX_OUTPUT_TOKENS,
    )
    try:
        output = complete_chat(request)
    except ProviderError as error:
        logger.warning("prompt=%s failed with reason=%s: %s", prompt.name, error.reason, error)
        raise convert_provider_error(error) from error
    return Completion(output, request.system_message, request.user_message, session)
