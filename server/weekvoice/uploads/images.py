"""Decodes untrusted images into upright sRGB pixels and encodes them without metadata."""

from contextlib import suppress
from io import BytesIO

from django.core.files.base import ContentFile, File
from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError
from pillow_heif import register_heif_opener

from weekvoice.brands.limits import MEGABYTE
from weekvoice.uploads.errors import (
    MediaTooLargeError,
    TooManyPixelsError,
    UnreadableImageError,
    UnsupportedMediaError,
)

MAX_IMAGE_MEGABYTES = 30
MAX_MEGAPIXELS = 52
# Divisible by 5, so that a 4:5 image is still within Instagram's range after downsizing.
MAX_IMAGE_SIDE = 2160
THUMBNAIL_SIDE = 480
LOGO_SIDE = 512
# The lowest limit among the networks.
MAX_JPEG_BYTE_COUNT = 4 * MEGABYTE
JPEG_QUALITIES = (88, 70, 50, 30)
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF", "HEIF")
ORIENTATION_TRANSPOSES = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

register_heif_opener()


def check_file_size(file: "File[bytes]", max_megabytes: int) -> None:
    if file.size > max_megabytes * MEGABYTE:
        raise MediaTooLargeError(
            f"byte_count={file.size} exceeds max_megabytes={max_megabytes}",
            max_megabytes=max_megabytes,
        )


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Returns RGBA pixels. An invalid color profile is ignored, as browsers ignore it."""
    converted = image.convert("RGBA")
    if profile := image.info.get("icc_profile"):
        source = image if image.mode == "CMYK" else converted.convert("RGB")
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            transform = ImageCms.buildTransform(BytesIO(profile), srgb_profile, source.mode, "RGB")
            color_bands = transform.apply(source).split()
            converted = Image.merge("RGBA", [*color_bands, converted.getchannel("A")])
    converted.info = {}
    return converted


def decode_image(file: "File[bytes]", max_side: int) -> Image.Image:
    image: Image.Image = Image.open(file, formats=IMAGE_FORMATS)
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise Image.DecompressionBombError
    image.draft(None, (max_side, max_side))
    # `ImageOps.exif_transpose` also rewrites the other tags, and raises if one is malformed.
    transpose = ORIENTATION_TRANSPOSES.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    if image.mode == "I;16":
        # Pillow's own conversion clips 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    if image.mode in ("1", "P") or image.has_transparency_data:
        # Palette indexes and a transparent color key cannot be interpolated.
        image = image.convert("RGBA")
    image.thumbnail((max_side, max_side), Image.Resampling.LANCZOS)
    return convert_to_srgb(image if transpose is None else image.transpose(transpose))


def load_image(file: "File[bytes]", max_side: int = MAX_IMAGE_SIDE) -> Image.Image:
    """Returns the first frame of `file` as RGBA. The format is read from the content."""
    check_file_size(file, MAX_IMAGE_MEGABYTES)
    try:
        return decode_image(file, max_side)
    except Image.DecompressionBombError:
        raise TooManyPixelsError(
            f"image exceeds MAX_MEGAPIXELS={MAX_MEGAPIXELS}", max_megapixels=MAX_MEGAPIXELS
        ) from None
    except UnidentifiedImageError:
        raise UnsupportedMediaError(f"content is none of IMAGE_FORMATS={IMAGE_FORMATS}") from None
    except (OSError, ValueError, SyntaxError, EOFError, IndexError, RuntimeError) as error:
        raise UnreadableImageError(f"decoding failed with {type(error).__name__}") from None


def flatten_transparency(image: Image.Image) -> Image.Image:
    """Returns the RGBA `image` on white, as RGB."""
    return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")


def encode_jpeg(image: Image.Image) -> "ContentFile[bytes]":
    for quality in JPEG_QUALITIES:
        buffer = BytesIO()
        # Full chroma resolution keeps colored text in designs and screenshots sharp.
        image.save(buffer, "JPEG", quality=quality, subsampling="4:4:4")
        if buffer.tell() <= MAX_JPEG_BYTE_COUNT:
            break
    return ContentFile(buffer.getvalue(), name="image.jpg")


def encode_thumbnail(image: Image.Image) -> "ContentFile[bytes]":
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_SIDE, THUMBNAIL_SIDE))
    return encode_jpeg(thumbnail)


def normalize_logo(file: "File[bytes]") -> "ContentFile[bytes]":
    """Returns `file` as a PNG of at most `LOGO_SIDE` pixels a side, with its transparency."""
    buffer = BytesIO()
    load_image(file, LOGO_SIDE).save(buffer, "PNG")
    return ContentFile(buffer.getvalue(), name="logo.png")
