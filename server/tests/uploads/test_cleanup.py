import os
from datetime import timedelta

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone

from tests.factories import MediaFactory, PostFactory
from weekvoice.posts.revisions import save_revision
from weekvoice.posts.tasks import clean_up_media
from weekvoice.uploads.cleanup import delete_workspace_files, list_workspace_files
from weekvoice.uploads.framing import Framing
from weekvoice.uploads.models import Media
from weekvoice.uploads.services import copy_with_framing


@pytest.fixture
def media(workspace):
    media = MediaFactory(workspace=workspace)
    # The file system does not follow the test clock.
    timestamp = timezone.now().timestamp()
    os.utime(media.file.path, (timestamp, timestamp))
    return media


@pytest.fixture
def clean_up_after(clock):
    def run_cleanup(**delay):
        clock.shift(timedelta(**delay))
        clean_up_media()

    return run_cleanup


def test_cleanup_deletes_old_unused_media_with_its_file(media, clean_up_after):
    clean_up_after(days=15)

    assert not Media.objects.exists()
    assert not default_storage.exists(media.file.name)


def test_cleanup_keeps_recent_upload(media, clean_up_after):
    clean_up_after(days=13)

    assert default_storage.exists(Media.objects.get().file.name)


def test_cleanup_keeps_media_of_earlier_revision(media, channel, clean_up_after):
    post = PostFactory(channel=channel, media_ids=[media.id])
    save_revision(post.id, author=None, base_revision=1, media_ids=[])

    clean_up_after(days=15)

    assert default_storage.exists(Media.objects.get().file.name)


def test_cleanup_keeps_original_file_of_used_crop(media, channel, clean_up_after):
    cropped = copy_with_framing(media, Framing("square", "crop"))
    PostFactory(channel=channel, media_ids=[cropped.id])

    clean_up_after(days=15)

    assert default_storage.exists(Media.objects.get().original_file.name)


def test_cleanup_keeps_new_file_without_row(media, clean_up_after):
    media.delete()

    clean_up_after(minutes=5)

    assert default_storage.exists(media.file.name)


def test_cleanup_deletes_files_of_deleted_workspace(media, workspace, clean_up_after):
    workspace.delete()

    clean_up_after(days=1)

    assert not default_storage.exists(media.file.name)


def test_delete_workspace_files_leaves_other_workspaces(media, workspace):
    foreign_media = MediaFactory()

    delete_workspace_files(workspace.id)

    assert list_workspace_files(workspace.id) == []
    assert default_storage.exists(foreign_media.file.name)
