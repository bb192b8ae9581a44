from datetime import date

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from tests.factories import PublishedPostFactory
from tests.voice.support import get_voice_path, import_texts
from weekvoice.voice import services
from weekvoice.voice.models import SampleOrigin
from weekvoice.voice.past_posts import PastPost, split_pasted_posts
from weekvoice.voice.services import ImportResult, import_samples

TEXT = "Say the number, then wait."


def list_sample_texts(client, brand):
    samples = client.get(f"{get_voice_path(brand)}/samples").json()["results"]
    return [sample["text"] for sample in samples]


@pytest.mark.parametrize("separator", ["\n---\n", "\r\n\r\n ----- \r\n", "\n—-\n", "\n\n \n"])
def test_splits_pasted_text_at_separator(separator):
    posts = split_pasted_posts(f"One\n\nStill one{separator}Two")

    assert posts == [PastPost("One\n\nStill one"), PastPost("Two")]


def test_pasted_post_becomes_sample(client, brand):
    client.post(f"{get_voice_path(brand)}/samples", {"text": TEXT})

    assert list_sample_texts(client, brand) == [TEXT]


def test_uploaded_export_becomes_samples(client, brand):
    file = SimpleUploadedFile("Shares.csv", f"Date;ShareCommentary\n;{TEXT}".encode())

    client.post(f"{get_voice_path(brand)}/linkedin-export", {"file": file}, format="multipart")

    assert list_sample_texts(client, brand) == [TEXT]


def test_skips_post_that_differs_only_in_links_and_hashtags(brand):
    import_texts(brand, TEXT)

    assert import_texts(brand, f"{TEXT} https://example.org #pricing") == ImportResult(
        duplicate_count=1
    )


def test_skips_post_published_as_unedited_ai_draft(brand, channel):
    PublishedPostFactory(channel=channel, text=TEXT, first_revision__is_generated=True)

    assert import_texts(brand, TEXT) == ImportResult(generated_count=1)


def test_reports_posts_of_unusable_length(brand):
    assert import_texts(brand, "Thanks!", "word " * 2001) == ImportResult(
        too_short_count=1, too_long_count=1
    )


def test_keeps_newest_posts_at_sample_limit(client, brand, monkeypatch):
    monkeypatch.setattr(services, "MAX_SAMPLE_COUNT", 1)
    posts = [PastPost("An old post.", date(2020, 1, 1)), PastPost(TEXT, date(2026, 1, 1))]

    result = import_samples(brand, posts, origin=SampleOrigin.CHANNEL)

    assert result == ImportResult(imported_count=1, over_limit_count=1)
    assert list_sample_texts(client, brand) == [TEXT]


def test_deletes_one_sample(client, brand):
    import_texts(brand, TEXT, "One page is enough.")
    sample = brand.voice_samples.get(text=TEXT)

    client.delete(f"{get_voice_path(brand)}/samples/{sample.id}")

    assert list_sample_texts(client, brand) == ["One page is enough."]
