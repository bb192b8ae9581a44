import httpx
import pytest
from django.core.handlers.asgi import ASGIHandler

from weekvoice.core.media_type_headers import validate_media_type_headers

pytestmark = [pytest.mark.asyncio, pytest.mark.django_db]


async def fetch_error_code(headers):
    transport = httpx.ASGITransport(validate_media_type_headers(ASGIHandler()))
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        return (await client.get("/api/v1/me", headers=headers)).json()["code"]


@pytest.mark.parametrize("name", ["Content-Type", "Accept"])
@pytest.mark.parametrize("parameters", ["charset*=x''%ff", "x*0=a; x*=b"])
async def test_extended_parameter_is_refused(name, parameters):
    assert await fetch_error_code({name: f"application/json; {parameters}"}) == "invalid_input"


@pytest.mark.parametrize(
    "headers",
    [
        {"Accept": "text/html;q=0.9,*/*;q=0.8"},
        {"Content-Type": "multipart/form-data; boundary=*****"},
    ],
)
async def test_asterisk_outside_a_parameter_name_reaches_django(headers):
    assert await fetch_error_code(headers) == "not_authenticated"
