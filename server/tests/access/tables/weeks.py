from tests.access.rules import MEMBERS, Call, Rule
from tests.factories import IdeaFactory, PostFactory
from weekvoice.drafting.models import GenerationJob

WEEK = {"weekStart": "2027-01-11"}


def build_job_call(scenario):
    job = GenerationJob.objects.create(
        workspace=scenario.workspace, brand_ids=[scenario.brand.id], week_start=WEEK["weekStart"]
    )
    return Call(path={"job_id": job.id})


def build_dismissal_call(scenario):
    idea = IdeaFactory(workspace=scenario.workspace)
    return Call(path={"post_id": PostFactory(channel=scenario.channel, source_idea=idea).id})


RULES = [
    Rule(
        "GET /weeks/opening", MEMBERS, lambda scenario: Call(query={"brandId": scenario.brand.id})
    ),
    Rule(
        "GET /weeks/overview",
        MEMBERS,
        lambda scenario: Call(query={**WEEK, "brandId": scenario.brand.id}),
    ),
    Rule(
        "POST /weeks/generate",
        MEMBERS,
        lambda scenario: Call(body={**WEEK, "brandId": scenario.brand.id}),
    ),
    Rule("GET /generation-jobs/{job_id}", MEMBERS, build_job_call),
    Rule("POST /posts/{post_id}/dismiss-material", MEMBERS, build_dismissal_call),
    Rule(
        "GET /posts/{post_id}/prompt-records",
        MEMBERS,
        lambda scenario: Call(path={"post_id": scenario.post.id}),
    ),
    Rule(
        "GET /free-slots", MEMBERS, lambda scenario: Call(query={"channelId": scenario.channel.id})
    ),
]
