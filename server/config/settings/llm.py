"""Settings of the language model that every environment shares."""

from typing import Any

from config.env import env

LLM_CONCURRENCY: int = env.int("LLM_CONCURRENCY", default=16)
LLM_TIMEOUT_SECONDS: int = env.int("LLM_TIMEOUT_SECONDS", default=60)
LLM_RETRY_DELAY_SECONDS: float = env.float("LLM_RETRY_DELAY_SECONDS", default=0.5)
LLM_WORKSPACE_RATE: str = env.str("LLM_WORKSPACE_RATE", default="2000/hour")

# OpenAI-compatible servers differ in these parts of the request body.
LLM_MAX_OUTPUT_TOKENS: int = env.int("LLM_MAX_OUTPUT_TOKENS", default=4000)
LLM_TOKEN_LIMIT_FIELD: str = env.str("LLM_TOKEN_LIMIT_FIELD", default="max_completion_tokens")
LLM_SUPPORTS_JSON_SCHEMA: bool = env.bool("LLM_SUPPORTS_JSON_SCHEMA", default=True)
LLM_EXTRA_FIELDS: dict[str, Any] = env.json("LLM_EXTRA_FIELDS", default={})
