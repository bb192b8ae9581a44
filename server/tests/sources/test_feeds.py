from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from weekvoice.integrations.errors import PermanentError
from weekvoice.integrations.sources.feeds import parse_document, read_feed
from weekvoice.sources.models import SourceEvent
from weekvoice.sources.news import rank_news

RSS = (
    '<?xml version="1.0" encoding="{}"?><rss version="2.0"><channel><item>{}</item></channel></rss>'
)


def read_item(elements, encoding="utf-8"):
    return read_feed(parse_document(RSS.format(encoding, elements).encode(encoding))).items[0]


def rank_titles(titles, topics):
    """`titles` are given newest first."""
    events = [
        SourceEvent(title=title, date=timezone.now() - timedelta(days=index))
        for index, title in enumerate(titles)
    ]
    return [event.title for event in rank_news(events, topics)]


def test_title_loses_markup_and_entities():
    item = read_item("<title><![CDATA[<b>Prices</b> &amp; wages]]></title>")

    assert item.title == "Prices & wages"


def test_declared_encoding_is_applied():
    assert read_item("<title>Árvíztűrő</title>", "iso-8859-2").title == "Árvíztűrő"


@pytest.mark.parametrize(
    "day", ["Wed, 24 Oct", "Mi, 24 Okt", "Mi., 24 Okt.", "sze, 24 október", "Qua, 24 Out"]
)
def test_date_is_read_with_localized_names(day):
    item = read_item(f"<title>A</title><pubDate>{day} 2018 19:42:00 +0200</pubDate>")

    assert item.date == datetime(2018, 10, 24, 17, 42, tzinfo=UTC)


@pytest.mark.parametrize("text", ["gestern", "Mi, 32 Okt 2018 19:42", "Mi, 24 Xyz 2018 19:42"])
def test_invalid_date_leaves_the_item_undated(text):
    assert read_item(f"<title>A</title><pubDate>{text}</pubDate>").date is None


def test_link_with_other_scheme_is_dropped():
    assert read_item("<title>A</title><link>javascript:alert(1)</link>").url == ""


def test_content_is_never_opened_as_file_name(tmp_path):
    path = tmp_path / "feed.xml"
    path.write_text(RSS.format("utf-8", "<title>Local file</title>"))

    with pytest.raises(PermanentError):
        read_feed(parse_document(bytes(path)))


@pytest.mark.parametrize(
    ("topic", "title"),
    [
        ("Pricing", "Why prices rise"),
        ("Markendesign", "Gutes Design verkauft"),
        ("Árazás", "Új szabályok az árazásról"),
        ("AI", "AI at work"),
    ],
)
def test_news_on_topic_ranks_before_newer_news(topic, title):
    assert rank_titles(["Rain again", title], [topic])[0] == title


def test_news_without_topic_ranks_newest_first():
    titles = ["Rain again", "Wind and the sun"]

    assert rank_titles(titles, ["Strategy and the team"]) == titles


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16"])
def test_long_entity_is_refused(encoding):
    declaration = f'<?xml version="1.0" encoding="{encoding}"?>'
    document = f'<!DOCTYPE rss [\n<!ENTITY long "{"a" * 1000}">]><rss version="2.0">&long;</rss>'

    with pytest.raises(PermanentError, match="long entity"):
        parse_document((declaration + document).encode(encoding))
