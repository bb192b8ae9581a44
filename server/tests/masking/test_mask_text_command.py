import io
import json

import pytest
from django.core.management import CommandError, call_command


def run_command(monkeypatch, request):
    monkeypatch.setattr("sys.stdin", io.TextIOWrapper(io.BytesIO(json.dumps(request).encode())))
    output = io.StringIO()
    call_command("mask_text", stdout=output)
    return json.loads(output.getvalue())


def test_masks_line_with_its_known_names(monkeypatch):
    request = {"text": "the open door job", "language": "en", "known_names": ["Open Door"]}

    assert run_command(monkeypatch, request) == {"text": "the [CLIENT] job"}


def test_reports_line_with_unknown_language(monkeypatch):
    with pytest.raises(CommandError, match="line_number=1"):
        run_command(monkeypatch, {"text": "Bonjour", "language": "fr"})
