"""Draws a headline on a diagonal gradient of the brand's color."""

import colorsys
import re
from dataclasses import dataclass

from PIL import Image, ImageDraw, ImageFont

from weekvoice.core.colors import compute_contrast_ratio, parse_color
from weekvoice.uploads.framing import RATIO_PRESETS, ImageRatio
from weekvoice.uploads.text_cards.font import load_font

CARD = RATIO_PRESETS[ImageRatio.PORTRAIT]
MARGIN = 110
# The text stays within the central square, which thumbnails and profile grids crop to.
TEXT_BOX_SIDE = CARD.width - 2 * MARGIN
FONT_SIZES = range(136, 47, -4)
LINE_HEIGHT = 1.18
TEXT_COLORS = ("#FFFFFF", "#10242E")
# WCAG's minimum for large text.
MIN_CONTRAST_RATIO = 3
YELLOW_HUE = 65 / 360
BLUE_HUE = 240 / 360
# After a space, or after the hyphen of a compound word.
LINE_BREAK_PATTERN = re.compile(r"(?<= )|(?<=\w\w-)")


@dataclass(frozen=True)
class Palette:
    start_color: str
    end_color: str
    text_color: str


def shift_color(color: str, *, hue_degrees: float, lightness_change: float) -> str:
    """Positive `hue_degrees` turn the hue toward blue, which looks darker than yellow."""
    hue, lightness, saturation = colorsys.rgb_to_hls(*parse_color(color))
    direction = 1 if YELLOW_HUE < hue < BLUE_HUE else -1
    lightness = min(1, max(0, lightness + lightness_change))
    values = colorsys.hls_to_rgb(hue + direction * hue_degrees / 360, lightness, saturation)
    return "#" + bytes(round(value * 255) for value in values).hex()


def build_palette(brand_color: str, intensity: float = 1) -> Palette:
    """Flattens the gradient until one of `TEXT_COLORS` is legible on both of its ends."""
    start = shift_color(brand_color, hue_degrees=-8 * intensity, lightness_change=0.06 * intensity)
    end = shift_color(brand_color, hue_degrees=16 * intensity, lightness_change=0)
    for text_color in TEXT_COLORS:
        contrast_ratio = min(compute_contrast_ratio(text_color, color) for color in (start, end))
        if contrast_ratio >= MIN_CONTRAST_RATIO:
            return Palette(start, end, text_color)
    return build_palette(brand_color, intensity / 2)


def wrap_parts(parts: list[str], font: ImageFont.FreeTypeFont) -> list[str]:
    lines = [parts[0]]
    for part in parts[1:]:
        if font.getlength(lines[-1] + part.rstrip()) <= TEXT_BOX_SIDE:
            lines[-1] += part
        else:
            lines.append(part)
    return [line.strip() for line in lines]


def lay_out_headline(headline: str) -> tuple[ImageFont.FreeTypeFont, list[str]]:
    """Returns the largest font that fits. Only at the smallest size is a word ever split."""
    for size in FONT_SIZES:
        font = load_font(size)
        lines = wrap_parts(LINE_BREAK_PATTERN.split(headline), font)
        if max(len(lines) * size * LINE_HEIGHT, *map(font.getlength, lines)) <= TEXT_BOX_SIDE:
            return font, lines
    return font, wrap_parts(list(headline), font)


def draw_gradient(palette: Palette) -> Image.Image:
    vertical_mask = Image.linear_gradient("L")
    diagonal_mask = Image.blend(vertical_mask, vertical_mask.rotate(90), 0.5)
    image = Image.new("RGB", CARD.size, palette.start_color)
    image.paste(palette.end_color, mask=diagonal_mask.resize(CARD.size))
    return image


def render_text_card(headline: str, brand_color: str) -> Image.Image:
    palette = build_palette(brand_color)
    image = draw_gradient(palette)
    font, lines = lay_out_headline(headline)
    line_height = font.size * LINE_HEIGHT
    first_line_center = (CARD.height - (len(lines) - 1) * line_height) / 2
    for index, line in enumerate(lines):
        position = (MARGIN, first_line_center + index * line_height)
        ImageDraw.Draw(image).text(position, line, palette.text_color, font, anchor="lm")
    return image
