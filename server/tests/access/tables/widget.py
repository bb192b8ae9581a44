from tests.access.rules import MEMBERS, Call, Rule
from tests.factories import PostFactory
from weekvoice.posts.models import PostStatus


def build_list_call(scenario):
    PostFactory(channel=scenario.channel, status=PostStatus.APPROVED)
    return Call()


RULES = [Rule("GET /upcoming-posts", MEMBERS, build_list_call)]
