from django.utils import timezone

from dev.seed.results import create_analytics_connection
from dev.standins.services.results.google_analytics import PROPERTIES
from tests.access.rules import MANAGERS, MEMBERS, Call, Rule
from tests.connections.support import give_consent
from tests.stats.support import connect_channel, create_stat
from weekvoice.connections.authorization import start_authorization
from weekvoice.integrations.google_analytics import AnalyticsProvider
from weekvoice.stats.analytics_connections import AUTHORIZATION_PURPOSE


def build_stats_call(scenario):
    create_stat(scenario.channel)
    return Call(query={"channelId": scenario.channel.id})


def create_competitor(scenario):
    return scenario.brand.competitors.create(handle="rival", fetched_at=timezone.now())


def build_list_call(scenario):
    create_competitor(scenario)
    create_analytics_connection(scenario.brand)
    return Call()


def build_add_competitor_call(scenario):
    connect_channel(scenario.brand, "instagram")
    return Call(body={"brandId": scenario.brand.id, "handle": "rival"})


def build_consent_body(scenario):
    provider = AnalyticsProvider()
    url = start_authorization(scenario.membership, provider, purpose=AUTHORIZATION_PURPOSE)
    return {"resultId": give_consent(url), "propertyId": next(iter(PROPERTIES))}


RULES = [
    Rule("GET /stats", MEMBERS, build_stats_call, ignores_foreign_ids=True),
    Rule("GET /stats/posts", MEMBERS, build_stats_call, ignores_foreign_ids=True),
    Rule("GET /competitors", MEMBERS, build_list_call),
    Rule("POST /competitors", MEMBERS, build_add_competitor_call),
    Rule(
        "DELETE /competitors/{competitor_id}",
        MEMBERS,
        lambda scenario: Call(path={"competitor_id": create_competitor(scenario).id}),
    ),
    Rule("GET /analytics-connections", MEMBERS, build_list_call),
    Rule("POST /analytics-authorizations", MANAGERS),
    Rule(
        "POST /analytics-authorizations/properties",
        MANAGERS,
        lambda scenario: Call(body=build_consent_body(scenario)),
    ),
    Rule(
        "PUT /brands/{brand_id}/analytics-connection",
        MANAGERS,
        lambda scenario: Call(
            path={"brand_id": scenario.brand.id}, body=build_consent_body(scenario)
        ),
    ),
    Rule(
        "DELETE /brands/{brand_id}/analytics-connection",
        MANAGERS,
        lambda scenario: Call(
            path={"brand_id": create_analytics_connection(scenario.brand).brand_id}
        ),
        is_open_after_expiry=True,
    ),
]
