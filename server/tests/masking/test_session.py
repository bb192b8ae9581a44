import pytest

from weekvoice.masking.masker import Masker
from weekvoice.masking.placeholders import find_placeholders
from weekvoice.masking.session import MaskingSession


@pytest.fixture
def session():
    return MaskingSession(Masker(), "en")


def test_value_keeps_its_placeholder_across_texts(session):
    session.mask_text("Lunch with Anna Keller")

    assert session.mask_text("Jonas Albrecht met Anna Keller") == "[CLIENT_2] met [CLIENT]"


def test_stored_placeholders_of_two_texts_get_distinct_numbers(session):
    session.mask_text("Call with [CLIENT]")

    assert (
        session.mask_text("[CLIENT] paid, so thank [CLIENT]")
        == "[CLIENT_2] paid, so thank [CLIENT_2]"
    )


def test_counts_distinct_values_per_kind(session):
    session.mask_text("Anna Keller paid €4,000. Jonas Albrecht thanked Anna Keller.")

    assert session.counts == {"client": 2, "amount": 1}


def test_restores_only_values_of_original_text(session):
    session.mask_text("Jonas Albrecht signed.")
    session.mask_text("Thank you, Anna Keller.")

    restored_text = session.restore_values("[CLIENT_2] and [CLIENT]", "Thank you, Anna Keller.")

    assert restored_text == "Anna Keller and [CLIENT]"


def test_find_placeholders_ignores_other_brackets():
    text = "[CLIENT_2] [NEW] [BIRTH_DATE] [client] [CLIENT_2]"

    assert find_placeholders(text) == ["[CLIENT_2]", "[BIRTH_DATE]"]
