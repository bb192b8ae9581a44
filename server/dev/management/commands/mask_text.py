import json
import sys
from functools import lru_cache
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from weekvoice.core.models import Language
from weekvoice.masking.lexicon.loading import load_lexicons
from weekvoice.masking.masker import Masker
from weekvoice.masking.session import MaskingSession


@lru_cache(maxsize=4)
def build_masker(known_names: tuple[str, ...]) -> Masker:
    return Masker(known_names=known_names)


def mask_line(line: bytes) -> str:
    request: dict[str, Any] = json.loads(line)
    match request:
        case {"text": str(text), "language": str(language)}:
            masker = build_masker(tuple(request.get("known_names") or ()))
            return MaskingSession(masker, Language(language)).mask_text(text)
    raise ValueError("expected an object with the strings text and language")


class Command(BaseCommand):
    help = 'Reads JSON Lines {"text", "language", "known_names"} and writes {"text"}, masked.'
    requires_system_checks = ()

    def handle(self, *args: Any, **options: Any) -> None:
        load_lexicons()
        for line_number, line in enumerate(sys.stdin.buffer, 1):
            if not line.strip():
                continue
            try:
                self.stdout.write(json.dumps({"text": mask_line(line)}))
            except ValueError as error:
                raise CommandError(f"line_number={line_number}: {error}") from None
            self.stdout.flush()
