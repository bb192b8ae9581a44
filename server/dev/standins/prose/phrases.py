import tomllib
from functools import cache
from importlib.resources import files
from typing import Any


@cache
def load_phrases(language: str) -> dict[str, Any]:
    """No phrase addresses the reader, so each suits both forms of address."""
    return tomllib.loads((files(__package__) / f"{language}.toml").read_text(encoding="utf-8"))
