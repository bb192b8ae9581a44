from tests.access.rules import MEMBERS, Call, Rule
from tests.factories import IdeaFactory

SPLITTABLE_TEXT = "# Ask\nAsk first.\n# Listen\nThen listen.\n# Decide\nDecide last."


def call_with_idea(**body):
    def build_call(scenario):
        idea = IdeaFactory(workspace=scenario.workspace, text=SPLITTABLE_TEXT)
        return Call(path={"idea_id": idea.id}, body=body)

    return build_call


def build_list_call(scenario):
    IdeaFactory(workspace=scenario.workspace)
    return Call()


RULES = [
    Rule("GET /ideas", MEMBERS, build_list_call),
    Rule(
        "POST /ideas",
        MEMBERS,
        lambda scenario: Call(body={"text": "An idea", "brandId": scenario.brand.id}),
    ),
    Rule("GET /ideas/{idea_id}", MEMBERS, call_with_idea()),
    Rule("PUT /ideas/{idea_id}/text", MEMBERS, call_with_idea(text="Edited")),
    Rule(
        "PUT /ideas/{idea_id}/assignment",
        MEMBERS,
        lambda scenario: call_with_idea(channelId=scenario.channel.id)(scenario),
    ),
    Rule("PUT /ideas/{idea_id}/dismissal", MEMBERS, call_with_idea()),
    Rule("DELETE /ideas/{idea_id}/dismissal", MEMBERS, call_with_idea()),
    Rule("POST /ideas/{idea_id}/accept", MEMBERS, call_with_idea()),
    Rule("POST /ideas/{idea_id}/split", MEMBERS, call_with_idea()),
]
