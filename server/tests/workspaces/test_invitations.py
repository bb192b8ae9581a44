from datetime import timedelta

import pytest

from tests.factories import UserFactory, WorkspaceFactory
from tests.support import create_client
from tests.workspaces.factories import InvitationFactory
from weekvoice.workspaces import invitations
from weekvoice.workspaces.models import Invitation
from weekvoice.workspaces.services import provision_workspaces

EMAIL = "invitee@example.com"


@pytest.fixture
def existing_user(db):
    return WorkspaceFactory(name="Own", owner__email=EMAIL, owner__locale="de").owner


def invite_member(client, email=EMAIL, role="approver"):
    return client.post("/api/v1/invitations", {"email": email, "role": role})


def get_roles(user):
    return dict(user.memberships.values_list("workspace__name", "role"))


def test_invitation_is_mailed_to_the_address(client, mailoutbox):
    invite_member(client)

    assert mailoutbox[0].to == [EMAIL]
    assert "invited you to Example Agency" in mailoutbox[0].subject


@pytest.mark.usefixtures("existing_user")
def test_invitation_is_in_the_language_of_an_existing_user(client, mailoutbox):
    invite_member(client)

    assert "lädt dich" in mailoutbox[0].subject


def test_new_invitee_gets_only_the_inviting_workspace(client):
    invite_member(client, "Invitee@Example.com")
    user = UserFactory(email=EMAIL)

    provision_workspaces(user)

    assert get_roles(user) == {"Example Agency": "approver"}


def test_expired_invitation_grants_nothing(client, clock):
    invite_member(client)
    clock.shift(timedelta(days=14))
    user = UserFactory(email=EMAIL)

    provision_workspaces(user)

    assert get_roles(user) == {"invitee": "owner"}


def test_existing_user_does_not_join_by_signing_in(client, existing_user):
    invite_member(client)

    provision_workspaces(existing_user)

    assert get_roles(existing_user) == {"Own": "owner"}


def test_existing_user_joins_by_accepting(workspace, existing_user):
    invitation = InvitationFactory(workspace=workspace)
    invitee_client = create_client(existing_user.memberships.get())

    invitee_client.post(f"/api/v1/me/invitations/{invitation.id}/accept")

    assert get_roles(existing_user) == {"Own": "owner", "Example Agency": "approver"}
    assert not Invitation.objects.exists()


def test_inviting_again_replaces_the_role(client):
    invite_member(client, role="admin")
    invite_member(client, role="editor")

    assert Invitation.objects.get().role == "editor"


def test_member_cannot_be_invited(client, workspace):
    assert invite_member(client, workspace.owner.email.upper()).json()["code"] == "already_member"


def test_invitation_cannot_grant_ownership(client):
    assert invite_member(client, role="owner").status_code == 400


def test_invitations_count_towards_the_member_limit(client, monkeypatch):
    monkeypatch.setattr(invitations, "MAX_MEMBER_COUNT", 2)
    invite_member(client)

    assert invite_member(client, "other@example.com").json()["code"] == "too_many_members"
