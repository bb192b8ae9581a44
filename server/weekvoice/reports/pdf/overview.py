"""The first page: sender, title, headline figures and charts."""

from dataclasses import dataclass, replace
from io import BytesIO

from fpdf import Align
from PIL import Image, ImageStat

from weekvoice.core.colors import choose_text_color
from weekvoice.reports.months import format_month
from weekvoice.reports.pdf.canvas import (
    BODY,
    CONTENT_WIDTH,
    GAIN_COLOR,
    HEADING,
    LOSS_COLOR,
    MARGIN,
    MUTED_COLOR,
    PAGE_WIDTH,
    STRONG,
    Canvas,
    TextStyle,
)
from weekvoice.reports.pdf.charts import CHART_HEIGHT, draw_bar_chart, draw_line_chart
from weekvoice.reports.pdf.wording import Wording
from weekvoice.stats.gaps import Metric
from weekvoice.stats.totals import MetricSummary

SENDER_HEIGHT = 26
TITLE_HEIGHT = 42
MAX_LOGO_WIDTH = 50
MAX_LOGO_HEIGHT = 12
# Of 255. A brighter logo is one made for a dark background.
MAX_LOGO_BRIGHTNESS = 225
TILE_COLUMN_COUNT = 3
TILE_GAP = 4
TILE_WIDTH = (CONTENT_WIDTH - (TILE_COLUMN_COUNT - 1) * TILE_GAP) / TILE_COLUMN_COUNT
TILE_HEIGHT = 26
PANEL_PADDING = 5


@dataclass(frozen=True)
class Tile:
    label: str
    value: int | None
    note: str
    note_color: str = MUTED_COLOR


def is_light_logo(image: Image.Image) -> bool:
    """An opaque logo brings its own background, and is never light."""
    alpha = image.convert("RGBA").getchannel("A")
    is_transparent = ImageStat.Stat(alpha).extrema[0][0] == 0
    return (
        is_transparent and ImageStat.Stat(image.convert("L"), alpha).median[0] > MAX_LOGO_BRIGHTNESS
    )


def draw_sender(canvas: Canvas) -> None:
    logo, style = canvas.content.logo, replace(STRONG, size=11)
    if logo:
        image = Image.open(BytesIO(logo))
        if is_light_logo(image):
            canvas.set_fill_color(canvas.content.color)
            canvas.rect(0, 0, PAGE_WIDTH, SENDER_HEIGHT + TITLE_HEIGHT, "F")
            style = replace(style, color=choose_text_color(canvas.content.color))
        height = min(MAX_LOGO_HEIGHT, MAX_LOGO_WIDTH * image.height / image.width)
        canvas.image(image, x=MARGIN, y=(SENDER_HEIGHT - height) / 2, h=height)
    x = MARGIN + MAX_LOGO_WIDTH + 5 if logo else MARGIN
    canvas.draw_line_of_text(
        canvas.content.sender_name,
        style,
        x=x,
        y=(SENDER_HEIGHT - style.line_height) / 2,
        width=PAGE_WIDTH - MARGIN - x,
        align=Align.R if logo else Align.L,
    )


def draw_title(canvas: Canvas) -> None:
    content, top = canvas.content, SENDER_HEIGHT
    color = choose_text_color(content.color)
    canvas.set_fill_color(content.color)
    canvas.rect(0, top, PAGE_WIDTH, TITLE_HEIGHT, "F")
    canvas.draw_line_of_text(canvas.wording.translate("title"), TextStyle(10, color), y=top + 6.5)
    name = content.subject_name
    name_style = canvas.shrink_style(TextStyle(27, color, is_bold=True), name, min_size=14)
    canvas.draw_line_of_text(name, name_style, y=top + 20 - name_style.line_height / 2)
    month = format_month(content.month, content.language)
    canvas.draw_line_of_text(month, TextStyle(14, color), y=top + 27.5)
    canvas.set_y(top + TITLE_HEIGHT)


