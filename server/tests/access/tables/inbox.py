from tests.access.rules import APPROVERS, MEMBERS, Call, Rule
from tests.stats.support import connect_channel, create_published_post
from weekvoice.inbox.collection import collect_post_comments


def create_comment_id(scenario):
    channel = connect_channel(scenario.brand, "fb_page")
    post = create_published_post(channel, external_post_id=f"{channel.id}-comments-fb_page")
    return collect_post_comments(channel, post)[0]


def build_list_call(scenario):
    create_comment_id(scenario)
    return Call()


def build_comment_call(scenario):
    return Call(path={"comment_id": create_comment_id(scenario)}, body={"text": "Thank you."})


RULES = [
    Rule("GET /inbox", MEMBERS, build_list_call),
    Rule("GET /inbox/summary", MEMBERS, build_list_call),
    Rule("PUT /inbox/{comment_id}/draft", MEMBERS, build_comment_call),
    Rule("POST /inbox/{comment_id}/suggestion", MEMBERS, build_comment_call),
    Rule("POST /inbox/{comment_id}/reply", APPROVERS, build_comment_call),
    Rule("PUT /inbox/{comment_id}/dismissal", MEMBERS, build_comment_call),
    Rule("DELETE /inbox/{comment_id}/dismissal", MEMBERS, build_comment_call),
]
