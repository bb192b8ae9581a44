import unicodedata

from babel.numbers import format_currency
from hypothesis import given
from hypothesis import strategies as st

from tests.masking.support import mask_text
from weekvoice.masking.folding import fold_text, normalize_text
from weekvoice.masking.lexicon.vocabulary import LANGUAGES
from weekvoice.masking.masker import Masker
from weekvoice.masking.session import MaskingSession

FRAGMENTS = (
    *("Anna", "Kovács", "von", "Dr.", "GmbH", "with", "úr", "May", "J", "and", "Straße", "İ", "ß"),
    *("€", "4", "000", "k", "ezer", "+49", "[CLIENT]", "[AMOUNT_2]", "https://", "🚀", "²", "ﬁ"),
    *" \n.,-/&@#'(:_",
)
languages = st.sampled_from(LANGUAGES)
fragment_lists = st.lists(st.sampled_from(FRAGMENTS), max_size=20)
texts = st.text() | fragment_lists.map("".join) | fragment_lists.map(" ".join)
terms = st.text("abcdeghiklmnoprstuzáéöőü", min_size=3, max_size=12)
transforms = st.sampled_from(
    [str.lower, str.upper, str.title, fold_text, lambda text: unicodedata.normalize("NFD", text)]
)


@given(texts, languages)
def test_restoring_masked_text_returns_original(text, language):
    session = MaskingSession(Masker(), language)

    assert session.restore_values(session.mask_text(text), text) == normalize_text(text)


@given(st.text())
def test_folding_preserves_length(text):
    assert len(fold_text(text)) == len(text)


@given(terms, transforms, languages)
def test_hidden_term_is_masked_in_any_spelling(term, transform, language):
    assert mask_text(f"({transform(term)})", language, hidden_terms=[term]) == "([CLIENT])"


@given(
    st.decimals(1, 10**9, places=2),
    st.sampled_from(["EUR", "USD", "GBP", "CHF", "HUF"]),
    st.sampled_from(["en_US", "en_GB", "de_DE", "de_AT", "de_CH", "hu_HU"]),
)
def test_formatted_amount_leaves_no_digit(value, currency, locale):
    amount = format_currency(value, currency, locale=locale)

    assert mask_text(f"({amount})", locale[:2]) == "([AMOUNT])"
