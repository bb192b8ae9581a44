"""Messages in an explicit language: the recipient's or the brand's, rarely the request's.

Each package keeps `messages/<language>.toml`. The key `accounts.code_subject` names the entry
`code_subject` of `weekvoice/accounts/messages/`. An entry is a `str.format` template, or a table
of CLDR plural categories (`one`, `other`) that the value `count` selects from.
"""

import tomllib
from functools import cache
from importlib.resources import files
from typing import Any

from babel import Locale


@cache
def load_catalog(package: str, language: str) -> dict[str, Any]:
    path = files(f"weekvoice.{package}") / "messages" / f"{language}.toml"
    return tomllib.loads(path.read_text(encoding="utf-8"))


def translate_message(language: str, key: str, /, **values: Any) -> str:
    package, name = key.split(".", 1)
    entry = load_catalog(package, language)[name]
    if isinstance(entry, dict):
        entry = entry[Locale(language).plural_form(values["count"])]
    return str(entry.format(**values))
