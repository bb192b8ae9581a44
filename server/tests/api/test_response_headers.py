def test_inbox_forbids_storage_in_an_http_cache(client):
    response = client.get("/api/v1/inbox")

    assert (response.status_code, response["Cache-Control"]) == (200, "private, no-store")
