from tests.access.rules import Audience, Call, Rule
from weekvoice.notifications.models import NotificationKind


def build_notification_list_call(scenario):
    scenario.membership.user.notifications.create(
        kind=NotificationKind.WEEK_READY, workspace_id=scenario.workspace.id
    )
    return Call()


RULES = [
    Rule("POST /auth/code", Audience.PUBLIC),
    Rule("POST /auth/verify", Audience.PUBLIC),
    Rule("POST /auth/refresh", Audience.PUBLIC),
    Rule("POST /auth/sign-out", Audience.SIGNED_IN),
    Rule("GET /me", Audience.SIGNED_IN),
    Rule("PATCH /me", Audience.SIGNED_IN, lambda _scenario: Call(body={"name": "Mara"})),
    Rule("GET /billing", Audience.SIGNED_IN),
    Rule("POST /billing/webhook", Audience.PUBLIC),
    Rule("GET /notifications", Audience.SIGNED_IN, build_notification_list_call),
    Rule(
        "POST /devices",
        Audience.SIGNED_IN,
        lambda _scenario: Call(body={"token": "device-token", "deviceName": "Pixel"}),
    ),
    Rule("DELETE /account", Audience.SIGNED_IN),
    Rule("POST /account/exports", Audience.SIGNED_IN),
    Rule("GET /account/exports/{token}", Audience.PUBLIC),
]
