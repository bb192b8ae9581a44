"""Puts real values into generated requests, which would otherwise all end as 400 or 404."""

import orjson

from dev.seed.steps.s60_team import REVIEW_TOKEN
from tests.access.endpoints import load_rules
from tests.access.rules import Scenario
from tests.factories import BrandFactory, PostFactory
from weekvoice.accounts.models import User
from weekvoice.api.common.json_codec import convert_to_camel_case
from weekvoice.brands.models import Brand, Channel
from weekvoice.ideas.models import Idea
from weekvoice.inbox.models import InboxComment
from weekvoice.posts.models import Post
from weekvoice.reports.models import NotionExport, Report
from weekvoice.sources.models import Source
from weekvoice.uploads.models import DesignConnection, Media

SEEDED_VALUE_PROBABILITY = 0.9
VALID_VALUE_PROBABILITY = 0.5
BOUNDARY_VALUE_PROBABILITY = 0.2
# Random generation rarely reaches the limits of `datetime` and of PostgreSQL's types.
BOUNDARY_VALUES_BY_TYPE = {
    int: [-1, 0, 2**15, 2**31, 2**63],
    str: [
        "a\0b",
        "x" * 3000,
        "0000-01",
        "9999-12",
        "0001-01-01",
        "2100-12-31",
        "9999-12-31",
        "0001-01-01T00:00:00+14:00",
        "9999-12-31T23:59:59Z",
    ],
}
MODELS_BY_NAME = {
    "brandId": Brand,
    "brandIds": Brand,
    "channelId": Channel,
    "commentId": InboxComment,
    "followedUserId": User,
    "ideaId": Idea,
    "mediaId": Media,
    "mediaIds": Media,
    "postId": Post,
    "sourceId": Source,
    "userId": User,
    "id": Post,
}
DATES = ["2026-12-28", "2027-01-04", "2027-01-08", "2027-01-11", "2027-01-31", "2027-03-28"]
RULES_BY_LABEL = {convert_to_camel_case(rule.endpoint): rule for rule in load_rules()}


def list_seeded_values():
    ids_by_name = {
        name: [str(row.id) for row in model.objects.order_by("created_at").only("id")]
        for name, model in MODELS_BY_NAME.items()
    }
    dates_by_name = dict.fromkeys(["date", "startDate", "endDate", "weekStart"], DATES)
    return {**ids_by_name, **dates_by_name, "revision": [1, 1, 2], "token": [REVIEW_TOKEN]}


def build_valid_values(operation, workspace):
    """Returns the values of the request that succeeds in the role matrix, and creates its rows."""
    if operation.path.startswith("/reviews/"):
        post = (
            workspace.review_links.get().posts.filter(status="in_review").earliest("scheduled_at")
        )
        return {"postId": str(post.id), "revision": post.revision}
    # The rules create their own rows of these models, which would collide with the seeded ones.
    for model in (DesignConnection, NotionExport, Report):
        model.objects.all().delete()
    post = PostFactory(channel__brand=BrandFactory(workspace=workspace, name="Fuzzing"))
    membership = workspace.memberships.get(user=workspace.owner)
    scenario = Scenario(workspace, membership, post.brand, post.channel, post)
    call = RULES_BY_LABEL[operation.label].build_call(scenario)
    path_values = {convert_to_camel_case(name): value for name, value in call.path.items()}
    body = call.body if call.body and call.format == "json" else {}
    return orjson.loads(orjson.dumps({**path_values, **call.query, **body}))


class RealValues:
    def __init__(self, operation, workspace):
        self.seeded_values = list_seeded_values()
        self.valid_values = build_valid_values(operation, workspace)

    def replace_values(self, value, random, name=None):
        if type(value) in BOUNDARY_VALUES_BY_TYPE and random.random() < BOUNDARY_VALUE_PROBABILITY:
            return random.choice(BOUNDARY_VALUES_BY_TYPE[type(value)])
        if name in self.valid_values and random.random() < VALID_VALUE_PROBABILITY:
            return self.valid_values[name]
        if isinstance(value, dict):
            return {key: self.replace_values(item, random, key) for key, item in value.items()}
        if isinstance(value, list):
            return [self.replace_values(item, random, name) for item in value]
        if name in self.seeded_values and random.random() < SEEDED_VALUE_PROBABILITY:
            return random.choice(self.seeded_values[name])
        return value
