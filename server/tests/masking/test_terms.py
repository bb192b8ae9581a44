import pytest

from tests.masking.support import mark_detected_spans, mask_text


@pytest.mark.parametrize(
    ("language", "known_name", "expected"),
    [
        ("en", "Green Field Ltd", "the {green field} launch went well"),
        ("en", "Green Field Ltd", "Proud of #{greenfield}"),
        ("en", "Lantern Works Inc.", "{Lantern} is live"),
        ("de", "Zaunkönig Partner GmbH", "der {zaunkoenig} braucht zwei seiten"),
        ("hu", "Ökörszem Partner Kft.", "elküldtem az {ökörszemnek}"),
    ],
)
def test_masks_variant_of_known_name(language, known_name, expected):
    assert mark_detected_spans(expected, language, known_names=[known_name]) == expected


def test_keeps_common_word_that_is_part_of_known_name():
    text = "The green light came after a long week."

    assert mask_text(text, known_names=["Sarah Green", "Tom Long"]) == text


def test_keeps_generic_mail_sender_name():
    text = "Our support team is on LinkedIn."

    assert mask_text(text, known_names=["LinkedIn", "Support Team"]) == text


def test_masks_hidden_term_made_of_ordinary_words():
    expected = "the {new website} is a secret, the old website is not"

    assert mark_detected_spans(expected, hidden_terms=["New Website"]) == expected


def test_keeps_allowed_name_next_to_masked_name():
    expected = "{Anna Keller} quoted Peter Drucker."

    assert mark_detected_spans(expected, allowed_terms=["peter drucker"]) == expected


def test_keeps_inflected_allowed_term():
    text = "A Zentroviánál dolgozom."

    assert mask_text(text, "hu", allowed_terms=["Zentrovia"]) == text


def test_masks_name_that_resembles_inflected_allowed_term():
    assert mask_text("Ma Márton hívott.", "hu", allowed_terms=["Mart"]) == "Ma [CLIENT] hívott."


def test_keeps_allowed_price():
    expected = "The course is €49, the audit {€900}."

    assert mark_detected_spans(expected, allowed_terms=["€49"]) == expected


def test_masks_email_address_that_contains_allowed_term():
    assert mask_text("mara@nordlicht.example", allowed_terms=["Nordlicht"]) == "[EMAIL]"


def test_hidden_term_wins_over_equal_allowed_term():
    assert (
        mask_text("Nordlicht", hidden_terms=["Nordlicht"], allowed_terms=["Nordlicht"])
        == "[CLIENT]"
    )
