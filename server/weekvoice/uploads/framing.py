"""Crops or pads an image to one of the aspect ratios that every network accepts."""

from dataclasses import dataclass

from django.db import models
from PIL import Image, ImageOps


class ImageRatio(models.TextChoices):
    PORTRAIT = "portrait"
    SQUARE = "square"
    LANDSCAPE = "landscape"


class FramingMode(models.TextChoices):
    CROP = "crop"
    PAD = "pad"


@dataclass(frozen=True)
class RatioPreset:
    name: str
    width: int
    height: int

    @property
    def size(self) -> tuple[int, int]:
        return self.width, self.height


RATIO_PRESETS: dict[str, RatioPreset] = {
    ImageRatio.PORTRAIT: RatioPreset("4:5", 1080, 1350),
    ImageRatio.SQUARE: RatioPreset("1:1", 1080, 1080),
    ImageRatio.LANDSCAPE: RatioPreset("1.91:1", 1080, 566),
}


@dataclass(frozen=True)
class Framing:
    """`position` places a crop along the side that is too long: 0 is top or left, 1 the end."""

    ratio: str
    mode: str
    position: float = 0.5


def frame_image(image: Image.Image, framing: Framing) -> Image.Image:
    size = RATIO_PRESETS[framing.ratio].size
    if framing.mode == FramingMode.PAD:
        return ImageOps.pad(image, size, Image.Resampling.LANCZOS, color="white")
    centering = (framing.position, framing.position)
    return ImageOps.fit(image, size, Image.Resampling.LANCZOS, centering=centering)
