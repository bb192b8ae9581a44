from collections.abc import Sequence
from dataclasses import asdict, dataclass
from uuid import UUID

from weekvoice.brands.limits import get_channel_limits
from weekvoice.posts.blockers import list_content_blockers
from weekvoice.posts.revisions import PostContent
from weekvoice.reviews.quick_posts.errors import QuickPostBlockedError
from weekvoice.uploads.blockers import Blocker
from weekvoice.uploads.selectors import list_media


@dataclass(frozen=True)
class ChannelCheck:
    channel_id: UUID
    max_text_length: int
    blockers: list[Blocker]


def check_contents(workspace_id: UUID, contents: Sequence[PostContent]) -> list[ChannelCheck]:
    """`contents` is not empty, and its items share their media."""
    media = list_media(workspace_id, contents[0].media_ids)
    return [
        ChannelCheck(
            content.channel.id,
            get_channel_limits(content.channel).max_text_length,
            list_content_blockers(content.channel, content.text, media, content.network_options),
        )
        for content in contents
    ]


def require_valid_contents(workspace_id: UUID, contents: Sequence[PostContent]) -> None:
    failed_checks = [check for check in check_contents(workspace_id, contents) if check.blockers]
    if failed_checks:
        raise QuickPostBlockedError(
            f"channel_count={len(failed_checks)} of the selected channels have blockers",
            channels=[asdict(check) for check in failed_checks],
        )
