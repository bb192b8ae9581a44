"""The following pages: channels, top posts, rankings and notes."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace

from fpdf import Align

from weekvoice.reports.pdf.canvas import BODY, CAPTION, CONTENT_WIDTH, MARGIN, STRONG, Canvas
from weekvoice.stats.gaps import POST_METRICS, GapReason, Metric

ROW_HEIGHT = 12
HEADER_HEIGHT = 6
FIGURE_WIDTH = 24
OPENING_LINE_WIDTH = 108
TOPIC_WIDTH = 58
RANK_WIDTH = 6
MAX_RANKING_HEIGHT = 46
CHANNEL_METRICS = (Metric.REACH, Metric.REACTIONS, Metric.COMMENTS, Metric.FOLLOWERS)


@dataclass(frozen=True)
class Row:
    title: str
    caption: str
    figures: Sequence[int | None] = ()


def draw_table(canvas: Canvas, headers: Sequence[str], rows: Sequence[Row]) -> None:
    """Repeats the headers on each page."""
    title_width = CONTENT_WIDTH - len(headers) * FIGURE_WIDTH
    positions = [MARGIN + title_width + index * FIGURE_WIDTH for index in range(len(headers))]
    for row_index, row in enumerate(rows):
        top = canvas.y
        if row_index == 0 or canvas.will_page_break(ROW_HEIGHT):
            canvas.reserve_height(HEADER_HEIGHT + ROW_HEIGHT)
            top = canvas.y
            for x, header in zip(positions, headers, strict=True):
                canvas.draw_line_of_text(
                    header, CAPTION, x=x, y=top, width=FIGURE_WIDTH, align=Align.R
                )
            top += HEADER_HEIGHT
        canvas.draw_rule(top)
        canvas.draw_line_of_text(row.title, STRONG, y=top + 1.6, width=title_width + 6)
        canvas.draw_line_of_text(row.caption, CAPTION, y=top + 6.3, width=title_width + 6)
        for x, figure in zip(positions, row.figures, strict=True):
            text = canvas.wording.format_count(figure)
            canvas.draw_line_of_text(
                text, BODY, x=x, y=top + 3.6, width=FIGURE_WIDTH, align=Align.R
            )
        canvas.set_y(top + ROW_HEIGHT)


def draw_channels(canvas: Canvas) -> None:
    translate = canvas.wording.translate
    rows = [
        Row(
            totals.channel.account_name or totals.channel.brand.name,
            f"{translate(f'network_{totals.channel.network}')} · {totals.channel.brand.name}",
            [totals.post_count, *(totals.values[metric] for metric in CHANNEL_METRICS)],
        )
        for totals in canvas.content.totals.channels
        if totals.post_count or totals.values[Metric.FOLLOWERS] is not None
    ]
    if rows:
        canvas.start_block(translate("channels"), "", HEADER_HEIGHT + ROW_HEIGHT)
        headers = [translate(f"metric_{name}") for name in ("posts", *CHANNEL_METRICS)]
        draw_table(canvas, headers, rows)


def draw_top_posts(canvas: Canvas) -> None:
    wording, translate = canvas.wording, canvas.wording.translate
    rows = [
        Row(
            post.opening_line or translate("untitled_post"),
            f"{wording.format_day(post.local_date)} · {translate(f'network_{post.network}')}"
            f" · {post.brand_name}",
            [figure.value for figure in post.figures],
        )
        for post in canvas.content.top_posts
        if any(figure.value is not None for figure in post.figures)
    ]
    if rows:
        height = HEADER_HEIGHT + len(rows) * ROW_HEIGHT
        canvas.start_block(translate("top_posts"), translate("top_posts_caption"), height)
        draw_table(canvas, [translate(f"metric_{metric}") for metric in POST_METRICS], rows)


def draw_ranking(
    canvas: Canvas, title: str, rows: Sequence[Row], *, x: float, y: float, width: float
) -> float:
    """Returns the position of the bottom edge."""
    canvas.draw_line_of_text(title, CAPTION, x=x, y=y, width=width)
    top = y + HEADER_HEIGHT
    text_x, text_width = x + RANK_WIDTH, width - RANK_WIDTH
    rank_style = replace(STRONG, color=canvas.accent_color)
    for rank, row in enumerate(rows, start=1):
        canvas.draw_rule(top, x=x, width=width)
        canvas.draw_line_of_text(str(rank), rank_style, x=x, y=top + 1.6, width=RANK_WIDTH)
        canvas.draw_line_of_text(row.title, STRONG, x=text_x, y=top + 1.6, width=text_width)
        canvas.draw_line_of_text(row.caption, CAPTION, x=text_x, y=top + 6.3, width=text_width)
        top += ROW_HEIGHT
    return top


def draw_rankings(canvas: Canvas) -> None:
    rankings, wording, translate = canvas.content.rankings, canvas.wording, canvas.wording.translate
    line_rows = [
        Row(
            line.text,
            translate(
                "line_result",
                rate=wording.format_percent(line.reaction_rate),
                reach=wording.format_count(line.reach),
            ),
        )
        for line in rankings.opening_lines
    ]
    topic_rows = [
        Row(
            topic.topic,
            translate(
                "topic_result",
                rate=wording.format_percent(topic.reaction_rate),
                count=topic.sample_count,
            ),
        )
        for topic in rankings.topics
    ]
    if not line_rows:
        return
    caption = translate("rankings_caption", count=rankings.sample_count)
    canvas.start_block(translate("rankings"), caption, MAX_RANKING_HEIGHT)
    top = canvas.y
    bottom = draw_ranking(
        canvas, translate("opening_lines"), line_rows, x=MARGIN, y=top, width=OPENING_LINE_WIDTH
    )
    if topic_rows:
        x = MARGIN + CONTENT_WIDTH - TOPIC_WIDTH
        topic_bottom = draw_ranking(
            canvas, translate("topics"), topic_rows, x=x, y=top, width=TOPIC_WIDTH
        )
        bottom = max(bottom, topic_bottom)
    canvas.set_y(bottom)


def list_gap_notes(canvas: Canvas) -> list[str]:
    """Returns one sentence for each reason and set of figures, naming the networks it concerns."""
    translate = canvas.wording.translate
    metrics_by_gap: dict[tuple[GapReason, str], dict[str, None]] = defaultdict(dict)
    for summary in canvas.content.totals.metrics.values():
        for gap in summary.gaps:
            metrics_by_gap[gap.reason, gap.network][translate(f"metric_{summary.metric}")] = None
    networks_by_note: dict[tuple[GapReason, str], list[str]] = defaultdict(list)
    for (reason, network), metrics in metrics_by_gap.items():
        networks_by_note[reason, ", ".join(metrics)].append(translate(f"network_{network}"))
    return [
        f"{', '.join(networks)} ({metric_names}): {translate(f'gap_{reason}')}"
        for (reason, metric_names), networks in networks_by_note.items()
    ]


def draw_notes(canvas: Canvas) -> None:
    wording = canvas.wording
    built_on = wording.format_full_date(canvas.content.built_on)
    canvas.ln(7)
    canvas.reserve_height(4 * CAPTION.line_height)
    canvas.draw_paragraph(wording.translate("notes"), replace(CAPTION, is_bold=True))
    for note in (wording.translate("method_note", date=built_on), *list_gap_notes(canvas)):
        canvas.draw_paragraph(note, CAPTION)
