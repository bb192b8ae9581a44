from tests.access.rules import APPROVERS, MEMBERS, Call, Rule
from tests.factories import PostFactory
from weekvoice.scheduling.post_moves import update_post_times

MONTH = {"startDate": "2027-01-01", "endDate": "2027-01-31"}
MONDAY = "2027-01-11"


def build_blocked_day_call(scenario):
    return Call(path={"blocked_day_id": scenario.workspace.special_days.create(date=MONDAY).id})


def build_moved_post_call(scenario):
    post = PostFactory(channel=scenario.channel, time_reason="default_time")
    scenario.workspace.special_days.create(date=MONDAY)
    update_post_times([scenario.brand])
    return Call(path={"post_id": post.id})


RULES = [
    Rule(
        "GET /calendar",
        MEMBERS,
        lambda scenario: Call(query={**MONTH, "brandId": scenario.brand.id}),
    ),
    Rule(
        "POST /blocked-days",
        APPROVERS,
        lambda scenario: Call(body={"date": MONDAY, "brandId": scenario.brand.id}),
    ),
    Rule("DELETE /blocked-days/{blocked_day_id}", APPROVERS, build_blocked_day_call),
    Rule("GET /travel-notices", MEMBERS),
    Rule("POST /posts/{post_id}/post-anyway", MEMBERS, build_moved_post_call),
    Rule(
        "DELETE /posts/{post_id}/city-flags",
        MEMBERS,
        lambda scenario: Call(path={"post_id": scenario.post.id}),
    ),
]
