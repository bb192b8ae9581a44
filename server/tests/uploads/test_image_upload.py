import random
import uuid
from io import BytesIO

import pillow_heif
import pytest
from django.core.files.base import ContentFile
from PIL import ExifTags, Image, ImageCms, ImageOps

from tests.factories import MediaFactory
from tests.support import create_client, run_concurrently
from tests.uploads.support import (
    BLUE,
    RED,
    WHITE,
    build_split_image,
    encode_image,
    open_stored_image,
    read_stored_file,
    upload_file,
    upload_image,
)
from weekvoice.uploads.images import load_image, normalize_logo
from weekvoice.uploads.models import Media

SMALL_JPEG = encode_image(build_split_image(64, 64))


def encode_sideways_photo():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitude: (48.0, 8.0, 14.0),
        ExifTags.GPS.GPSMapDatum: "location in EXIF",
    }
    image = build_split_image(1350, 1080)
    return encode_image(image, exif=exif, xmp=b"location in XMP", comment="location in comment")


def test_upload_applies_exif_orientation(client):
    body = upload_file(client, encode_sideways_photo()).json()

    assert (body["width"], body["height"]) == (1080, 1350)
    assert open_stored_image(body).getpixel((1000, 10)) == pytest.approx(RED, abs=3)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_load_image_orients_pixels_as_pillow_does(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_image(Image.frombytes("RGBA", (3, 2), bytes(range(24))), "PNG", exif=exif)

    expected = ImageOps.exif_transpose(Image.open(BytesIO(content)))

    assert load_image(ContentFile(content)).tobytes() == expected.tobytes()


def test_upload_rotates_photo_with_malformed_exif_tag(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "not a number"
    # Renames the Make tag to XResolution, which has to be a rational.
    malformed_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")

    body = upload_file(
        client, encode_image(build_split_image(64, 32), exif=malformed_exif, dpi=(72, 72))
    ).json()

    assert (body["width"], body["height"]) == (32, 64)


def test_upload_removes_location_metadata(client):
    body = upload_file(client, encode_sideways_photo()).json()

    assert not open_stored_image(body).getexif()
    assert b"location in" not in read_stored_file(body) + read_stored_file(body, "thumbnail")


def test_upload_converts_heic_to_jpeg(client):
    buffer = BytesIO()
    heic = pillow_heif.from_pillow(build_split_image(1200, 1200))
    heic.save(buffer, enc_params={"preset": "ultrafast"})

    image = open_stored_image(upload_file(client, buffer.getvalue(), name="IMG_1.HEIC").json())

    assert (image.format, image.size) == ("JPEG", (1200, 1200))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("PNG", "P"), ("GIF", "P"), ("WEBP", "RGB"), ("AVIF", "RGB"), ("JPEG", "CMYK")],
)
def test_upload_reads_format_from_content(client, image_format, mode):
    content = encode_image(build_split_image(64, 64).convert(mode), image_format)

    image = open_stored_image(upload_file(client, content, name="clip.mp4").json())

    assert image.format == "JPEG"
    assert image.getpixel((5, 5)) == pytest.approx(RED, abs=6)


def test_upload_puts_transparent_png_on_white(client):
    content = encode_image(Image.new("RGBA", (64, 64), (0, 0, 0, 0)), "PNG")

    assert open_stored_image(upload_file(client, content).json()).getpixel((5, 5)) == WHITE


def test_upload_scales_16_bit_gray_values(client):
    content = encode_image(Image.new("I;16", (64, 64), 0x8000), "PNG")

    image = open_stored_image(upload_file(client, content).json())

    assert image.getpixel((5, 5)) == (128, 128, 128)


def test_upload_converts_colors_with_embedded_profile(client):
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    # Exchanging two tag names gives a profile whose red primary is blue.
    profile = srgb_profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ")
    profile = profile.replace(b"temp", b"bXYZ")
    content = encode_image(Image.new("RGB", (64, 64), RED), "PNG", icc_profile=profile)

    image = open_stored_image(upload_file(client, content).json())

    assert image.getpixel((5, 5)) == pytest.approx(BLUE, abs=6)


def test_upload_ignores_invalid_color_profile(client):
    content = encode_image(build_split_image(64, 64), icc_profile=b"not a profile")

    assert upload_file(client, content).status_code == 201


def test_upload_keeps_four_to_five_ratio_when_downsizing(client):
    body = upload_image(client, 2400, 3000)

    assert (body["width"], body["height"]) == (1728, 2160)
    assert open_stored_image(body, "thumbnail").size == (384, 480)


def test_upload_compresses_noise_below_four_megabytes(client):
    noise = Image.frombytes("RGB", (2160, 2160), random.Random(1).randbytes(2160 * 2160 * 3))

    body = upload_file(client, encode_image(noise, quality=95, subsampling="4:4:4")).json()

    assert len(read_stored_file(body)) <= 4_000_000


@pytest.mark.parametrize("side", [8000, 14_000])
def test_upload_refuses_decompression_bomb(client, side):
    response = upload_file(client, encode_image(Image.new("1", (side, side)), "PNG"))

    assert response.json()["code"] == "too_many_pixels"


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg xmlns='http://www.w3.org/2000/svg'/>", b"%PDF-1.7"],
    ids=["empty", "svg", "pdf"],
)
def test_upload_refuses_other_content(client, content):
    assert upload_file(client, content).json()["code"] == "unsupported_media"


def test_upload_refuses_truncated_image(client):
    content = encode_image(build_split_image(800, 800))

    assert upload_file(client, content[:2000]).json()["code"] == "unreadable_image"


def test_upload_refuses_image_over_size_limit(client):
    response = upload_file(client, SMALL_JPEG + bytes(30_000_000))

    assert (response.status_code, response.json()["details"]) == (413, {"maxMegabytes": 30})


def test_upload_refuses_file_past_workspace_quota(client, workspace):
    MediaFactory(workspace=workspace, byte_count=20_000_000_000)

    assert upload_file(client, SMALL_JPEG).json()["code"] == "media_storage_full"


def test_upload_replay_returns_first_media(client):
    media_id = str(uuid.uuid4())

    bodies = [upload_file(client, SMALL_JPEG, id=media_id).json() for _ in range(2)]

    assert [body["id"] for body in bodies] == [media_id, media_id]
    assert Media.objects.count() == 1


def test_concurrent_upload_replays_both_succeed(transactional_db, membership):
    media_id = str(uuid.uuid4())

    def send_upload():
        return upload_file(create_client(membership), SMALL_JPEG, id=media_id).status_code

    assert run_concurrently(send_upload, send_upload) == [201, 201]


def test_upload_refuses_id_of_another_workspace(client):
    foreign_media = MediaFactory()

    response = upload_file(client, SMALL_JPEG, id=str(foreign_media.id))

    assert response.json()["code"] == "media_id_conflict"
    assert Media.objects.get().file == foreign_media.file


def test_normalize_logo_keeps_transparency():
    content = encode_image(Image.new("RGBA", (1024, 256), (0, 0, 0, 0)), "PNG")

    logo = Image.open(normalize_logo(ContentFile(content)))

    assert (logo.size, logo.getpixel((5, 5))[3]) == ((512, 128), 0)
