import importlib
from argparse import ArgumentParser
from datetime import date
from pathlib import Path
from typing import Any

import orjson
from django.core.management.base import BaseCommand, CommandError

from weekvoice.core.errors import ApplicationError
from weekvoice.integrations.errors import ProviderError


class Command(BaseCommand):
    help = "Prints what the production reader extracts from a file, one JSON object per line."
    requires_system_checks = ()

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("kind", choices=["calendar", "feed", "article", "posts"])
        parser.add_argument("file", type=Path)
        parser.add_argument("--start-date", type=date.fromisoformat)
        parser.add_argument("--end-date", type=date.fromisoformat)

    def handle(self, *args: Any, **options: Any) -> None:
        inspector = importlib.import_module(f"dev.inspectors.{options['kind']}")
        try:
            for record in inspector.inspect_content(options["file"].read_bytes(), options):
                self.stdout.write(orjson.dumps(record).decode())
        except (ApplicationError, ProviderError, OSError) as error:
            raise CommandError(str(error)) from None
