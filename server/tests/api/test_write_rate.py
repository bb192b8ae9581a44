import pytest


@pytest.fixture(autouse=True)
def _exhaust_write_rate(client, settings):
    settings.WRITE_RATE = "1/hour"
    client.patch("/api/v1/me", {"name": "Anna"})


def test_write_past_the_rate_is_refused(client):
    assert client.post("/api/v1/ideas", {"text": "An idea"}).status_code == 429


def test_read_past_the_write_rate_is_allowed(client):
    assert client.get("/api/v1/ideas").status_code == 200
