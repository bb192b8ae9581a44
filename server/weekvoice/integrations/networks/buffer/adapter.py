from collections.abc import Iterator
from typing import Any

from weekvoice.integrations.errors import OutcomeUnknownError, PermanentError
from weekvoice.integrations.fetching import iterate_items
from weekvoice.integrations.networks.adapter import NetworkAdapter
from weekvoice.integrations.networks.buffer import operations
from weekvoice.integrations.networks.buffer.client import BufferClient, Result
from weekvoice.integrations.networks.buffer.oauth import BufferProvider
from weekvoice.integrations.networks.errors import (
    AccessDeniedError,
    FailureReason,
    PostRejectedError,
)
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

PAGE_SIZE = 50
# The other services need fields that a post does not have, such as a Pinterest board.
SERVICE_NAMES = {
    "bluesky": "Bluesky",
    "facebook": "Facebook",
    "instagram": "Instagram",
    "linkedin": "LinkedIn",
    "mastodon": "Mastodon",
    "threads": "Threads",
    "tiktok": "TikTok",
    "twitter": "X",
}
# Pairs of service and channel type for which Buffer only reminds a person to post.
REMINDER_ONLY_CHANNELS = {("facebook", "group"), ("instagram", "profile")}
REASONS_BY_ERROR_TYPE = {
    "InvalidInputError": FailureReason.CONTENT_REJECTED,
    "LimitReachedError": FailureReason.DAILY_LIMIT_REACHED,
    "NotFoundError": FailureReason.ACCESS_DENIED,
    "RestProxyError": FailureReason.PROVIDER_REJECTED,
    "UnauthorizedError": FailureReason.ACCESS_DENIED,
}


def list_usable_channels(client: BufferClient, organization_id: str) -> list[operations.Channel]:
    data = client.execute_operation(
        operations.CHANNELS_QUERY,
        Result[operations.ChannelsData],
        input={"organizationId": organization_id},
    )
    return [
        channel
        for channel in data.channels
        if channel.service in SERVICE_NAMES
        and (channel.service, channel.type) not in REMINDER_ONLY_CHANNELS
        and not (channel.is_disconnected or channel.is_locked)
    ]


def build_image_asset(image: MediaFile) -> dict[str, Any]:
    metadata = {"metadata": {"altText": image.alt_text}} if image.alt_text else {}
    return {"image": {"url": image.url, **metadata}}


def build_post_input(access: ChannelAccess, post: OutgoingPost) -> dict[str, Any]:
    post_input: dict[str, Any] = {
        "channelId": access.external_id,
        "schedulingType": "automatic",
        # The schedule stays here, so a withdrawn approval needs no call to Buffer.
        "mode": "shareNow",
        "text": post.text,
        "assets": [build_image_asset(image) for image in post.images],
    }
    if post.video:
        post_input["assets"] = [{"video": {"url": post.video.url}}]
    match access.details["service"]:
        case "facebook":
            post_input["metadata"] = {"facebook": {"type": "post"}}
        case "instagram":
            post_type = "reel" if post.video else "post"
            post_input["metadata"] = {"instagram": {"type": post_type, "shouldShareToFeed": True}}
    return post_input


def iterate_channel_posts(access: ChannelAccess, **filters: Any) -> Iterator[PastPost]:
    posts_input = {
        "organizationId": access.details["organization_id"],
        "filter": {"channelIds": [access.external_id], **filters},
        "sort": [{"field": "createdAt", "direction": "desc"}],
    }
    client = BufferClient(access.access_token)

    def fetch_page(cursor: str) -> tuple[list[operations.Post], str | None]:
        page = client.execute_operation(
            operations.POSTS_QUERY,
            Result[operations.PostsData],
            input=posts_input,
            first=PAGE_SIZE,
            after=cursor or None,
        ).posts
        next_cursor = page.page_info.end_cursor if page.page_info.has_next_page else None
        return [edge.node for edge in page.edges or []], next_cursor

    for post in iterate_items(fetch_page):
        yield PastPost(post.id, post.external_link or "", post.text, post.created_at)


class BufferAdapter(NetworkAdapter):
    """The ids of channels and posts are Buffer's own, not those of the network behind it."""

    provider = BufferProvider()

    def list_accounts(self, access_token: str) -> list[NetworkAccount]:
        client = BufferClient(access_token)
        data = client.execute_operation(operations.ACCOUNT_QUERY, Result[operations.AccountData])
        return [
            NetworkAccount(
                "scheduler",
                channel.id,
                f"{channel.name} ({SERVICE_NAMES[channel.service]})",
                {"organization_id": organization.id, "service": channel.service},
            )
            for organization in data.account.organizations
            for channel in list_usable_channels(client, organization.id)
        ]

    def check_access(self, access: ChannelAccess) -> None:
        client = BufferClient(access.access_token)
        channels = list_usable_channels(client, access.details["organization_id"])
        if access.external_id not in {channel.id for channel in channels}:
            raise AccessDeniedError(
                f"channel_id={access.external_id} is removed, locked or disconnected in Buffer"
            )

    def send_post(self, access: ChannelAccess, post: OutgoingPost) -> Receipt:
        client = BufferClient(access.access_token)
        action = client.execute_operation(
            operations.CREATE_POST_MUTATION,
            Result[operations.CreatePostData],
            input=build_post_input(access, post),
            is_repeatable=False,
        ).create_post
        if action.post:
            return Receipt(action.post.id)
        message = f"createPost returned __typename={action.type_name}"
        if action.type_name in REASONS_BY_ERROR_TYPE:
            raise PermanentError(message, reason=REASONS_BY_ERROR_TYPE[action.type_name])
        raise OutcomeUnknownError(message)

    def confirm_post(self, access: ChannelAccess, receipt: Receipt) -> RemotePost | Receipt:
        client = BufferClient(access.access_token)
        post = client.execute_operation(
            operations.POST_QUERY, Result[operations.PostData], input={"id": receipt.id}
        ).post
        if post.status == "error":
            raise PostRejectedError(f"Buffer's post_id={post.id} has status=error")
        return RemotePost(post.id, post.external_link or "") if post.status == "sent" else receipt

    def find_post(
        self, access: ChannelAccess, post: OutgoingPost, lookup: PostLookup
    ) -> Receipt | None:
        match = lookup.find_match(post.text, iterate_channel_posts(access))
        return Receipt(match.external_id) if match else None

    def iterate_posts(self, access: ChannelAccess) -> Iterator[PastPost]:
        return iterate_channel_posts(access, status=["sent"])
