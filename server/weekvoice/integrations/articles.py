"""Reduces a web page to its article."""

import re
from dataclasses import dataclass

from weekvoice.integrations.errors import PermanentError
from weekvoice.integrations.http import check_status
from weekvoice.integrations.public_http import send_public_request

# Less than this is a consent wall, a paywall teaser or an error page.
MIN_ARTICLE_WORD_COUNT = 50
HTML_CONTENT_TYPES = ("text/html", "application/xhtml+xml")


@dataclass(frozen=True)
class Article:
    """`text` is Markdown, which keeps the headings that a split follows."""

    title: str
    text: str


def choose_title(page_title: str, text: str) -> str:
    """Prefers the article's main heading to a page title that shares no word with it."""
    heading = re.match(r"# (.+)", text)
    if heading and not set(page_title.split()) & set(heading[1].split()):
        return heading[1]
    return page_title


def extract_article(html: bytes | str) -> Article:
    # Importing trafilatura costs over 10 MiB, which only a process that reads articles should pay.
    import trafilatura  # noqa: PLC0415

    tree = trafilatura.load_html(html)
    if tree is None:
        raise PermanentError("content is not an HTML document", reason="no_article")
    title = trafilatura.extract_metadata(tree, extensive=False).title or ""
    text = trafilatura.extract(
        tree, output_format="markdown", include_comments=False, include_tables=False
    )
    if not text or len(text.split()) < MIN_ARTICLE_WORD_COUNT:
        raise PermanentError(
            f"page has no article of at least MIN_ARTICLE_WORD_COUNT={MIN_ARTICLE_WORD_COUNT}",
            reason="no_article",
        )
    return Article(title=choose_title(title, text), text=text)


def fetch_article(url: str) -> Article:
    response = send_public_request("GET", url, headers={"Accept": ", ".join(HTML_CONTENT_TYPES)})
    check_status(response)
    content_type = response.headers.get("Content-Type", "text/html").lower()
    if not content_type.startswith(HTML_CONTENT_TYPES):
        raise PermanentError(f"content_type={content_type!r} is not HTML", reason="no_article")
    return extract_article(response.text if response.charset_encoding else response.content)
