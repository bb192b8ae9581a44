from dev.seed.designs import create_design_connection
from dev.standins.services.canva import DESIGNS
from tests.access.rules import MEMBERS, Call, Rule
from tests.connections.support import give_consent
from weekvoice.uploads.design_connections import start_canva_authorization
from weekvoice.uploads.designs import start_design_export

DESIGN_ID = next(iter(DESIGNS))


def build_connect_call(scenario):
    return Call(body={"resultId": give_consent(start_canva_authorization(scenario.membership))})


def build_connected_call(scenario, **body):
    create_design_connection(scenario.membership)
    return Call(body=body or None)


def build_import_call(scenario):
    create_design_connection(scenario.membership)
    export_id = start_design_export(scenario.membership, design_id=DESIGN_ID, page_number=1)
    return Call(path={"export_id": export_id})


RULES = [
    Rule("GET /design-connection", MEMBERS),
    Rule("POST /design-connection", MEMBERS, build_connect_call),
    Rule("DELETE /design-connection", MEMBERS, build_connected_call, is_open_after_expiry=True),
    Rule("POST /design-connection/authorization", MEMBERS),
    Rule("GET /designs", MEMBERS, build_connected_call),
    Rule(
        "POST /design-exports",
        MEMBERS,
        lambda scenario: build_connected_call(scenario, designId=DESIGN_ID, pageNumber=1),
    ),
    Rule("POST /design-exports/{export_id}/import", MEMBERS, build_import_call),
]
