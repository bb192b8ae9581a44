"""Companies whose names are ordinary words."""

import pytest

from tests.masking.support import mark_detected_spans, mask_text


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "Closed Won: {Lighthouse}"),
        ("en", "Renewal Call - {Cobalt}"),
        ("en", "Pitch Rehearsal ({Nimbus})"),
        ("en", "Training @ {Monarch}"),
        ("de", "{Kupferdraht} - Wartungsvertrag 2027"),
        ("hu", "{Csúcspont} hosszabbítás 2027"),
    ],
)
def test_masks_client_in_title(language, expected):
    assert mark_detected_spans(expected, language) == expected


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "invoice sent to {riverside dental} this morning"),
        ("de", "Jahresabschluss - {Burg Gerüstbau}"),
        ("de", "Kletterhalle {Basislager} verlängert"),
        ("de", "Fotos für das Gasthaus {Zum Goldenen Hirschen} sind fertig"),
        ("hu", "holnap találkozó a {szikra stúdióval}"),
        ("hu", "szólnom kellett a {vén tölgy sörfőzdének}"),
    ],
)
def test_masks_name_beside_trade(language, expected):
    assert mark_detected_spans(expected, language) == expected


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "a company called {paper plane} asked for a quote"),
        ("en", "the {lighthouse} project is late"),
        ("de", "Unser größter Kunde, {Granit}, zieht um"),
        ("hu", "egy {papírrepülő} nevű cég keresett"),
    ],
)
def test_masks_introduced_name(language, expected):
    assert mark_detected_spans(expected, language) == expected


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "the retainer with {mosaic} is ending"),
        ("en", "invoice {bramble} for the extra day"),
        ("de", "Tolles Feedback von {Aufwind} zur neuen App"),
        ("hu", "szuper visszajelzés jött a {lendülettől}"),
    ],
)
def test_masks_business_contact(language, expected):
    assert mark_detected_spans(expected, language) == expected


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "{Orbit} wants a discount"),
        ("en", "{Tandem} cancelled their subscription"),
        ("de", "{nachtigall} hat wieder zu spät gezahlt"),
        ("hu", "a {csalogány} megint késve fizetett"),
    ],
)
def test_masks_subject_of_client_verb(language, expected):
    assert mark_detected_spans(expected, language) == expected


@pytest.mark.parametrize("expected", ["Prüfung bei {Goldene Ernte}", "{Gipfelblick}: neue Fotos"])
def test_masks_german_name_by_its_form(expected):
    assert mark_detected_spans(expected, "de") == expected


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "Sourdough - Beginner Workshop"),
        ("en", "Insurance Renewal 2027"),
        ("en", "tips for pet insurance"),
        ("en", "meeting with new suppliers tomorrow"),
        ("en", "a technique called time blocking saved my week"),
        ("de", "Termin mit Steuerberater"),
        ("de", "Projekt Badumbau abgeschlossen"),
        ("de", "Moderner Holzbau im Trend"),
        ("de", "Warum Kunden Klartext schätzen"),
        ("de", "Restaurant zum Valentinstag dekorieren"),
        ("de", "in der bäckerei sauerteig angesetzt"),
        ("hu", "a helyi pékségnek segítünk"),
        ("hu", "találkozó az ügyvéddel délután"),
        ("hu", "a vevő megint késve fizetett"),
    ],
)
def test_keeps_ordinary_words_in_company_position(language, text):
    assert mask_text(text, language) == text
