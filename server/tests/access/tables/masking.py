from tests.access.rules import APPROVERS, MEMBERS, Call, Rule
from weekvoice.masking.models import SensitiveTerm


def create_term(scenario):
    return SensitiveTerm.objects.create(workspace=scenario.workspace, text="Blue Harbor")


def build_list_call(scenario):
    create_term(scenario)
    return Call()


RULES = [
    Rule("GET /sensitive-terms", MEMBERS, build_list_call),
    Rule(
        "POST /sensitive-terms",
        APPROVERS,
        lambda _scenario: Call(body={"text": "Blue Harbor", "rule": "never_hide"}),
    ),
    Rule(
        "DELETE /sensitive-terms/{term_id}",
        APPROVERS,
        lambda scenario: Call(path={"term_id": create_term(scenario).id}),
    ),
    Rule(
        "POST /masking/preview",
        MEMBERS,
        lambda _scenario: Call(body={"text": "Lunch with Anna", "language": "en"}),
        is_open_after_expiry=True,
    ),
]
