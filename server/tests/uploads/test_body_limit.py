import httpx
import pytest
from django.core.handlers.asgi import ASGIHandler

from weekvoice.core.body_limit import limit_body_size

pytestmark = [pytest.mark.asyncio, pytest.mark.django_db]


async def post_body(content):
    transport = httpx.ASGITransport(limit_body_size(ASGIHandler(), max_byte_count=100))
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        return await client.post("/api/v1/media", content=content)


async def test_body_at_limit_reaches_view():
    assert (await post_body(bytes(100))).json()["code"] == "not_authenticated"


async def test_declared_length_over_limit_is_refused():
    assert (await post_body(bytes(101))).json()["code"] == "request_too_large"


async def test_chunked_body_over_limit_is_refused():
    async def generate_chunks():
        for _ in range(3):
            yield bytes(40)

    assert (await post_body(generate_chunks())).status_code == 413
