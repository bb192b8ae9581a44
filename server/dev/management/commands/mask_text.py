import json
import sys
from functools import lru_cache
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from pydantic import BaseModel

from weekvoice.core.models import Language
from weekvoice.masking.masker import Masker
from weekvoice.masking.session import MaskingSession


class MaskingRequest(BaseModel):
    text: str
    language: Language
    known_names: tuple[str, ...] = ()


@lru_cache(maxsize=4)
def build_masker(known_names: tuple[str, ...]) -> Masker:
    return Masker(known_names=known_names)


def mask_line(line: bytes) -> str:
    request = MaskingRequest.model_validate_json(line)
    masker = build_masker(request.known_names)
    return MaskingSession(masker, request.language).mask_text(request.text)


class Command(BaseCommand):
    help = 'Reads JSON Lines {"text", "language", "known_names"} and writes {"text"}, masked.'
    requires_system_checks = ()

    def handle(self, *args: Any, **options: Any) -> None:
        for line_number, line in enumerate(sys.stdin.buffer, 1):
            if not line.strip():
                continue
            try:
                self.stdout.write(json.dumps({"text": mask_line(line)}))
            except ValueError as error:
                raise CommandError(f"line_number={line_number}: {error}") from None
            self.stdout.flush()
