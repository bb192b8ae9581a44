"""A prompt is a template of instructions. Users' text never enters it; that travels as data."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import Enum
from typing import Generic, TypeVar

import orjson
from django.template.loader import render_to_string
from pydantic import BaseModel, ConfigDict

PromptOption = Enum | int


class PromptOutput(BaseModel):
    """Base of every reply model, nested ones included.

    Strict structured output allows neither defaults nor length constraints; check those in code.
    """

    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)


OutputT = TypeVar("OutputT", bound=PromptOutput)


@dataclass(frozen=True, kw_only=True)
class Prompt(Generic[OutputT]):
    name: str
    template_name: str
    output_model: type[OutputT]

    def render_instructions(self, options: Mapping[str, PromptOption]) -> str:
        for name, value in options.items():
            if not isinstance(value, PromptOption):
                raise TypeError(f"option={name} must be an enum, int or bool; pass text as data")
        context = {
            "task": render_to_string(self.template_name, dict(options)).strip(),
            "schema_name": self.name,
            "schema": orjson.dumps(self.output_model.model_json_schema()).decode(),
        }
        return render_to_string("llm/instructions.txt", context).strip()
