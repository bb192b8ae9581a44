import sys
from functools import lru_cache
from typing import Any

import orjson
from django.core.management.base import BaseCommand, CommandError

from weekvoice.masking.lexicon.vocabulary import LANGUAGES
from weekvoice.masking.masker import Masker
from weekvoice.masking.session import MaskingSession


@lru_cache(maxsize=4)
def build_masker(known_names: tuple[str, ...]) -> Masker:
    return Masker(known_names=known_names)


def mask_line(line: bytes) -> str:
    match orjson.loads(line):
        case {"text": str(text), "language": str(language), **fields} if language in LANGUAGES:
            masker = build_masker(tuple(map(str, fields.get("known_names") or ())))
            return MaskingSession(masker, language).mask_text(text)
    raise ValueError(f"expected an object with a string text and a language in {LANGUAGES}")


class Command(BaseCommand):
    help = 'Reads JSON Lines {"text", "language", "known_names"} and writes {"text"}, masked.'
    requires_system_checks = ()

    def handle(self, *args: Any, **options: Any) -> None:
        for line_number, line in enumerate(sys.stdin.buffer, 1):
            if not line.strip():
                continue
            try:
                self.stdout.write(orjson.dumps({"text": mask_line(line)}).decode())
            except ValueError as error:
                raise CommandError(f"line_number={line_number}: {error}") from None
            self.stdout.flush()