def build_metric_tile(wording: Wording, summary: MetricSummary) -> Tile:
    label = wording.translate(f"metric_{summary.metric}")
    value, previous_value = summary.value, summary.previous_value
    if value is None:
        return Tile(label, None, wording.translate("unavailable" if summary.gaps else "no_posts"))
    if previous_value is None:
        return Tile(label, value, wording.translate("no_comparison"))
    if value == previous_value:
        return Tile(label, value, wording.translate("unchanged"))
    difference = abs(value - previous_value)
    if summary.metric == Metric.FOLLOWERS or not previous_value:
        amount = wording.format_count(difference)
    else:
        amount = wording.format_percent(difference / previous_value, "#,##0")
    sign, color = ("+", GAIN_COLOR) if value > previous_value else ("−", LOSS_COLOR)
    previous = wording.format_count(previous_value)
    note = wording.translate("change", change=f"{sign}{amount}", previous=previous)
    return Tile(label, value, note, color)


def build_post_tile(canvas: Canvas) -> Tile:
    totals, wording = canvas.content.totals, canvas.wording
    channel_count = sum(1 for channel in totals.channels if channel.post_count)
    note = wording.translate("channel_count", count=channel_count) if channel_count else ""
    return Tile(wording.translate("metric_posts"), totals.post_count, note)


def draw_tile(canvas: Canvas, tile: Tile, x: float, y: float) -> None:
    canvas.draw_panel(x=x, y=y, width=TILE_WIDTH, height=TILE_HEIGHT)
    lines = [
        (tile.label, TextStyle(8.5, MUTED_COLOR), 3.8),
        (canvas.wording.format_count(tile.value), TextStyle(19, is_bold=True), 8.4),
        (tile.note, TextStyle(8, tile.note_color), 18.3),
    ]
    for text, style, offset in lines:
        canvas.draw_line_of_text(
            text, style, x=x + PANEL_PADDING, y=y + offset, width=TILE_WIDTH - PANEL_PADDING - 2
        )


def draw_headline_figures(canvas: Canvas) -> None:
    content, wording = canvas.content, canvas.wording
    caption = wording.translate(
        "overview_caption",
        period=wording.format_period(content.period),
        previous_period=wording.format_period(content.previous_period),
    )
    canvas.start_block(wording.translate("overview"), caption, TILE_HEIGHT)
    summaries = content.totals.metrics.values()
    tiles = [build_post_tile(canvas), *(build_metric_tile(wording, item) for item in summaries)]
    top = canvas.y
    for index, tile in enumerate(tiles):
        row_index, column_index = divmod(index, TILE_COLUMN_COUNT)
        y = top + row_index * (TILE_HEIGHT + TILE_GAP)
        draw_tile(canvas, tile, MARGIN + column_index * (TILE_WIDTH + TILE_GAP), y)
        canvas.set_y(y + TILE_HEIGHT)


def draw_empty_month(canvas: Canvas) -> None:
    canvas.ln(8)
    canvas.draw_paragraph(canvas.wording.translate("empty_title"), HEADING)
    canvas.draw_paragraph(canvas.wording.translate("empty_body"), replace(BODY, color=MUTED_COLOR))


def draw_charts(canvas: Canvas) -> None:
    """Charts reactions where no channel provides reach."""
    metrics, translate = canvas.content.totals.metrics, canvas.wording.translate
    post_summary = metrics[Metric.REACH if metrics[Metric.REACH].value else Metric.REACTIONS]
    if post_summary.value:
        title = translate(f"metric_{post_summary.metric}")
        canvas.start_block(title, translate("daily_caption"), CHART_HEIGHT)
        draw_bar_chart(canvas, post_summary.daily_values)
    if metrics[Metric.FOLLOWERS].previous_value is not None:
        title = translate("metric_followers")
        canvas.start_block(title, translate("followers_caption"), CHART_HEIGHT)
        draw_line_chart(canvas, metrics[Metric.FOLLOWERS].daily_values)
