from datetime import timedelta

import pytest
from django.core.files.base import ContentFile

from tests.factories import MediaFactory
from tests.uploads.support import read_stored_file, read_stream, upload_image
from weekvoice.uploads.links import build_media_url

CONTENT = bytes(range(250)) * 4000


@pytest.fixture
def video(db):
    file = ContentFile(CONTENT, "video.mp4")
    return MediaFactory(kind="video", content_type="video/mp4", file=file)


def test_url_signed_ten_days_after_upload_needs_no_bearer_header(client, anonymous_client, clock):
    body = upload_image(client)
    clock.shift(timedelta(days=10))

    response = anonymous_client.get(build_media_url(body["id"]), headers={"Accept": "image/*"})

    assert (response.status_code, response["Content-Type"]) == (200, "image/jpeg")
    assert read_stream(response) == read_stored_file(body)


def test_thumbnail_url_serves_thumbnail(client, anonymous_client):
    body = upload_image(client, 1000, 1000)

    response = anonymous_client.get(body["thumbnailUrl"])

    assert read_stream(response) == read_stored_file(body, "thumbnail")


def test_head_request_reports_length(anonymous_client, video):
    assert anonymous_client.head(build_media_url(video.id))["Content-Length"] == "1000000"


def test_url_is_stable_within_a_day(video, clock):
    url = build_media_url(video.id)
    clock.shift(timedelta(hours=13))

    assert build_media_url(video.id) == url


@pytest.mark.parametrize(("hour_count", "expected_status"), [(24, 200), (48, 404)])
def test_url_expires_after_one_to_two_days(
    anonymous_client, video, clock, hour_count, expected_status
):
    url = build_media_url(video.id)
    clock.shift(timedelta(hours=hour_count))

    assert anonymous_client.get(url).status_code == expected_status


def test_signature_is_not_valid_for_other_media(anonymous_client, video):
    url = build_media_url(video.id).replace(str(video.id), str(MediaFactory().id))

    assert anonymous_client.get(url).status_code == 404


def test_signature_is_not_valid_for_uncropped_original(anonymous_client, video):
    url = build_media_url(video.id).replace("/file/", "/original/")

    assert anonymous_client.get(url).status_code == 404


@pytest.mark.parametrize(
    ("header", "first", "last"),
    [
        ("bytes=0-1", 0, 1),
        ("bytes=100-", 100, 999_999),
        ("bytes=-10", 999_990, 999_999),
        ("bytes=999998-2000000", 999_998, 999_999),
    ],
)
def test_range_request_returns_uncompressed_part(anonymous_client, video, header, first, last):
    headers = {"Range": header, "Accept-Encoding": "gzip"}

    response = anonymous_client.get(build_media_url(video.id), headers=headers)

    assert response.status_code == 206
    assert response["Content-Range"] == f"bytes {first}-{last}/1000000"
    assert read_stream(response) == CONTENT[first : last + 1]


@pytest.mark.parametrize(
    ("header", "expected_status"),
    [("bytes=1000000-", 416), ("bytes=0-1,5-6", 200), ("bytes=-", 200)],
)
def test_unusable_range_is_refused_or_ignored(anonymous_client, video, header, expected_status):
    response = anonymous_client.get(build_media_url(video.id), headers={"Range": header})

    assert response.status_code == expected_status


def test_url_signed_with_a_fallback_key_stays_valid(video, anonymous_client, settings):
    url = build_media_url(video.id)
    settings.SECRET_KEY_FALLBACKS = [settings.SECRET_KEY]
    settings.SECRET_KEY = "the-next-secret-key"

    assert anonymous_client.head(url).status_code == 200
