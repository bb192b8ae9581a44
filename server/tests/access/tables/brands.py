from tests.access.rules import MANAGERS, MEMBERS, Audience, Call, Rule

NEW_BRAND = {"name": "Studio Elf", "language": "de", "postingDays": [1], "timezone": "UTC"}

RULES = [
    Rule("GET /brands", MEMBERS),
    Rule("POST /brands", MANAGERS, lambda _scenario: Call(body=NEW_BRAND)),
    Rule(
        "PATCH /brands/{brand_id}",
        MANAGERS,
        lambda scenario: Call(path={"brand_id": scenario.brand.id}, body={"name": "Renamed"}),
    ),
    Rule("GET /channels", MEMBERS),
    Rule(
        "POST /channels",
        MANAGERS,
        lambda scenario: Call(body={"brandId": scenario.brand.id, "network": "fb_page"}),
    ),
    Rule(
        "DELETE /channels/{channel_id}",
        MANAGERS,
        lambda scenario: Call(path={"channel_id": scenario.channel.id}),
    ),
    Rule("GET /network-limits", Audience.SIGNED_IN),
    Rule("GET /brand-options", Audience.SIGNED_IN),
    Rule(
        "GET /holiday-countries/{country}/regions",
        Audience.SIGNED_IN,
        lambda _scenario: Call(path={"country": "DE"}),
    ),
]
