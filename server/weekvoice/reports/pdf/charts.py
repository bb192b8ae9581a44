import math
from collections.abc import Sequence
from dataclasses import dataclass

from fpdf import Align

from weekvoice.reports.pdf.canvas import CAPTION, CONTENT_WIDTH, MARGIN, Canvas

AXIS_LABEL_WIDTH = 17
PLOT_LEFT = MARGIN + AXIS_LABEL_WIDTH
PLOT_WIDTH = CONTENT_WIDTH - AXIS_LABEL_WIDTH
PLOT_HEIGHT = 30
CHART_HEIGHT = PLOT_HEIGHT + 8
MAX_TICK_INTERVAL_COUNT = 4
DATE_LABEL_STEP = 7
MAX_BAR_WIDTH = 8


def compute_ticks(minimum: int, maximum: int) -> range:
    """Returns at least two ticks that enclose both values, at a step of 1, 2 or 5 times 10**n."""
    rough_step = max(1, (maximum - minimum) / MAX_TICK_INTERVAL_COUNT)
    magnitude = 10 ** math.floor(math.log10(rough_step))
    step = min(factor * magnitude for factor in (1, 2, 5, 10) if factor * magnitude >= rough_step)
    first_tick = minimum // step * step
    return range(first_tick, max(maximum, first_tick + 1) + step, step)


@dataclass(frozen=True)
class Plot:
    top: float
    ticks: range
    day_count: int

    @property
    def bottom(self) -> float:
        return self.top + PLOT_HEIGHT

    def get_x(self, day_index: int) -> float:
        return PLOT_LEFT + (day_index + 0.5) * PLOT_WIDTH / self.day_count

    def get_y(self, value: int) -> float:
        fraction = (value - self.ticks[0]) / (self.ticks[-1] - self.ticks[0])
        return self.bottom - fraction * PLOT_HEIGHT


def draw_axes(canvas: Canvas, ticks: range) -> Plot:
    dates = canvas.content.period.list_dates()
    plot = Plot(canvas.y + 2, ticks, len(dates))
    for tick in ticks:
        y = plot.get_y(tick)
        canvas.draw_rule(y, x=PLOT_LEFT, width=PLOT_WIDTH)
        canvas.draw_line_of_text(canvas.wording.format_count(tick), CAPTION, y=y - 2)
    for index in range(0, len(dates), DATE_LABEL_STEP):
        label, x = canvas.wording.format_day(dates[index]), plot.get_x(index) - 10
        canvas.draw_line_of_text(label, CAPTION, x=x, y=plot.bottom + 1.5, width=20, align=Align.C)
    return plot


def draw_bar_chart(canvas: Canvas, values: Sequence[int | None]) -> None:
    plot = draw_axes(canvas, compute_ticks(0, max(value or 0 for value in values)))
    width = min(MAX_BAR_WIDTH, 0.66 * PLOT_WIDTH / plot.day_count)
    canvas.set_fill_color(canvas.accent_color)
    for index, value in enumerate(values):
        if value:
            top = plot.get_y(value)
            canvas.rect(plot.get_x(index) - width / 2, top, width, plot.bottom - top, "F")


def draw_line_chart(canvas: Canvas, values: Sequence[int | None]) -> None:
    known_values = {index: value for index, value in enumerate(values) if value is not None}
    plot = draw_axes(canvas, compute_ticks(min(known_values.values()), max(known_values.values())))
    points = [(plot.get_x(index), plot.get_y(value)) for index, value in known_values.items()]
    baseline = [(points[-1][0], plot.bottom), (points[0][0], plot.bottom)]
    canvas.set_fill_color(canvas.accent_color)
    canvas.set_draw_color(canvas.accent_color)
    with canvas.local_context(fill_opacity=0.1):
        canvas.polygon([*points, *baseline], style="F")
    with canvas.local_context(line_width=0.6, stroke_join_style="round"):
        canvas.polyline(points)
    canvas.circle(*points[-1], radius=1, style="F")
