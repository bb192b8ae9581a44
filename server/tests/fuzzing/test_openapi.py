"""Schemathesis over openapi.yaml, in-process and as the demo owner.

For a long run: `FUZZ_EXAMPLE_COUNT=300 pytest tests/fuzzing -n auto`.
"""

import os
import socket
from urllib.parse import urlsplit

import hypothesis
import pytest
import schemathesis
from django.core.cache import cache
from django.core.handlers.wsgi import WSGIHandler
from django.db import connection, transaction
from hypothesis import strategies
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from config.env import SERVER_DIRECTORY
from tests.fuzzing.real_values import RealValues
from weekvoice.accounts.sessions import start_session

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 4))
SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.yaml")
# The role matrix covers missing tokens.
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def has_input(operation):
    return "parameters" in operation.definition.raw or "requestBody" in operation.definition.raw


@pytest.fixture(autouse=True)
def _replace_resolver(monkeypatch, settings, standins, db):
    """Resolves only the stand-in server, so no generated host is looked up or contacted."""
    standin_url = urlsplit(settings.STANDIN_URL)
    standin_address = (standin_url.hostname, standin_url.port)

    def resolve_address(host, port, *_args, **_options):
        if (host, port) != standin_address:
            raise socket.gaierror(socket.EAI_NONAME, "the fake resolver knows only the stand-in")
        return [(socket.AF_INET, socket.SOCK_STREAM, socket.IPPROTO_TCP, "", standin_address)]

    monkeypatch.setattr(socket, "getaddrinfo", resolve_address)


@pytest.fixture
def application(monkeypatch, settings):
    """Raises the exception behind a 500, and keeps the test's transaction open after a request."""
    settings.DEBUG_PROPAGATE_EXCEPTIONS = True
    monkeypatch.setattr(connection, "close_if_unusable_or_obsolete", lambda: None)
    return WSGIHandler()


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_operation_answers_as_documented(operation, application, demo_workspace):
    headers = {
        "Authorization": f"Bearer {start_session(demo_workspace.owner).access}",
        # The in-process transport neither decompresses nor has a client address.
        "Accept-Encoding": "identity",
        "X-Forwarded-For": "127.0.0.1",
    }
    real_values = RealValues(operation, demo_workspace)
    cases = strategies.one_of(operation.as_strategy(mode) for mode in schemathesis.GenerationMode)

    @hypothesis.given(case=cases, random=strategies.randoms(use_true_random=True))
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT if has_input(operation) else 1,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    def check_case(case, random):
        case.path_parameters = real_values.replace_values(case.path_parameters, random)
        case.query = real_values.replace_values(case.query, random)
        case.body = real_values.replace_values(case.body, random)
        hypothesis.note(f"path={case.path_parameters} query={case.query} body={case.body!r}")
        cache.clear()
        with transaction.atomic():
            response = case.call("http://localhost/api/v1", app=application, headers=headers)
            connection.check_constraints()
            transaction.set_rollback(True)
        assert b'"service_unavailable"' not in response.content
        case.validate_response(response, [content_type_conformance, response_schema_conformance])

    check_case()
