"""The OpenAI-compatible Chat Completions adapter. Only `weekvoice.llm.gateway` may import it."""

import random
import time
from dataclasses import dataclass, replace
from typing import Any, Generic

import httpx
from django.conf import settings

from weekvoice.integrations.errors import RetryableError
from weekvoice.integrations.http import REQUEST_TIMEOUT, build_bearer_header, send_request
from weekvoice.integrations.llm.replies import TRUNCATED, OutputT, parse_output

MAX_RETRY_COUNT = 2
MAX_RETRY_DELAY_SECONDS = 20


@dataclass(frozen=True, kw_only=True)
class ChatRequest(Generic[OutputT]):
    system_message: str
    user_message: str
    schema_name: str
    output_model: type[OutputT]
    max_output_tokens: int


def build_response_format(request: ChatRequest[OutputT]) -> dict[str, Any]:
    if not settings.LLM_SUPPORTS_JSON_SCHEMA:
        return {"type": "json_object"}
    schema = request.output_model.model_json_schema()
    json_schema = {"name": request.schema_name, "strict": True, "schema": schema}
    return {"type": "json_schema", "json_schema": json_schema}


def send_chat_request(request: ChatRequest[OutputT]) -> OutputT:
    # Sampling fields such as `temperature` are omitted: reasoning models refuse them.
    body = {
        **settings.LLM_EXTRA_FIELDS,
        "model": settings.LLM_MODEL,
        "messages": [
            {"role": "system", "content": request.system_message},
            {"role": "user", "content": request.user_message},
        ],
        "response_format": build_response_format(request),
        settings.LLM_TOKEN_LIMIT_FIELD: request.max_output_tokens,
    }
    response = send_request(
        "POST",
        f"{settings.LLM_BASE_URL.rstrip('/')}/chat/completions",
        json=body,
        headers=build_bearer_header(settings.LLM_API_KEY) if settings.LLM_API_KEY else {},
        timeout=httpx.Timeout(settings.LLM_TIMEOUT_SECONDS, connect=REQUEST_TIMEOUT.connect),
    )
    return parse_output(response, request.output_model)


def compute_retry_delay(error: RetryableError, retry_index: int) -> float:
    if error.retry_after_seconds is not None:
        return error.retry_after_seconds
    return float(settings.LLM_RETRY_DELAY_SECONDS * 2**retry_index * random.uniform(0.75, 1.25))


def complete_chat(request: ChatRequest[OutputT]) -> OutputT:
    """Returns the validated output, after at most `MAX_RETRY_COUNT` retries."""
    for retry_index in range(MAX_RETRY_COUNT):
        try:
            return send_chat_request(request)
        except RetryableError as error:
            delay_seconds = compute_retry_delay(error, retry_index)
            if delay_seconds > MAX_RETRY_DELAY_SECONDS:
                raise
            if error.reason == TRUNCATED:
                request = replace(request, max_output_tokens=2 * request.max_output_tokens)
            time.sleep(delay_seconds)
    return send_chat_request(request)
