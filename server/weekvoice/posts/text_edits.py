"""One-tap edits. They keep the generated flag, because the user wrote none of the wording."""

from uuid import UUID

from weekvoice.accounts.models import User
from weekvoice.core.errors import NotFoundError
from weekvoice.posts.locking import lock_post
from weekvoice.posts.models import Post
from weekvoice.posts.revisions import get_current_revision, save_revision
from weekvoice.posts.transitions import update_post_fields


def save_text_edit(post: Post, text: str, *, author: User, base_revision: int) -> Post:
    is_generated = get_current_revision(post).is_generated
    return save_revision(
        post.id, author=author, base_revision=base_revision, is_generated=is_generated, text=text
    )


def choose_opening_line(post_id: UUID, index: int, *, author: User, base_revision: int) -> Post:
    """Replaces the first line of the text and nothing else."""
    with lock_post(post_id) as post:
        if index >= len(post.opening_lines):
            raise NotFoundError(f"post_id={post.id} has no opening line at index={index}")
        _first_line, line_break, rest = post.text.lstrip().partition("\n")
        text = f"{post.opening_lines[index]}{line_break}{rest}"
        return save_text_edit(post, text, author=author, base_revision=base_revision)


def substitute_placeholder(text: str, placeholder: str, replacement: str) -> str:
    """Capitalizes a lower-case word such as "a" in "a client" at the start of a sentence."""
    first_word = replacement.split()[0]
    is_plain_word = first_word.isalpha() and first_word.islower()
    capitalized = replacement[0].upper() + replacement[1:] if is_plain_word else replacement
    result, *segments = text.split(placeholder)
    for segment in segments:
        is_sentence_start = not result or result.endswith(("\n", ". ", "! ", "? "))
        result += (capitalized if is_sentence_start else replacement) + segment
    return result


def replace_placeholder(
    post_id: UUID, *, placeholder: str, replacement: str, author: User, base_revision: int
) -> Post:
    """Replaces `placeholder` in the text and in the opening lines on offer."""
    with lock_post(post_id) as post:
        text, *opening_lines = (
            substitute_placeholder(item, placeholder, replacement)
            for item in (post.text, *post.opening_lines)
        )
        update_post_fields(post, opening_lines=opening_lines)
        return save_text_edit(post, text, author=author, base_revision=base_revision)
