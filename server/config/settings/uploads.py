"""Settings of media storage."""

from config.env import SERVER_DIRECTORY, env

MEDIA_ROOT: str = env.str("MEDIA_ROOT", default=str(SERVER_DIRECTORY / "var" / "media"))
MAX_VIDEO_MEGABYTES: int = env.int("MAX_VIDEO_MEGABYTES", default=500)
MAX_WORKSPACE_MEDIA_GIGABYTES: int = env.int("MAX_WORKSPACE_MEDIA_GIGABYTES", default=20)
# Holds the largest video with its multipart framing, and any other upload if videos are smaller.
MAX_REQUEST_BYTE_COUNT = max(MAX_VIDEO_MEGABYTES + 1, 200) * 1_000_000
