"""Draws the mark of src/components/ui/Logo.tsx in every size that the native projects need."""

import json
from pathlib import Path

from PIL import Image, ImageChops, ImageDraw, ImageOps

ROOT = Path(__file__).resolve().parents[2]
ANDROID_RESOURCES = ROOT / "android/app/src/main/res"
IOS_ASSETS = ROOT / "ios/Weekvoice/Images.xcassets"
PALETTE = json.loads((ROOT / "src/styles/palette.json").read_text())

CANVAS_SIZE = 2048
LOGO_UNIT_COUNT = 64
BAR_HEIGHTS = (10, 20, 32, 16, 26, 14, 8)
FIRST_WEEKEND_INDEX = 5
ANDROID_SCALES = {"mdpi": 1, "hdpi": 1.5, "xhdpi": 2, "xxhdpi": 3, "xxxhdpi": 4}


def draw_bars(unit_count: int) -> Image.Image:
    """Centres the bars on a transparent square that is `unit_count` logo units wide."""
    image = Image.new("RGBA", (CANVAS_SIZE, CANVAS_SIZE), "#FFFFFF00")
    for index, height in enumerate(BAR_HEIGHTS):
        left = (index - 3) * 6.3 - 2
        offsets = (left, -height / 2, left + 4, height / 2)
        ImageDraw.Draw(image).rounded_rectangle(
            [round(CANVAS_SIZE * (0.5 + offset / unit_count)) for offset in offsets],
            radius=2 * CANVAS_SIZE // unit_count,
            fill="#FFFFFFFF" if index < FIRST_WEEKEND_INDEX else "#FFFFFF99",
        )
    return image


def draw_logo(corner_radius: int) -> Image.Image:
    ramp = Image.linear_gradient("L").resize((CANVAS_SIZE, CANVAS_SIZE))
    diagonal_ramp = ImageChops.add(ramp, ramp.transpose(Image.Transpose.TRANSPOSE), scale=2)
    image = ImageOps.colorize(diagonal_ramp, *PALETTE["brandGradient"]).convert("RGBA")
    image.alpha_composite(draw_bars(LOGO_UNIT_COUNT))
    mask = Image.new("L", image.size)
    ImageDraw.Draw(mask).rounded_rectangle(
        (0, 0, CANVAS_SIZE, CANVAS_SIZE), corner_radius * CANVAS_SIZE // LOGO_UNIT_COUNT, fill=255
    )
    image.putalpha(mask)
    return image


def save_image(image: Image.Image, path: Path, size: float) -> None:
    path.parent.mkdir(exist_ok=True)
    image.resize((round(size), round(size)), Image.Resampling.BOX).save(path, optimize=True)


def generate_icons() -> None:
    logo = draw_logo(corner_radius=15)
    android_icons = [
        ("mipmap", "ic_launcher", logo, 48),
        ("mipmap", "ic_launcher_round", draw_logo(corner_radius=32), 48),
        # A launcher shows the inner two thirds of an adaptive icon.
        ("drawable", "ic_launcher_foreground", draw_bars(unit_count=96), 108),
        ("drawable", "ic_notification", draw_bars(unit_count=46), 24),
        ("drawable", "launch_logo", logo, 96),
    ]
    for resource_type, name, image, size in android_icons:
        for density, scale in ANDROID_SCALES.items():
            path = ANDROID_RESOURCES / f"{resource_type}-{density}" / f"{name}.png"
            save_image(image, path, size * scale)

    # Xcode derives the other sizes. App Store Connect rejects an icon with an alpha channel.
    app_icon = draw_logo(corner_radius=0).convert("RGB")
    save_image(app_icon, IOS_ASSETS / "AppIcon.appiconset/AppIcon.png", 1024)
    for scale in (2, 3):
        save_image(logo, IOS_ASSETS / f"LaunchLogo.imageset/LaunchLogo@{scale}x.png", 96 * scale)


if __name__ == "__main__":
    generate_icons()
