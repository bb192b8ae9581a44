from tests.access.rules import MANAGERS, MEMBERS, Audience, Call, Rule
from tests.factories import MembershipFactory, SourceFactory
from tests.sources.support import build_connection_fields


def create_source_path(scenario, membership):
    source = SourceFactory(
        workspace=scenario.workspace, user=membership.user, provider="feed", kind="news"
    )
    return {"source_id": source.id}


def build_colleague_call(scenario, body=None):
    colleague = MembershipFactory(workspace=scenario.workspace)
    return Call(path=create_source_path(scenario, colleague), body=body)


def build_own_call(scenario, body=None):
    return Call(path=create_source_path(scenario, scenario.membership), body=body)


def build_list_call(scenario):
    create_source_path(scenario, scenario.membership)
    return Call()


def build_connect_call(scenario):
    fields = build_connection_fields(scenario.membership, "feed")
    return Call(body={"provider": "feed", "brandIds": [scenario.brand.id], **fields})


def build_reconnect_call(scenario):
    return build_own_call(scenario, build_connection_fields(scenario.membership, "feed"))


RULES = [
    Rule("GET /source-providers", MEMBERS),
    Rule(
        "POST /source-authorizations", MEMBERS, lambda _scenario: Call(body={"provider": "gmail"})
    ),
    Rule("GET /sources", MEMBERS, build_list_call),
    Rule("POST /sources", MEMBERS, build_connect_call),
    Rule("GET /sources/{source_id}/details", MEMBERS, build_own_call),
    Rule("PUT /sources/{source_id}/credential", MEMBERS, build_reconnect_call),
    Rule(
        "PUT /sources/{source_id}/brands",
        MANAGERS,
        lambda scenario: build_colleague_call(scenario, {"brandIds": [scenario.brand.id]}),
    ),
    Rule("POST /sources/{source_id}/sync", MANAGERS, build_colleague_call),
    Rule("DELETE /sources/{source_id}", MANAGERS, build_colleague_call, is_open_after_expiry=True),
    Rule(
        "GET /oauth/{client_name}/callback",
        Audience.PUBLIC,
        lambda _scenario: Call(path={"client_name": "google"}),
    ),
]
