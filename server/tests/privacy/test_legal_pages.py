import re

import pytest
from django.test import Client

from weekvoice.web.legal.views import PAGES


def get_page(page, query="", **headers):
    return Client().get(f"/legal/{page}?{query}", headers=headers)


def list_tags(response):
    return re.findall(r"<(\w+)", response.text)


@pytest.mark.parametrize("language", ["en", "de", "hu"])
@pytest.mark.parametrize("page", PAGES)
def test_page_names_the_operator(page, language, settings):
    settings.OPERATOR_NAME = "Miller & <Sons>"

    content = re.search(r"<main>.*</main>", get_page(page, f"language={language}").text, re.S)[0]

    assert "Miller &amp; &lt;Sons&gt;" in content
    assert f'href="mailto:{settings.OPERATOR_EMAIL}"' in content


@pytest.mark.parametrize("language", ["de", "hu"])
@pytest.mark.parametrize("page", PAGES)
def test_translation_has_the_structure_of_the_english_page(page, language):
    assert list_tags(get_page(page, f"language={language}")) == list_tags(get_page(page))


@pytest.mark.parametrize(
    ("query", "header", "expected"),
    [
        ("language=de", "hu", "de"),
        ("", "hu-HU,en;q=0.5", "hu"),
        ("language=../de", "de-AT", "de"),
        ("", "fr", "en"),
    ],
)
def test_language_comes_from_query_then_header(query, header, expected):
    assert f'<html lang="{expected}">' in get_page("terms", query, accept_language=header).text


def test_page_allows_no_script():
    assert get_page("privacy")["Content-Security-Policy"].startswith("default-src 'none';")


def test_unknown_page_is_not_found():
    assert get_page("base").status_code == 404
