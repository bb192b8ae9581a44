"""The page, type and colours of a report. Lengths are in millimetres, font sizes in points."""

import unicodedata
from dataclasses import dataclass, replace

from django.conf import settings
from fpdf import FPDF, Align, XPos, YPos

from weekvoice.core.colors import compute_contrast_ratio
from weekvoice.reports.content import ReportContent
from weekvoice.reports.months import format_month
from weekvoice.reports.pdf.wording import Wording
from weekvoice.uploads.text_cards.font import get_font_characters

PAGE_WIDTH = 210
MARGIN = 18
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
FONT_FAMILY = "PlusJakartaSans"
LINE_HEIGHT_PER_POINT = 0.5
MIN_GRAPHIC_CONTRAST = 3

WHITE = "#FFFFFF"
TEXT_COLOR = "#10242E"
MUTED_COLOR = "#52666F"
BORDER_COLOR = "#DDE5E8"
PANEL_COLOR = "#F4F7F8"
GAIN_COLOR = "#166A3C"
LOSS_COLOR = "#B3261E"


@dataclass(frozen=True)
class TextStyle:
    size: float
    color: str = TEXT_COLOR
    is_bold: bool = False

    @property
    def line_height(self) -> float:
        return self.size * LINE_HEIGHT_PER_POINT


HEADING = TextStyle(13, is_bold=True)
BODY = TextStyle(9.5)
STRONG = TextStyle(9.5, is_bold=True)
CAPTION = TextStyle(8, MUTED_COLOR)


def replace_missing_glyphs(text: str) -> str:
    """Drops emoji and other symbols that the font lacks, and shows such a letter as `?`."""
    characters = get_font_characters()
    printable_text = "".join(
        "?" if character.isalnum() and character not in characters else character
        for character in unicodedata.normalize("NFKC", text)
        if character in characters or character.isalnum() or character.isspace()
    )
    return " ".join(printable_text.split())


class Canvas(FPDF):
    def __init__(self, content: ReportContent) -> None:
        super().__init__(format="A4")
        self.content = content
        self.wording = Wording(content.language)
        is_visible = compute_contrast_ratio(content.color, WHITE) >= MIN_GRAPHIC_CONTRAST
        self.accent_color = content.color if is_visible else TEXT_COLOR
        self.add_font(FONT_FAMILY, "", settings.FONT_DIRECTORY / f"{FONT_FAMILY}-Regular.ttf")
        self.add_font(FONT_FAMILY, "B", settings.FONT_DIRECTORY / f"{FONT_FAMILY}-Bold.ttf")
        self.set_margins(MARGIN, MARGIN)
        self.set_auto_page_break(True, margin=20)
        # By default, `{nb}` in a user's text would be replaced by the page count.
        self.alias_nb_pages("")
        self.c_margin = 0

    @property
    def document_title(self) -> str:
        content = self.content
        return f"{content.subject_name} · {format_month(content.month, content.language)}"

    def footer(self) -> None:
        y = self.h - 13
        self.draw_line_of_text(self.document_title, CAPTION, y=y, width=CONTENT_WIDTH - 15)
        self.draw_line_of_text(str(self.page_no()), CAPTION, y=y, align=Align.R)

    def apply_style(self, style: TextStyle) -> None:
        self.set_font(FONT_FAMILY, "B" if style.is_bold else "", style.size)
        self.set_text_color(style.color)

    def shrink_style(self, style: TextStyle, text: str, min_size: float) -> TextStyle:
        """Reduces the size of `style` until `text` fits CONTENT_WIDTH, but not below `min_size`."""
        self.apply_style(style)
        text_width = self.get_string_width(replace_missing_glyphs(text))
        if text_width <= CONTENT_WIDTH:
            return style
        return replace(style, size=max(min_size, int(style.size * CONTENT_WIDTH / text_width)))

    def shorten_to_width(self, text: str, width: float) -> str:
        if self.get_string_width(text) <= width:
            return text
        text = text[: round(len(text) * width / self.get_string_width(text)) + 2]
        while text and self.get_string_width(f"{text}…") > width:
            text = text[:-1]
        return f"{text.rstrip()}…"

    def draw_line_of_text(
        self,
        text: str,
        style: TextStyle,
        *,
        x: float = MARGIN,
        y: float,
        width: float = CONTENT_WIDTH,
        align: Align = Align.L,
    ) -> None:
        self.apply_style(style)
        self.set_xy(x, y)
        line = self.shorten_to_width(replace_missing_glyphs(text), width)
        self.cell(width, style.line_height, line, align=align, new_y=YPos.NEXT)

    def draw_paragraph(
        self, text: str, style: TextStyle, *, x: float = MARGIN, width: float = CONTENT_WIDTH
    ) -> None:
        self.apply_style(style)
        self.set_x(x)
        self.multi_cell(
            width,
            style.line_height,
            replace_missing_glyphs(text),
            align=Align.L,
            new_x=XPos.LMARGIN,
            new_y=YPos.NEXT,
        )

    def draw_rule(self, y: float, *, x: float = MARGIN, width: float = CONTENT_WIDTH) -> None:
        self.set_draw_color(BORDER_COLOR)
        self.set_line_width(0.2)
        self.line(x, y, x + width, y)

    def draw_panel(self, *, x: float, y: float, width: float, height: float) -> None:
        self.set_fill_color(PANEL_COLOR)
        self.rect(x, y, width, height, "F", round_corners=True, corner_radius=3)

    def reserve_height(self, height: float) -> None:
        if self.will_page_break(height):
            self.add_page()

    def start_block(self, title: str, caption: str, min_height: float) -> None:
        """Keeps the heading on one page with the first `min_height` of what follows."""
        self.ln(8)
        self.reserve_height(14 + min_height)
        self.draw_paragraph(title, HEADING)
        if caption:
            self.draw_paragraph(caption, CAPTION)
        self.ln(3)
