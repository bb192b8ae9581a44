"""Calls every endpoint as each role, as a non-member, signed out and on an expired plan."""

from collections import Counter
from contextlib import contextmanager
from dataclasses import replace

import pytest
from django.core.cache import cache
from django.db import transaction
from django.utils import timezone

from tests.access.endpoints import list_endpoints, load_rules, send_call
from tests.access.isolation import list_violations, read_all_rows
from tests.access.rules import MEMBERS, Audience, Scenario
from tests.factories import MembershipFactory, PostFactory, WorkspaceFactory
from tests.support import JsonClient, create_client
from weekvoice.api.common.views import UserView
from weekvoice.posts.models import Post
from weekvoice.workspaces.models import Membership

RULES = load_rules()
PROTECTED_RULES = [rule for rule in RULES if rule.allowed != Audience.PUBLIC]
SUCCESS = "success"


@contextmanager
def open_scenario(post_id):
    """Yields freshly loaded rows, and afterwards rolls back whatever the caller changed."""
    cache.clear()
    with transaction.atomic():
        post = Post.objects.select_related("workspace__owner", "brand", "channel").get(id=post_id)
        membership = post.workspace.memberships.get(role="owner")
        yield Scenario(post.workspace, membership, post.brand, post.channel, post)
        transaction.set_rollback(True)


def get_outcome(client, rule, call):
    status_code = send_call(client, rule.endpoint, call).status_code
    return SUCCESS if status_code < 400 else status_code


def call_as_role(rule, scenario, role):
    if role != "owner":
        membership = MembershipFactory(workspace=scenario.workspace, role=role)
        scenario = replace(scenario, membership=membership)
    return get_outcome(create_client(scenario.membership), rule, rule.build_call(scenario))


def call_signed_out(rule, scenario):
    return get_outcome(JsonClient(), rule, rule.build_call(scenario))


def call_after_expiry(rule, scenario):
    call = rule.build_call(scenario)
    owner = scenario.membership.user
    owner.trial_ends_at = timezone.now()
    owner.save(update_fields=["trial_ends_at"])
    return get_outcome(create_client(scenario.membership), rule, call)


def call_with_foreign_workspace_id(rule, scenario):
    unsaved_membership = Membership(workspace=scenario.workspace, user=WorkspaceFactory().owner)
    return get_outcome(create_client(unsaved_membership), rule, rule.build_call(scenario))


def call_with_own_workspace_id(rule, scenario):
    call = rule.build_call(scenario)
    foreign_rows = read_all_rows()
    response = send_call(create_client(WorkspaceFactory().memberships.get()), rule.endpoint, call)
    return list_violations(rule=rule, call=call, response=response, foreign_rows=foreign_rows)


CALLERS = {
    "signed out": call_signed_out,
    "expired plan": call_after_expiry,
    "non-member, foreign workspace id": call_with_foreign_workspace_id,
    "non-member, own workspace id": call_with_own_workspace_id,
}


def call_endpoint(rule, caller, post_id):
    with open_scenario(post_id) as scenario:
        if caller in MEMBERS:
            return call_as_role(rule, scenario, caller)
        return CALLERS[caller](rule, scenario)


def build_expected_outcomes(rule):
    expected = {"signed out": 401, "non-member, own workspace id": []}
    if rule.allowed == Audience.SIGNED_IN:
        return expected | {"owner": SUCCESS, "expired plan": SUCCESS}
    is_open_after_expiry = rule.is_open_after_expiry or rule.endpoint.startswith("GET ")
    return expected | {
        **{role: SUCCESS if role in rule.allowed else 403 for role in MEMBERS},
        "non-member, foreign workspace id": 404,
        "expired plan": SUCCESS if is_open_after_expiry else 402,
    }


def test_every_endpoint_has_one_rule():
    assert Counter(rule.endpoint for rule in RULES) == {name: 1 for name, _ in list_endpoints()}


def test_only_the_listed_endpoints_are_public():
    expected = {rule.endpoint for rule in RULES if rule.allowed == Audience.PUBLIC}

    assert {name for name, view in list_endpoints() if not issubclass(view, UserView)} == expected


@pytest.mark.usefixtures("standins")
@pytest.mark.parametrize("rule", PROTECTED_RULES, ids=lambda rule: rule.endpoint)
def test_endpoint_admits_only_the_allowed_callers(rule, channel):
    post = PostFactory(channel=channel)
    expected = build_expected_outcomes(rule)

    assert {caller: call_endpoint(rule, caller, post.id) for caller in expected} == expected
