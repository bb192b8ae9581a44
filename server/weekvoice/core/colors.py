"""WCAG 2 contrast of colors written as `#RRGGBB`."""

DEFAULT_ACCENT_COLOR = "#0A6E7C"
LUMINANCE_WEIGHTS = (0.2126, 0.7152, 0.0722)


def parse_color(color: str) -> list[float]:
    """Returns red, green and blue, each from 0 to 1."""
    return [value / 255 for value in bytes.fromhex(color.removeprefix("#"))]


def compute_luminance(color: str) -> float:
    linear_values = [
        value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4
        for value in parse_color(color)
    ]
    pairs = zip(LUMINANCE_WEIGHTS, linear_values, strict=True)
    return sum(weight * value for weight, value in pairs)


def compute_contrast_ratio(first_color: str, second_color: str) -> float:
    darker, lighter = sorted([compute_luminance(first_color), compute_luminance(second_color)])
    return (lighter + 0.05) / (darker + 0.05)


def choose_text_color(background_color: str) -> str:
    """Returns white or black, one of which reaches a contrast of 4.5 on any color."""
    colors = ("#FFFFFF", "#000000")
    return max(colors, key=lambda color: compute_contrast_ratio(color, background_color))
