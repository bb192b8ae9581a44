import pytest

from weekvoice.brands.limits import NETWORK_LIMITS
from weekvoice.uploads.blockers import Blocker, list_media_blockers, list_option_blockers
from weekvoice.uploads.models import Media

YOUTUBE_OPTIONS = {"title": "Studio tour", "visibility": "public", "made_for_kids": False}


def build_image(width=1080, height=1350):
    return Media(kind="image", width=width, height=height)


def build_video(duration_seconds=30, byte_count=1000):
    return Media(kind="video", duration_seconds=duration_seconds, byte_count=byte_count)


@pytest.mark.parametrize(
    ("network", "media"),
    [
        ("linkedin_profile", []),
        ("linkedin_profile", [build_image(1080, 1920)]),
        ("instagram", [build_image(1080, 1350), build_image(1080, 566)]),
        ("instagram", [build_video(3)]),
        ("youtube", [build_video()]),
    ],
)
def test_acceptable_media_has_no_blocker(network, media):
    assert list_media_blockers(NETWORK_LIMITS[network], media) == []


@pytest.mark.parametrize(
    ("network", "media", "expected_blocker"),
    [
        ("instagram", [], Blocker("needs_image")),
        ("tiktok", [], Blocker("needs_video")),
        ("youtube", [build_image()], Blocker("needs_video")),
        ("instagram", [build_image()] * 11, Blocker("too_many_images", {"limit": 10})),
        ("fb_page", [build_video()] * 2, Blocker("too_many_videos")),
        ("fb_page", [build_image(), build_video()], Blocker("mixed_media")),
        ("instagram", [build_image(1080, 1920)], Blocker("image_ratio", {"position": 1})),
        (
            "instagram",
            [build_image(), build_image(3000, 1000)],
            Blocker("image_ratio", {"position": 2}),
        ),
        ("instagram", [build_video(2.9)], Blocker("video_too_short", {"limit": 3})),
        ("tiktok", [build_video(601)], Blocker("video_too_long", {"limit": 10})),
        ("instagram", [build_video(30, 300_000_001)], Blocker("video_too_large", {"limit": 300})),
    ],
)
def test_unacceptable_media_names_its_blocker(network, media, expected_blocker):
    assert list_media_blockers(NETWORK_LIMITS[network], media) == [expected_blocker]


@pytest.mark.parametrize(
    ("options", "expected_codes"),
    [
        (YOUTUBE_OPTIONS, []),
        (
            {},
            ["youtube_title_required", "youtube_visibility_required", "youtube_audience_required"],
        ),
        ({**YOUTUBE_OPTIONS, "title": "  "}, ["youtube_title_required"]),
        ({**YOUTUBE_OPTIONS, "title": "Before > after"}, ["youtube_title_invalid"]),
        ({**YOUTUBE_OPTIONS, "tags": ["a" * 249, "b" * 250]}, []),
        ({**YOUTUBE_OPTIONS, "tags": ["a " + "a" * 247, "b" * 250]}, ["youtube_tags_too_long"]),
    ],
)
def test_youtube_option_blockers(options, expected_codes):
    assert [blocker.code for blocker in list_option_blockers("youtube", options)] == expected_codes


@pytest.mark.parametrize(
    ("options", "expected_codes"),
    [
        ({"privacy_level": "SELF_ONLY"}, []),
        ({}, ["tiktok_privacy_required"]),
        ({"privacy_level": "SELF_ONLY", "is_commercial": True}, ["tiktok_disclosure_required"]),
        ({"privacy_level": "SELF_ONLY", "is_branded_content": True}, ["tiktok_branded_private"]),
    ],
)
def test_tiktok_option_blockers(options, expected_codes):
    assert [blocker.code for blocker in list_option_blockers("tiktok", options)] == expected_codes
