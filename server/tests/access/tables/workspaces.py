from tests.access.rules import MANAGERS, MEMBERS, OWNER, Audience, Call, Rule
from tests.factories import MembershipFactory
from tests.workspaces.factories import InvitationFactory, build_logo_file


def create_member_id(scenario):
    return MembershipFactory(workspace=scenario.workspace).user_id


def build_sent_invitation_call(scenario):
    return Call(path={"invitation_id": InvitationFactory(workspace=scenario.workspace).id})


def build_received_invitation_call(scenario):
    return Call(path={"invitation_id": InvitationFactory(email=scenario.membership.user.email).id})


def build_invitation_list_call(scenario):
    InvitationFactory(workspace=scenario.workspace)
    InvitationFactory(email=scenario.membership.user.email)
    return Call()


RULES = [
    Rule("GET /workspace", MEMBERS),
    Rule("PATCH /workspace", MANAGERS, lambda _scenario: Call(body={"twoStepApproval": True})),
    Rule(
        "PUT /workspace/owner",
        OWNER,
        lambda scenario: Call(body={"userId": create_member_id(scenario)}),
        is_open_after_expiry=True,
    ),
    Rule(
        "POST /workspace/logo",
        MANAGERS,
        lambda _scenario: Call(body={"file": build_logo_file()}, format="multipart"),
    ),
    Rule("DELETE /workspace/logo", MANAGERS),
    Rule("GET /members", MEMBERS),
    Rule(
        "PUT /members/{user_id}",
        MANAGERS,
        lambda scenario: Call(path={"user_id": create_member_id(scenario)}, body={"role": "admin"}),
    ),
    Rule(
        "DELETE /members/{user_id}",
        MANAGERS,
        lambda scenario: Call(path={"user_id": create_member_id(scenario)}),
        is_open_after_expiry=True,
    ),
    Rule("GET /invitations", MANAGERS, build_invitation_list_call),
    Rule(
        "POST /invitations",
        MANAGERS,
        lambda _scenario: Call(body={"email": "new@example.com", "role": "editor"}),
    ),
    Rule(
        "DELETE /invitations/{invitation_id}",
        MANAGERS,
        build_sent_invitation_call,
        is_open_after_expiry=True,
    ),
    Rule("GET /me/invitations", Audience.SIGNED_IN, build_invitation_list_call),
    Rule(
        "DELETE /me/invitations/{invitation_id}", Audience.SIGNED_IN, build_received_invitation_call
    ),
    Rule(
        "POST /me/invitations/{invitation_id}/accept",
        Audience.SIGNED_IN,
        build_received_invitation_call,
    ),
]
