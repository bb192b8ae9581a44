"""An OpenAI-compatible server whose replies are composed by rules from the prompt's data."""

import asyncio
import importlib
import json
import os
import pkgutil
import re
import time
from typing import Any

from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import BaseRoute, Route

from dev.standins import composers
from dev.standins.base import StandIn, StandInRegistry

SCHEMA_NAME_PATTERN = re.compile(r'must match the schema "(\w+)"')
UNSUPPORTED_KEYWORDS = {"default", "minLength", "maxLength", "pattern", "minItems", "maxItems"}


def build_error(status: int, code: str, message: str) -> Response:
    error = {"message": message, "type": "invalid_request_error", "param": None, "code": code}
    return JSONResponse({"error": error}, status)


def is_strict_schema(schema: dict[str, Any]) -> bool:
    """Applies the rules of strict structured output, which real servers enforce with a 400."""
    definitions = [schema, *schema.get("$defs", {}).values()]
    return all(
        definition.get("additionalProperties") is False
        and set(definition.get("required", [])) == set(definition["properties"])
        and not any(UNSUPPORTED_KEYWORDS & set(item) for item in definition["properties"].values())
        for definition in definitions
        if definition.get("type") == "object"
    )


def list_composer_names() -> list[str]:
    return [module_info.name for module_info in pkgutil.iter_modules(composers.__path__)]


class LlmStandIn(StandIn):
    """`POST /control/llm/failures` with `{text, count}` refuses requests that contain `text`."""

    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.requests: list[dict[str, Any]] = []
        self.failure_counts: dict[str, int] = {}
        self.latency_seconds = float(os.environ.get("STANDIN_LLM_LATENCY_SECONDS", "0"))

    def get_routes(self) -> list[BaseRoute]:
        return [
            Route("/llm/v1/chat/completions", self.complete_chat, methods=["POST"]),
            Route("/inspect/llm", self.list_requests),
            Route("/control/llm/failures", self.add_failure, methods=["POST"]),
        ]

    async def list_requests(self, _request: Request) -> Response:
        return JSONResponse(self.requests)

    async def add_failure(self, request: Request) -> Response:
        failure = await request.json()
        self.failure_counts[failure["text"]] = failure["count"]
        return Response(status_code=204)

    def take_failure(self, user_message: str) -> bool:
        for text, count in self.failure_counts.items():
            if count > 0 and text in user_message:
                self.failure_counts[text] -= 1
                return True
        return False

    def compose_message(self, schema_name: str, user_message: str) -> dict[str, str | None]:
        if self.take_failure(user_message):
            return {"role": "assistant", "content": None, "refusal": "I can't help with that."}
        composer = importlib.import_module(f"{composers.__name__}.{schema_name}")
        content = json.dumps(composer.compose_reply(json.loads(user_message)), ensure_ascii=False)
        return {"role": "assistant", "content": content, "refusal": None}

    async def complete_chat(self, request: Request) -> Response:
        if not request.headers.get("Authorization", "").startswith("Bearer "):
            return build_error(401, "invalid_api_key", "The Authorization header is missing.")
        body = await request.json()
        self.requests.append(body)
        system_message, user_message = (message["content"] for message in body["messages"])
        [schema_name] = SCHEMA_NAME_PATTERN.findall(system_message)
        if schema_name not in list_composer_names():
            return build_error(400, "invalid_value", f"No composer for schema={schema_name}.")
        json_schema = body["response_format"].get("json_schema")
        if json_schema and not is_strict_schema(json_schema["schema"]):
            return build_error(400, "invalid_json_schema", f"schema={schema_name} is not strict.")

        await asyncio.sleep(self.latency_seconds)
        message = self.compose_message(schema_name, user_message)
        return JSONResponse(
            {
                "id": f"chatcmpl-{len(self.requests)}",
                "object": "chat.completion",
                "created": int(time.time()),
                "model": body["model"],
                "choices": [{"index": 0, "message": message, "finish_reason": "stop"}],
            }
        )
