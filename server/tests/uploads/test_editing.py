import pytest

from tests.factories import MediaFactory
from tests.uploads.support import BLUE, RED, WHITE, open_stored_image, upload_image
from weekvoice.brands.limits import INSTAGRAM_LIMITS
from weekvoice.uploads.blockers import list_media_blockers
from weekvoice.uploads.models import Media


def frame_image(client, body, **framing):
    return client.post(f"/api/v1/media/{body['id']}/framing", framing).json()


def describe_image(client, body, alt_text):
    return client.post(f"/api/v1/media/{body['id']}/alt-text", {"altText": alt_text}).json()


@pytest.mark.parametrize("mode", ["crop", "pad"])
@pytest.mark.parametrize(
    ("ratio", "expected_size"),
    [("portrait", (1080, 1350)), ("square", (1080, 1080)), ("landscape", (1080, 566))],
)
def test_framing_produces_size_that_instagram_accepts(client, ratio, mode, expected_size):
    body = frame_image(client, upload_image(client, 108, 192), ratio=ratio, mode=mode)

    assert open_stored_image(body).size == expected_size
    assert list_media_blockers(INSTAGRAM_LIMITS, [Media.objects.get(id=body["id"])]) == []


def test_padding_adds_white_without_stretching(client):
    body = frame_image(client, upload_image(client, 300, 100), ratio="square", mode="pad")

    image = open_stored_image(body)
    assert image.getpixel((10, 340)) == WHITE
    assert image.getpixel((10, 380)) == pytest.approx(RED, abs=3)


@pytest.mark.parametrize(("position", "expected_color"), [(0, RED), (1, BLUE)])
def test_crop_keeps_part_at_position(client, position, expected_color):
    original = upload_image(client, 300, 100)

    body = frame_image(client, original, ratio="square", mode="crop", position=position)

    assert open_stored_image(body).getpixel((540, 540)) == pytest.approx(expected_color, abs=3)


def test_second_crop_starts_from_original(client):
    original = upload_image(client, 300, 100)
    left_part = frame_image(client, original, ratio="square", mode="crop", position=0)

    right_part = frame_image(client, left_part, ratio="square", mode="crop", position=1)

    assert open_stored_image(right_part).getpixel((540, 540)) == pytest.approx(BLUE, abs=3)


def test_framing_options_describe_original_of_cropped_image(client):
    cropped = frame_image(client, upload_image(client, 300, 100), ratio="square", mode="crop")

    options = client.get(f"/api/v1/media/{cropped['id']}/framing").json()

    assert (options["originalWidth"], options["originalHeight"]) == (300, 100)
    assert [preset["name"] for preset in options["presets"]] == ["4:5", "1:1", "1.91:1"]


def test_framing_keeps_alt_text(client):
    described = describe_image(client, upload_image(client), "A flip chart")

    assert frame_image(client, described, ratio="square", mode="pad")["altText"] == "A flip chart"


def test_framing_refuses_video(client, workspace):
    video = MediaFactory(workspace=workspace, kind="video")

    body = frame_image(client, {"id": video.id}, ratio="square", mode="pad")

    assert body["code"] == "not_an_image"


def test_alt_text_leaves_original_row_unchanged(client):
    original = upload_image(client)

    described = describe_image(client, original, "A flip chart")

    assert described["altText"] == "A flip chart"
    assert Media.objects.get(id=original["id"]).alt_text == ""
