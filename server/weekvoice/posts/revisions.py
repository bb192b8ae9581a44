"""Changes of a post's content. Each is stored as a revision and returns the post to draft."""

from dataclasses import dataclass, field, replace
from typing import Any, TypedDict, Unpack
from uuid import UUID

from weekvoice.accounts.models import User
from weekvoice.brands.models import Brand, Channel
from weekvoice.posts.errors import ChannelUnavailableError, NothingToUndoError
from weekvoice.posts.locking import lock_post, lock_posts, require_editable, require_revision
from weekvoice.posts.models import Post, PostRevision, PostStatus
from weekvoice.posts.tracking import tag_site_links
from weekvoice.posts.transitions import PostEvent, apply_event
from weekvoice.uploads.selectors import list_media


@dataclass(frozen=True, kw_only=True)
class PostContent:
    """What an approval covers. The field names are those of `Post` and `PostRevision`."""

    channel: Channel
    text: str
    media_ids: list[UUID] = field(default_factory=list)
    network_options: dict[str, Any] = field(default_factory=dict)


class ContentChanges(TypedDict, total=False):
    channel: Channel
    text: str
    media_ids: list[UUID]
    network_options: dict[str, Any]


def get_content(row: Post | PostRevision) -> PostContent:
    return PostContent(
        channel=row.channel,
        text=row.text,
        media_ids=row.media_ids,
        network_options=row.network_options,
    )


def get_current_revision(post: Post) -> PostRevision:
    return post.revisions.get(number=post.revision)


def validate_content(content: PostContent, brand: Brand) -> None:
    """Raises unless the channel belongs to `brand` and the media to its workspace."""
    if content.channel.brand_id != brand.id or content.channel.is_archived:
        raise ChannelUnavailableError(
            f"channel_id={content.channel.id} is not an active channel of brand_id={brand.id}"
        )
    list_media(brand.workspace_id, content.media_ids)


def tag_content_links(content: PostContent, brand: Brand, post_id: UUID) -> PostContent:
    text = tag_site_links(
        content.text,
        website_url=brand.website_url,
        network=content.channel.network,
        post_id=post_id,
    )
    return replace(content, text=text)


def append_revision(
    post: Post,
    content: PostContent,
    *,
    author: User | None,
    is_generated: bool,
    restored_number: int | None = None,
) -> None:
    """Makes `content` the next revision of a locked `post`."""
    apply_event(post, PostEvent.EDIT, revision=post.revision + 1, **vars(content))
    post.revisions.create(
        number=post.revision,
        author=author,
        is_generated=is_generated,
        restored_number=restored_number,
        **vars(content),
    )


def restore_revision(post: Post, revision: PostRevision, *, author: User) -> None:
    """Repeats `revision` on a locked `post`. A channel that was removed since is not restored."""
    content = get_content(revision)
    if content.channel.is_archived:
        content = replace(content, channel=post.channel, network_options=post.network_options)
    append_revision(
        post,
        tag_content_links(content, post.brand, post.id),
        author=author,
        is_generated=revision.is_generated,
        restored_number=revision.content_number,
    )


def tag_draft_links(brand: Brand, *, author: User) -> None:
    """Applies a new website to the drafts. A submitted post keeps the text that is reviewed."""
    draft_ids = list(brand.posts.filter(status=PostStatus.DRAFT).values_list("id", flat=True))
    with lock_posts(draft_ids) as posts:
        for post in posts:
            has_untagged_link = (
                tag_content_links(get_content(post), brand, post.id).text != post.text
            )
            if post.status == PostStatus.DRAFT and has_untagged_link:
                restore_revision(post, get_current_revision(post), author=author)


def save_revision(
    post_id: UUID,
    *,
    author: User | None,
    base_revision: int,
    is_generated: bool = False,
    **changes: Unpack[ContentChanges],
) -> Post:
    """Applies `changes` to revision `base_revision` and returns the post.

    Changes that the post already has store nothing, so a replayed request is harmless.
    `is_generated` describes a new text; an unchanged text keeps its flag. A change of network
    drops the options of the previous network.
    """
    with lock_post(post_id) as post:
        if changes.get("channel", post.channel).network != post.channel.network:
            changes.setdefault("network_options", {})
        current_content = get_content(post)
        requested_content = replace(current_content, **changes)
        content = tag_content_links(requested_content, post.brand, post.id)
        if current_content in (requested_content, content):
            return post
        require_editable(post)
        require_revision(post, base_revision)
        validate_content(content, post.brand)
        if requested_content.text == post.text:
            is_generated = get_current_revision(post).is_generated
        append_revision(post, content, author=author, is_generated=is_generated)
        return post


def can_undo(post: Post) -> bool:
    return post.revision > 1 and get_current_revision(post).content_number > 1


def undo_revision(post_id: UUID, *, author: User, base_revision: int) -> Post:
    """Restores the content before the current one. Each further call goes back one more step."""
    with lock_post(post_id) as post:
        require_editable(post)
        require_revision(post, base_revision)
        previous_number = get_current_revision(post).content_number - 1
        if previous_number == 0:
            raise NothingToUndoError(f"post_id={post.id} has the content of its first revision")
        restore_revision(post, post.revisions.get(number=previous_number), author=author)
        return post
