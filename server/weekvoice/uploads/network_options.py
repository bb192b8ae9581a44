"""The values of `Post.network_options`, which only YouTube and TikTok use."""

from django.db import models

MAX_YOUTUBE_TITLE_LENGTH = 100
MAX_YOUTUBE_TAGS_LENGTH = 500
YOUTUBE_FORBIDDEN_CHARACTERS = frozenset("<>")


class YouTubeVisibility(models.TextChoices):
    PUBLIC = "public"
    UNLISTED = "unlisted"
    PRIVATE = "private"


class TikTokPrivacyLevel(models.TextChoices):
    PUBLIC_TO_EVERYONE = "PUBLIC_TO_EVERYONE"
    MUTUAL_FOLLOW_FRIENDS = "MUTUAL_FOLLOW_FRIENDS"
    FOLLOWER_OF_CREATOR = "FOLLOWER_OF_CREATOR"
    SELF_ONLY = "SELF_ONLY"


def count_youtube_tag_characters(tags: list[str]) -> int:
    """YouTube counts the separating commas, and quotes around each tag that contains a space."""
    return len(",".join(f'"{tag}"' if " " in tag else tag for tag in tags))
