import math
from collections import Counter
from collections.abc import Sequence

from weekvoice.voice.selectors import AuthoredText
from weekvoice.voice.text_features import list_words

# A prefix stands in for the stem, which works alike for English, German and Hungarian endings.
STEM_LENGTH = 5
MIN_WORD_LENGTH = 4
MAX_QUERY_LENGTH = 5000


def extract_stems(text: str) -> frozenset[str]:
    words = list_words(text.lower())
    return frozenset(word[:STEM_LENGTH] for word in words if len(word) >= MIN_WORD_LENGTH)


class RelevanceIndex:
    """Ranks texts by the inverse document frequency of the stems that they share with a query."""

    def __init__(self, texts: Sequence[AuthoredText]) -> None:
        self.stems_by_text = {item: extract_stems(item.text) for item in texts}
        text_counts = Counter(stem for stems in self.stems_by_text.values() for stem in stems)
        self.weights = {stem: math.log(len(texts) / count) for stem, count in text_counts.items()}

    def rank_texts(self, query: str, network: str) -> list[AuthoredText]:
        """A tie goes to a text from `network`, then to the earlier text in the index."""
        query_stems = extract_stems(query[:MAX_QUERY_LENGTH])

        def compute_rank(item: AuthoredText) -> tuple[float, bool]:
            stems = self.stems_by_text[item]
            shared_weight = math.fsum(self.weights[stem] for stem in stems & query_stems)
            return shared_weight / math.sqrt(len(stems) + 1), item.network == network

        return sorted(self.stems_by_text, key=compute_rank, reverse=True)
