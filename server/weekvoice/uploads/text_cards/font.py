from functools import cache

from django.conf import settings
from fontTools.ttLib import TTFont
from PIL import ImageFont

FONT_FILE_NAME = "PlusJakartaSans-Bold.ttf"


def load_font(size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(settings.FONT_DIRECTORY / FONT_FILE_NAME, size)


@cache
def get_font_characters() -> frozenset[str]:
    with TTFont(settings.FONT_DIRECTORY / FONT_FILE_NAME) as font:
        return frozenset(map(chr, font.getBestCmap()))
