from weekvoice.reports.content import ReportContent
from weekvoice.reports.pdf import details, overview
from weekvoice.reports.pdf.canvas import Canvas


def render_report(content: ReportContent) -> bytes:
    """Returns the PDF. Neither its pages nor its metadata name Weekvoice."""
    canvas = Canvas(content)
    canvas.set_title(canvas.document_title)
    canvas.set_author(content.sender_name)
    canvas.set_lang(content.language)
    canvas.add_page()

    overview.draw_sender(canvas)
    overview.draw_title(canvas)
    overview.draw_headline_figures(canvas)
    overview.draw_charts(canvas)
    if content.totals.post_count:
        details.draw_channels(canvas)
        details.draw_top_posts(canvas)
        details.draw_rankings(canvas)
    else:
        overview.draw_empty_month(canvas)
    details.draw_notes(canvas)
    return bytes(canvas.output())
