import pytest
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile

from tests.workspaces.factories import build_logo_file


def upload_logo(client, file):
    return client.post("/api/v1/workspace/logo", {"file": file}, format="multipart")


def test_logo_is_served_without_signing_in(client, anonymous_client):
    url = upload_logo(client, build_logo_file()).json()["whiteLabelLogoUrl"]

    assert anonymous_client.get(url).headers["Content-Type"] == "image/png"


def test_file_that_is_no_image_keeps_the_logo(client):
    expected_url = upload_logo(client, build_logo_file()).json()["whiteLabelLogoUrl"]

    response = upload_logo(client, SimpleUploadedFile("logo.png", b"<svg></svg>"))

    assert 400 <= response.status_code < 500
    assert client.get("/api/v1/workspace").json()["whiteLabelLogoUrl"] == expected_url


def test_removing_the_logo_deletes_its_file(client, django_capture_on_commit_callbacks):
    upload_logo(client, build_logo_file())

    with django_capture_on_commit_callbacks(execute=True):
        client.delete("/api/v1/workspace/logo")

    assert default_storage.listdir("logos") == ([], [])


@pytest.mark.parametrize("color", ["red", "#12345", "#123456;}"])
def test_color_must_be_hexadecimal(client, color):
    assert client.patch("/api/v1/workspace", {"whiteLabelColor": color}).status_code == 400
