from tests.access.rules import MEMBERS, Call, Rule
from tests.locations.support import (
    TODAY,
    VIENNA_READING,
    create_city,
    create_home,
    create_location,
)


def build_stay_call(scenario):
    create_home(scenario.membership.user)
    return Call(body={"cityId": create_city("Rome").id, "startDate": TODAY, "endDate": TODAY})


def build_location_call(scenario):
    return Call(path={"location_id": create_location(scenario.membership.user, "Rome", TODAY).id})


RULES = [
    Rule("GET /cities", MEMBERS, lambda _scenario: Call(query={"text": "Wien"})),
    Rule("GET /locations", MEMBERS),
    Rule("POST /locations", MEMBERS, build_stay_call),
    Rule("DELETE /locations/{location_id}", MEMBERS, build_location_call),
    Rule(
        "PUT /locations/home",
        MEMBERS,
        lambda _scenario: Call(body={"cityId": create_city("Rome").id}),
    ),
    Rule("PUT /locations/device", MEMBERS, lambda _scenario: Call(body=VIENNA_READING)),
    Rule("DELETE /locations/device", MEMBERS, is_open_after_expiry=True),
    Rule(
        "POST /locations/rejections",
        MEMBERS,
        lambda _scenario: Call(body={"cityId": create_city("Rome").id, "date": TODAY}),
    ),
]
