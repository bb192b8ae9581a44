from dev.seed.channels import connect_to_standin
from dev.standins.grants import DEFAULT_ACCOUNT
from dev.standins.services.networks.accounts import Login
from tests.access.rules import APPROVERS, MANAGERS, MEMBERS, Audience, Call, Rule
from tests.connections.support import give_consent
from tests.factories import ChannelFactory, PostFactory
from weekvoice.connections.authorization import start_authorization
from weekvoice.integrations.networks.tiktok.oauth import TikTokProvider


def create_channel(scenario, network):
    return connect_to_standin(ChannelFactory(brand=scenario.brand, network=network))


def build_channel_call(scenario):
    return Call(path={"channel_id": create_channel(scenario, "tiktok").id})


def build_failed_post_call(scenario):
    post = PostFactory(channel=create_channel(scenario, "fb_page"), status="failed")
    return Call(path={"post_id": post.id}, body={"revision": 1})


def build_consent_call(scenario):
    context = {"brand_id": scenario.brand.id, "network": "tiktok", "channel_id": None}
    url = start_authorization(
        scenario.membership, TikTokProvider(), purpose="channel", context=context
    )
    external_ids = [Login(DEFAULT_ACCOUNT).tiktok_open_id]
    return Call(body={"resultId": give_consent(url), "externalIds": external_ids})


RULES = [
    Rule(
        "POST /channel-authorizations",
        MANAGERS,
        lambda scenario: Call(body={"brandId": scenario.brand.id, "network": "tiktok"}),
    ),
    Rule("POST /channel-authorizations/accounts", MANAGERS, build_consent_call),
    Rule("POST /channel-connections", MANAGERS, build_consent_call),
    Rule("GET /channel-connections", MEMBERS),
    Rule(
        "DELETE /channels/{channel_id}/connection",
        MANAGERS,
        build_channel_call,
        is_open_after_expiry=True,
    ),
    Rule("POST /channels/{channel_id}/history-import", MEMBERS, build_channel_call),
    Rule("GET /channels/{channel_id}/tiktok-creator", MEMBERS, build_channel_call),
    Rule(
        "GET /posts/{post_id}/publication",
        MEMBERS,
        lambda scenario: Call(path={"post_id": scenario.post.id}),
    ),
    Rule("POST /posts/{post_id}/retry", APPROVERS, build_failed_post_call),
    Rule("POST /posts/{post_id}/mark-published", APPROVERS, build_failed_post_call),
    Rule("GET /health", Audience.PUBLIC),
]
