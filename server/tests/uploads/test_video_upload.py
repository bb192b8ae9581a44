from io import BytesIO

import av
import pytest

from tests.uploads.support import (
    RED,
    VIDEO_LOCATION,
    encode_video,
    open_stored_image,
    read_stored_file,
    upload_file,
)


def open_stored_video(body):
    return av.open(BytesIO(read_stored_file(body)))


@pytest.mark.parametrize(("container_format", "codec"), [("mp4", "libx264"), ("mov", "libx265")])
def test_upload_reads_video_size_and_duration(client, container_format, codec):
    content = encode_video(container_format=container_format, codec=codec)

    body = upload_file(client, content).json()

    assert (body["kind"], body["width"], body["height"]) == ("video", 128, 64)
    assert body["durationSeconds"] == pytest.approx(4, abs=0.1)


def test_upload_removes_video_location(client):
    content = encode_video()
    assert VIDEO_LOCATION.encode() in content

    body = upload_file(client, content).json()

    assert VIDEO_LOCATION.encode() not in read_stored_file(body)
    assert "location" not in open_stored_video(body).metadata


def test_upload_keeps_sound_and_every_frame(client):
    video = open_stored_video(upload_file(client, encode_video()).json())

    assert len(video.streams.audio) == 1
    assert len(list(video.decode(video=0))) == 8


def test_upload_keeps_portrait_video_upright(client):
    body = upload_file(client, encode_video(rotation=-90)).json()

    assert (body["width"], body["height"]) == (64, 128)
    assert open_stored_image(body, "thumbnail").getpixel((50, 10)) == pytest.approx(RED, abs=20)
    assert next(open_stored_video(body).decode(video=0)).rotation == -90


def test_upload_puts_video_index_before_samples(client):
    content = read_stored_file(upload_file(client, encode_video()).json())

    assert content.index(b"moov") < content.index(b"mdat")


def test_upload_refuses_truncated_video(client):
    assert upload_file(client, encode_video()[:500]).json()["code"] == "unreadable_video"


def test_upload_refuses_video_over_size_limit(client, settings):
    settings.MAX_VIDEO_MEGABYTES = 1

    response = upload_file(client, encode_video() + bytes(1_000_000))

    assert (response.status_code, response.json()["details"]) == (413, {"maxMegabytes": 1})
