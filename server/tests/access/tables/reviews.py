from tests.access.rules import APPROVERS, MEMBERS, Call, Rule
from tests.factories import PostFactory
from weekvoice.posts.models import PostStatus


def build_decision_call(scenario):
    return Call(path={"post_id": scenario.post.id}, body={"revision": 1})


def build_change_request_call(scenario):
    post = PostFactory(channel=scenario.channel, status=PostStatus.IN_REVIEW)
    return Call(path={"post_id": post.id}, body={"revision": 1, "comment": "Shorter, please."})


def build_batch_call(scenario):
    return Call(body={"posts": [{"id": scenario.post.id, "revision": 1}]})


RULES = [
    Rule("POST /posts/{post_id}/submit", MEMBERS, build_decision_call),
    Rule("POST /posts/{post_id}/approve", APPROVERS, build_decision_call),
    Rule("POST /posts/{post_id}/request-changes", APPROVERS, build_change_request_call),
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
]
