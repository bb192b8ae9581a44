from abc import ABC, abstractmethod
from collections.abc import Iterator

from weekvoice.integrations.networks.errors import MediaRejectedError
from weekvoice.integrations.networks.lookup import PostLookup
from weekvoice.integrations.networks.types import (
    ChannelAccess,
    MediaFile,
    NetworkAccount,
    OutgoingPost,
    PastPost,
    Receipt,
    RemotePost,
)
from weekvoice.integrations.oauth.provider import OAuthProvider


class NetworkAdapter(ABC):
    """One kind of channel. Every method may raise a `ProviderError`.

    Publishing is `prepare_post`, then `send_post`, then `confirm_post` for as long as the result
    is a `Receipt`. Only `send_post` can make a post appear.
    """

    provider: OAuthProvider
    can_list_posts = True

    @abstractmethod
    def list_accounts(self, access_token: str) -> list[NetworkAccount]:
        """Returns every account that a new consent may publish to."""

    @abstractmethod
    def check_access(self, access: ChannelAccess) -> None:
        """Raises `CredentialExpiredError` or `AccessDeniedError` if publishing would."""

    def prepare_post(self, access: ChannelAccess, post: OutgoingPost) -> None:  # noqa: B027
        """Override to upload media beforehand. Safe to repeat; resumes from `post.progress`."""

    @abstractmethod
    def send_post(self, access: ChannelAccess, post: OutgoingPost) -> RemotePost | Receipt:
        """Any error but `OutcomeUnknownError` means that nothing was published."""

    def confirm_post(self, access: ChannelAccess, receipt: Receipt) -> RemotePost | Receipt:
        """Returns `receipt` while processing lasts. Required if `send_post` can return one.

        Raises `PostRejectedError` if the network reports that the post will not appear.
        """
        raise NotImplementedError

    @abstractmethod
    def find_post(
        self, access: ChannelAccess, post: OutgoingPost, lookup: PostLookup
    ) -> RemotePost | Receipt | None:
        """Recovers the result of a `send_post` that got no answer. None means it had no effect.

        Raises `OutcomeUnknownError` where neither can be established.
        """

    @abstractmethod
    def iterate_posts(self, access: ChannelAccess) -> Iterator[PastPost]:
        """Yields the account's posts, newest first, fetching pages as they are consumed."""


def require_video(post: OutgoingPost) -> MediaFile:
    if post.video is None:
        raise MediaRejectedError("the network requires a video, and post.video is None")
    return post.video
