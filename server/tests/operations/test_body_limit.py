import httpx
import pytest
from django.core.handlers.asgi import ASGIHandler

from weekvoice.core.body_limit import limit_body_size

pytestmark = [pytest.mark.asyncio, pytest.mark.django_db]

JSON_LIMIT = 100
UPLOAD_LIMIT = 1000
LIMITS_BY_PATH = {
    "/api/v1/media": UPLOAD_LIMIT,
    "/api/v1/workspace/logo": UPLOAD_LIMIT,
    "/api/v1/brands/00000000-0000-0000-0000-000000000000/voice/linkedin-export": UPLOAD_LIMIT,
    "/api/v1/media/text-cards": JSON_LIMIT,
    "/api/v1/ideas": JSON_LIMIT,
    "/legal/terms": JSON_LIMIT,
    "/unknown": JSON_LIMIT,
}


@pytest.fixture(autouse=True)
def _lower_limits(settings):
    settings.DATA_UPLOAD_MAX_MEMORY_SIZE = JSON_LIMIT
    settings.MAX_REQUEST_BYTE_COUNT = UPLOAD_LIMIT


async def post_body(path, content, headers=None):
    transport = httpx.ASGITransport(limit_body_size(ASGIHandler()))
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        return await client.post(path, content=content, headers=headers)


async def generate_chunks(sent_chunks):
    for _ in range(100):
        sent_chunks.append(bytes(40))
        yield sent_chunks[-1]


@pytest.mark.parametrize(("path", "limit"), LIMITS_BY_PATH.items())
async def test_body_at_limit_reaches_django(path, limit):
    assert (await post_body(path, bytes(limit))).status_code in (401, 403, 404)


@pytest.mark.parametrize(("path", "limit"), LIMITS_BY_PATH.items())
async def test_body_over_limit_is_refused(path, limit):
    assert (await post_body(path, bytes(limit + 1))).json()["code"] == "request_too_large"


async def test_declared_length_is_refused_before_any_chunk_is_read():
    chunks = []

    response = await post_body("/api/v1/ideas", generate_chunks(chunks), {"Content-Length": "4000"})

    assert (response.status_code, chunks) == (413, [])


async def test_chunked_body_is_refused_at_the_first_chunk_over_limit():
    chunks = []

    response = await post_body("/api/v1/ideas", generate_chunks(chunks))

    assert (response.status_code, len(chunks)) == (413, 3)
