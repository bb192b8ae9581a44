from uuid import uuid4

import pytest
from django.utils import timezone

from tests.factories import ChannelFactory, MediaFactory, PostFactory, PublishedPostFactory
from tests.support import run_concurrently
from weekvoice.brands.models import Network
from weekvoice.core.errors import NotFoundError
from weekvoice.posts import errors
from weekvoice.posts.models import Post, PostStatus
from weekvoice.posts.revisions import PostContent, can_undo, save_revision, undo_revision
from weekvoice.posts.services import PostTime, create_post, delete_post
from weekvoice.posts.transitions import UNPUBLISHED_STATUSES
from weekvoice.uploads.errors import MediaNotFoundError


def edit_post(post, **changes):
    return save_revision(post.id, author=post.created_by, base_revision=post.revision, **changes)


def undo_edit(post):
    return undo_revision(post.id, author=post.created_by, base_revision=post.revision)


def create_text_post(channel, text, **options):
    content = PostContent(channel=channel, text=text)
    return create_post(content, PostTime(timezone.now()), author=None, **options)


def test_create_post_stores_first_revision(channel):
    post = create_text_post(channel, "First")

    assert list(post.revisions.values_list("number", "text")) == [(1, "First")]


def test_create_post_replay_keeps_later_edit(channel):
    post_id = uuid4()
    edit_post(create_text_post(channel, "First", post_id=post_id), text="Second")

    create_text_post(channel, "First", post_id=post_id)

    assert Post.objects.get().text == "Second"


def test_create_post_refuses_id_of_another_workspace(channel):
    with pytest.raises(NotFoundError):
        create_text_post(channel, "First", post_id=PostFactory().id)


@pytest.mark.parametrize("status", sorted(UNPUBLISHED_STATUSES))
def test_save_revision_returns_post_to_draft(channel, status):
    post = edit_post(PostFactory(channel=channel, status=status, text="10 %"), text="40 %")

    assert (post.status, post.revision, post.text) == (PostStatus.DRAFT, 2, "40 %")


def test_save_revision_without_change_keeps_approval(channel):
    post = PostFactory(channel=channel, status=PostStatus.SCHEDULED)

    assert edit_post(post, text=post.text).status == PostStatus.SCHEDULED


def test_save_revision_replay_stores_nothing(channel):
    post = PostFactory(channel=channel)
    edit_post(post, text="Second")

    assert edit_post(post, text="Second").revision == 2


def test_save_revision_accepts_one_of_two_concurrent_edits(transactional_db):
    post = PostFactory()

    def try_edit(text):
        try:
            return edit_post(post, text=text).text
        except errors.RevisionConflictError as error:
            return error.details["text"]

    texts = run_concurrently(lambda: try_edit("Phone"), lambda: try_edit("Tablet"))

    assert texts in (["Phone", "Phone"], ["Tablet", "Tablet"])


def test_save_revision_refuses_published_post(channel):
    with pytest.raises(errors.PostPublishedError):
        edit_post(PublishedPostFactory(channel=channel), text="Second")


def test_save_revision_refuses_post_held_by_dispatcher(channel):
    post = PostFactory(channel=channel, publishing_started_at=timezone.now())

    with pytest.raises(errors.PostPublishingError):
        edit_post(post, text="Second")


def test_delete_post_refuses_post_held_by_dispatcher(channel):
    post = PostFactory(channel=channel, publishing_started_at=timezone.now())

    with pytest.raises(errors.PostPublishingError):
        delete_post(post.id)


def test_save_revision_refuses_channel_of_another_brand(channel, workspace):
    other_channel = ChannelFactory(brand__workspace=workspace)

    with pytest.raises(errors.ChannelUnavailableError):
        edit_post(PostFactory(channel=channel), channel=other_channel)


def test_save_revision_refuses_media_of_another_workspace(channel):
    with pytest.raises(MediaNotFoundError):
        edit_post(PostFactory(channel=channel), media_ids=[MediaFactory().id])


def test_save_revision_drops_options_of_previous_network(channel, brand):
    youtube_channel = ChannelFactory(brand=brand, network=Network.YOUTUBE)
    post = PostFactory(channel=youtube_channel, network_options={"title": "Title"})

    assert edit_post(post, channel=channel).network_options == {}


def test_save_revision_keeps_generated_flag_when_only_media_changes(channel, workspace):
    post = create_text_post(channel, "AI text", is_generated=True)

    edit_post(post, media_ids=[MediaFactory(workspace=workspace).id])

    assert post.revisions.get(number=2).is_generated


def test_undo_revision_goes_back_one_step_per_call(channel):
    post = edit_post(edit_post(PostFactory(channel=channel, text="A"), text="B"), text="C")

    first_undo = undo_edit(post)
    second_undo = undo_edit(first_undo)

    assert (first_undo.text, second_undo.text, can_undo(second_undo)) == ("B", "A", False)


def test_undo_revision_skips_edit_that_was_already_undone(channel):
    post = edit_post(edit_post(PostFactory(channel=channel, text="A"), text="B"), text="C")
    post = edit_post(undo_edit(post), text="D")

    first_undo = undo_edit(post)

    assert (first_undo.text, undo_edit(first_undo).text) == ("B", "A")


def test_undo_revision_refuses_first_revision(channel):
    with pytest.raises(errors.NothingToUndoError):
        undo_edit(PostFactory(channel=channel))


def test_undo_revision_does_not_restore_removed_channel(channel, brand):
    removed_channel = ChannelFactory(brand=brand, is_archived=True)
    post = edit_post(PostFactory(channel=removed_channel), channel=channel)

    assert undo_edit(post).channel == channel
