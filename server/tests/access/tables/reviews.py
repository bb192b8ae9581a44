from tests.access.rules import APPROVERS, MEMBERS, Audience, Call, Rule
from tests.factories import PostFactory
from weekvoice.posts.models import PostStatus
from weekvoice.reviews.models import ReviewLink


def build_decision_call(scenario):
    return Call(path={"post_id": scenario.post.id}, body={"revision": 1})


def build_change_request_call(scenario):
    post = PostFactory(channel=scenario.channel, status=PostStatus.IN_REVIEW)
    return Call(path={"post_id": post.id}, body={"revision": 1, "comment": "Shorter, please."})


def build_withdrawal_call(scenario):
    post = PostFactory(channel=scenario.channel, status=PostStatus.IN_REVIEW)
    return Call(path={"post_id": post.id}, body={"revision": 1})


def build_batch_call(scenario):
    return Call(body={"posts": [{"id": scenario.post.id, "revision": 1}]})


def build_link_call(scenario):
    link = ReviewLink.objects.create(
        workspace=scenario.workspace, brand=scenario.brand, created_by=scenario.workspace.owner
    )
    return Call(path={"link_id": link.id})


def build_link_list_call(scenario):
    build_link_call(scenario)
    return Call()


RULES = [
    Rule("POST /posts/{post_id}/submit", MEMBERS, build_decision_call),
    Rule("POST /posts/{post_id}/approve", APPROVERS, build_decision_call),
    Rule("POST /posts/{post_id}/request-changes", APPROVERS, build_change_request_call),
    Rule("POST /posts/{post_id}/withdraw", APPROVERS, build_withdrawal_call),
    Rule(
        "GET /posts/{post_id}/history",
        MEMBERS,
        lambda scenario: Call(path={"post_id": scenario.post.id}),
    ),
    Rule(
        "POST /posts/{post_id}/comments",
        MEMBERS,
        lambda scenario: Call(path={"post_id": scenario.post.id}, body={"text": "Looks good."}),
    ),
    Rule("POST /submissions", MEMBERS, build_batch_call, ignores_foreign_ids=True),
    Rule("POST /approvals", APPROVERS, build_batch_call, ignores_foreign_ids=True),
    Rule(
        "GET /review-queue",
        MEMBERS,
        lambda scenario: Call(query={"weekStart": "2027-01-11", "brandId": scenario.brand.id}),
        ignores_foreign_ids=True,
    ),
    Rule("GET /review-links", APPROVERS, build_link_list_call),
    Rule("POST /review-links", APPROVERS, build_batch_call, ignores_foreign_ids=True),
    Rule("DELETE /review-links/{link_id}", APPROVERS, build_link_call, is_open_after_expiry=True),
    Rule("GET /reviews/{token}", Audience.PUBLIC),
    Rule("POST /reviews/{token}/comment", Audience.PUBLIC),
    Rule("POST /reviews/{token}/approve", Audience.PUBLIC),
    Rule("POST /reviews/{token}/approve-all", Audience.PUBLIC),
    Rule("POST /reviews/{token}/request-changes", Audience.PUBLIC),
]
