import pytest


def send_body(client, body):
    return client.patch("/api/v1/me", body, content_type="application/json")


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(rb'{"name": "a\u0000b"}', id="NUL"),
        pytest.param(rb'{"name": "\ud83d"}', id="lone surrogate"),
        pytest.param(b'{"name": "\xff"}', id="invalid UTF-8"),
        pytest.param(b'{"a":' * 20 + b"1" + b"}" * 20, id="deep object"),
        pytest.param(b"[" * 100_000, id="deep array"),
        pytest.param(b"[]", id="not an object"),
    ],
)
def test_malformed_body_is_refused(client, body):
    response = send_body(client, body)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_input")


def test_oversized_body_is_refused(client):
    response = send_body(client, b" " * (4 * 1024 * 1024))

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_field_error_names_the_field_in_camel_case(client, brand):
    errors = client.patch(f"/api/v1/brands/{brand.id}", {"generationDay": 9}).json()["fields"]

    assert [(error["field"], error["code"]) for error in errors] == [("generationDay", "max_value")]
