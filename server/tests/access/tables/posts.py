from tests.access.rules import MEMBERS, Call, Rule
from weekvoice.posts.revisions import save_revision
from weekvoice.posts.transitions import update_post_fields


def call_with_post(**body):
    return lambda scenario: Call(path={"post_id": scenario.post.id}, body=body or None)


def build_undo_call(scenario):
    save_revision(scenario.post.id, author=None, base_revision=1, text="Edited")
    return call_with_post(baseRevision=2)(scenario)


def build_opening_line_call(scenario):
    update_post_fields(scenario.post, opening_lines=["Another opening."])
    return call_with_post(baseRevision=1, index=0)(scenario)


RULES = [
    Rule(
        "GET /posts",
        MEMBERS,
        lambda _scenario: Call(query={"startDate": "2027-01-11", "endDate": "2027-01-17"}),
    ),
    Rule("POST /posts", MEMBERS, lambda scenario: Call(body={"channelId": scenario.channel.id})),
    Rule("GET /posts/{post_id}", MEMBERS, call_with_post()),
    Rule("DELETE /posts/{post_id}", MEMBERS, call_with_post()),
    Rule(
        "PUT /posts/{post_id}/time",
        MEMBERS,
        call_with_post(localDate="2027-01-13", localTime="10:15"),
    ),
    Rule("PUT /posts/{post_id}/slot", MEMBERS, call_with_post(localDate="2027-01-13")),
    Rule(
        "POST /posts/{post_id}/duplicate",
        MEMBERS,
        lambda scenario: call_with_post(channelId=scenario.channel.id)(scenario),
    ),
    Rule("POST /posts/{post_id}/revisions", MEMBERS, call_with_post(baseRevision=1, text="Edited")),
    Rule("POST /posts/{post_id}/undo", MEMBERS, build_undo_call),
    Rule("PUT /posts/{post_id}/opening-line", MEMBERS, build_opening_line_call),
    Rule(
        "POST /posts/{post_id}/replace-placeholder",
        MEMBERS,
        call_with_post(baseRevision=1, placeholder="[CLIENT]", replacement="a client"),
    ),
    Rule("POST /posts/{post_id}/rewrite", MEMBERS, call_with_post(baseRevision=1, kind="shorter")),
]
