"""Reads the replies of OpenAI-compatible Chat Completions servers."""

import re
from typing import TypeVar

import httpx
from pydantic import BaseModel, Field, ValidationError

from weekvoice.integrations.errors import PermanentError, RetryableError
from weekvoice.integrations.http import parse_response
from weekvoice.integrations.responses import parse_error_body

OutputT = TypeVar("OutputT", bound=BaseModel)

REFUSED = "refused"
TRUNCATED = "truncated"
MALFORMED = "malformed_response"

QUOTA_ERROR_CODES = {
    "insufficient_quota",
    "credit_balance_exhausted",
    "organization_spend_limit_exceeded",
    "organization_usage_limit_exceeded",
    "project_spend_limit_exceeded",
}
RETRYABLE_CLIENT_STATUSES = {httpx.codes.REQUEST_TIMEOUT, httpx.codes.CONFLICT}
TRUNCATION_FINISH_REASONS = {"length", "model_length"}
REASONING_PATTERN = re.compile(r"\A\s*<think>.*?</think>", re.DOTALL)


class ContentChunk(BaseModel):
    type: str
    text: str = ""


class Message(BaseModel):
    # Mistral may send the content as chunks.
    content: str | list[ContentChunk] | None = None
    refusal: str | None = None

    def get_text(self) -> str:
        if isinstance(self.content, list):
            return "".join(chunk.text for chunk in self.content if chunk.type == "text")
        return self.content or ""


class Choice(BaseModel):
    message: Message = Message()
    finish_reason: str | None = None


class ChatCompletion(BaseModel):
    choices: list[Choice] = Field(min_length=1)


class ErrorDetail(BaseModel):
    type: str | None = None
    code: str | int | None = None


class ErrorReply(BaseModel):
    error: ErrorDetail


def check_error_reply(response: httpx.Response) -> None:
    """Raises for the failures whose status alone would classify them wrongly."""
    if response.status_code in RETRYABLE_CLIENT_STATUSES:
        raise RetryableError(f"the model server answered status={response.status_code}")
    if not (body := parse_error_body(response, ErrorReply)):
        return
    error = body.error
    if QUOTA_ERROR_CODES & {error.type, error.code}:
        raise PermanentError("the quota of LLM_API_KEY is exhausted", reason="quota_exhausted")
    if error.code == "content_filter":
        raise PermanentError("the content filter refused the prompt", reason=REFUSED)


def extract_json(text: str) -> str:
    """Removes the reasoning and the code fence that servers without schema support add."""
    text = REASONING_PATTERN.sub("", text).strip()
    return text.removeprefix("```json").removeprefix("```").removesuffix("```")


def parse_output(response: httpx.Response, output_model: type[OutputT]) -> OutputT:
    check_error_reply(response)
    choice = parse_response(response, ChatCompletion).choices[0]
    if choice.message.refusal or choice.finish_reason == "content_filter":
        raise PermanentError("the model refused the request", reason=REFUSED)
    if choice.finish_reason in TRUNCATION_FINISH_REASONS:
        raise RetryableError("the reply reached the token limit", reason=TRUNCATED)
    if choice.finish_reason != "stop":
        raise RetryableError(f"unexpected finish_reason={choice.finish_reason}", reason=MALFORMED)
    try:
        return output_model.model_validate_json(extract_json(choice.message.get_text()))
    except ValidationError:
        message = f"the reply does not match output_model={output_model.__name__}"
        raise RetryableError(message, reason=MALFORMED) from None
