from collections.abc import Iterable

from weekvoice.accounts.models import User
from weekvoice.brands.models import Brand
from weekvoice.masking.placeholders import find_placeholders
from weekvoice.posts.locking import require_editable, require_revision
from weekvoice.posts.models import Post
from weekvoice.posts.revisions import save_revision
from weekvoice.uploads.errors import TextCardPlaceholderError
from weekvoice.uploads.models import Media
from weekvoice.uploads.services import store_text_card
from weekvoice.uploads.text_cards.headline import build_headline, extract_headline


def create_text_card(brand: Brand, text: str) -> Media:
    """Refuses a placeholder in the opening line: inside an image, no blocker could find it."""
    headline = extract_headline(text)
    if placeholders := find_placeholders(headline):
        raise TextCardPlaceholderError(
            f"the opening line contains placeholder={placeholders[0]}", placeholder=placeholders[0]
        )
    return store_text_card(brand, headline)


def attach_text_card(post: Post, *, author: User, base_revision: int) -> Post:
    """Gives a post without media its text card, as a new revision."""
    if post.media_ids:
        return post
    require_editable(post)
    require_revision(post, base_revision)
    card = create_text_card(post.brand, post.text)
    return save_revision(post.id, author=author, base_revision=base_revision, media_ids=[card.id])


def has_outdated_text_card(text: str, media: Iterable[Media]) -> bool:
    return any(item.headline and item.headline != build_headline(text) for item in media)
