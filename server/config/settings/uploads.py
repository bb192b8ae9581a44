"""Settings of media storage."""

from config.env import SERVER_DIRECTORY, env

MEDIA_ROOT: str = env.str("MEDIA_ROOT", default=str(SERVER_DIRECTORY / "var" / "media"))
