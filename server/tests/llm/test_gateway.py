import ast
from pathlib import Path

import pytest
from django.conf import settings as django_settings

import weekvoice
from dev.standins.services.llm import LlmStandIn
from tests.llm.support import COMPLETIONS_PATH, build_draft_json, build_reply
from weekvoice.core.errors import RateLimitedError
from weekvoice.drafting.context import build_draft_context
from weekvoice.drafting.drafts import DRAFT_PROMPT, describe_task
from weekvoice.drafting.material import Material
from weekvoice.llm.errors import LlmError
from weekvoice.llm.gateway import CityName, request_completion
from weekvoice.posts.models import MaterialKind

PACKAGE_DIRECTORY = Path(weekvoice.__file__).parent
ADDRESS = "anna@example.com"


@pytest.fixture
def request_draft(channel, standins, settings):
    """Sends a draft request whose data also holds the given fields."""
    settings.LLM_RETRY_DELAY_SECONDS = 0
    local_date = channel.created_at.date()
    context = build_draft_context(channel, local_date, "")
    task = describe_task(channel, local_date, Material(kind=MaterialKind.TOPIC, text="Pricing"))
    return lambda **fields: request_completion(
        prompt=DRAFT_PROMPT,
        brand=channel.brand,
        data=context.data | task | fields,
        options=context.options,
    )


@pytest.fixture
def requests(standins):
    return standins.get(LlmStandIn).requests


def list_imported_names(path):
    for node in ast.walk(ast.parse(path.read_text())):
        if isinstance(node, ast.Import):
            yield from (alias.name for alias in node.names)
        elif isinstance(node, ast.ImportFrom):
            yield from (f"{node.module}.{alias.name}" for alias in node.names)


def list_modules(predicate):
    paths = filter(predicate, PACKAGE_DIRECTORY.rglob("*.py"))
    return sorted(path.relative_to(PACKAGE_DIRECTORY).as_posix() for path in paths)


def test_only_the_gateway_imports_the_adapter():
    def imports_adapter(path):
        return any("integrations.llm" in name for name in list_imported_names(path))

    assert list_modules(imports_adapter) == ["integrations/llm/client.py", "llm/gateway.py"]


def test_only_the_adapter_knows_the_completions_endpoint():
    modules = list_modules(lambda path: COMPLETIONS_PATH in path.read_text())

    assert modules == ["integrations/llm/client.py"]


@pytest.mark.parametrize("value", [ADDRESS, [ADDRESS], ({"edits": [{"after": ADDRESS}]},)])
def test_text_is_masked_at_any_depth(request_draft, requests, value):
    request_draft(extra=value)

    assert "[EMAIL]" in requests[0]["messages"][1]["content"]
    assert ADDRESS not in str(requests)


@pytest.mark.parametrize("value", [{ADDRESS: 1}, {ADDRESS}, ADDRESS.encode(), Path(ADDRESS)])
def test_value_that_cannot_be_masked_is_refused(request_draft, value):
    with pytest.raises(TypeError):
        request_draft(extra=value)


def test_text_cannot_enter_the_instructions():
    with pytest.raises(TypeError):
        DRAFT_PROMPT.render_instructions({"language": ADDRESS})


def test_city_is_sent_unmasked(request_draft):
    assert "Charlotte" in request_draft(city=CityName("Charlotte")).sent_text


def test_completion_holds_the_exact_messages(request_draft, requests):
    completion = request_draft()

    sent_messages = [message["content"] for message in requests[0]["messages"]]
    assert [completion.instructions, completion.sent_text] == sent_messages


def test_completion_reports_what_was_hidden(request_draft):
    completion = request_draft(extra=ADDRESS)

    assert completion.hidden_counts == {"email": 1}


def test_requests_of_a_workspace_are_rate_limited(request_draft, settings):
    settings.LLM_WORKSPACE_RATE = "1/hour"
    request_draft()

    with pytest.raises(RateLimitedError):
        request_draft()


def test_request_body_follows_the_server_settings(request_draft, requests, settings):
    settings.LLM_TOKEN_LIMIT_FIELD = "max_tokens"
    settings.LLM_SUPPORTS_JSON_SCHEMA = False
    settings.LLM_EXTRA_FIELDS = {"store": False}

    request_draft()

    assert requests[0].keys() == {"model", "messages", "response_format", "max_tokens", "store"}
    assert requests[0]["response_format"] == {"type": "json_object"}


@pytest.mark.parametrize("status", [408, 409, 429, 503, 529])
def test_temporary_failure_is_retried(request_draft, add_fault, status):
    add_fault(COMPLETIONS_PATH, status, count=2)

    assert request_draft().output.topic == "Pricing"


def test_long_retry_delay_is_not_awaited(request_draft, add_fault):
    add_fault(COMPLETIONS_PATH, 429, headers={"Retry-After": "600"})

    with pytest.raises(LlmError):
        request_draft()


def test_truncated_reply_is_retried_with_a_higher_limit(request_draft, requests, add_fault):
    add_fault(COMPLETIONS_PATH, 200, build_reply('{"topic": "Fo', "length"))

    request_draft()

    assert requests[0]["max_completion_tokens"] == 2 * django_settings.LLM_MAX_OUTPUT_TOKENS


@pytest.mark.parametrize(
    ("status", "body", "count", "expected_code"),
    [
        (503, {}, 3, "llm_unavailable"),
        (200, build_reply("Here is your post!"), 3, "llm_invalid_output"),
        (200, build_reply('{"topic": "Focus"}'), 3, "llm_invalid_output"),
        (200, {"choices": []}, 3, "llm_invalid_output"),
        (200, build_reply(None, refusal="I can't help."), 1, "llm_refused"),
        (200, build_reply(None, "content_filter"), 1, "llm_refused"),
        (400, {"error": {"code": "content_filter"}}, 1, "llm_refused"),
        (401, {}, 1, "llm_misconfigured"),
        (422, {"detail": [{"type": "extra_forbidden"}]}, 1, "llm_misconfigured"),
        (429, {"error": {"type": "insufficient_quota"}}, 1, "llm_misconfigured"),
    ],
)
def test_failure_has_an_error_code(request_draft, add_fault, status, body, count, expected_code):
    add_fault(COMPLETIONS_PATH, status, body, count=count)

    with pytest.raises(LlmError) as raised:
        request_draft()

    assert raised.value.code == expected_code


@pytest.mark.parametrize(
    "content",
    [
        f"```json\n{build_draft_json()}\n```",
        f"<think>Maybe {{this}}.</think>\n{build_draft_json()}",
        [{"type": "thinking", "thinking": []}, {"type": "text", "text": build_draft_json()}],
    ],
)
def test_wrapped_json_is_read(request_draft, add_fault, content):
    add_fault(COMPLETIONS_PATH, 200, build_reply(content))

    assert request_draft().output.topic == "Focus"
