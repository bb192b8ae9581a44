import json

import pytest
from asgiref.sync import async_to_sync, sync_to_async

from tests.factories import BrandFactory, MembershipFactory, PostFactory, SourceFactory
from tests.notifications.test_live_consumer import TIMEOUT_SECONDS, open_socket
from tests.reviews.support import create_link
from tests.support import create_client, run_concurrently
from tests.workspaces.factories import InvitationFactory
from weekvoice.accounts.sessions import start_session
from weekvoice.workspaces.models import Invitation, Role


@pytest.fixture
def admin(workspace):
    return MembershipFactory(workspace=workspace, role=Role.ADMIN)


def remove_member(client, member):
    return client.delete(f"/api/v1/members/{member.user_id}")


def change_role(client, member, role):
    return client.put(f"/api/v1/members/{member.user_id}", {"role": role})


def transfer_ownership(client, member):
    return client.put("/api/v1/workspace/owner", {"userId": member.user_id})


def test_new_role_applies_to_the_next_request(client, admin):
    change_role(client, admin, "editor")

    assert create_client(admin).get("/api/v1/invitations").status_code == 403


@pytest.mark.parametrize(("role", "is_revoked"), [("editor", True), ("approver", False)])
def test_links_end_with_the_right_to_approve(client, workspace, admin, channel, role, is_revoked):
    create_link(create_client(admin), PostFactory(channel=channel))

    change_role(client, admin, role)

    assert workspace.review_links.get().revoked == is_revoked


def test_admin_cannot_demote_the_owner(admin, membership):
    response = change_role(create_client(admin), membership, "editor")

    assert response.json()["code"] == "owner_membership"


def test_admin_cannot_become_owner_by_a_role_change(admin):
    assert change_role(create_client(admin), admin, "owner").status_code == 400


def test_owner_cannot_leave(client, membership):
    assert remove_member(client, membership).json()["code"] == "owner_membership"


def test_editor_can_leave(workspace):
    editor = MembershipFactory(workspace=workspace, role=Role.EDITOR)

    assert remove_member(create_client(editor), editor).status_code == 204


def test_removed_member_loses_access_at_once(client, admin):
    admin_client = create_client(admin)

    remove_member(client, admin)

    assert admin_client.get("/api/v1/brands").status_code == 404


@pytest.mark.django_db(transaction=True)
def test_removal_closes_the_open_websocket(client, admin):
    token = start_session(admin.user).access

    async def receive_after_removal():
        socket, answer = await open_socket(token=token, workspaceId=str(admin.workspace_id))
        assert json.loads(answer["text"]) == {"type": "ready"}
        await sync_to_async(remove_member)(client, admin)
        return await socket.receive_output(TIMEOUT_SECONDS)

    assert async_to_sync(receive_after_removal)()["type"] == "websocket.close"


def test_member_removed_from_their_only_workspace_gets_their_own(client, admin):
    remove_member(client, admin)

    assert admin.user.memberships.get().role == "owner"


def test_removal_revokes_only_the_links_of_the_member(client, workspace, admin, channel):
    post = PostFactory(channel=channel)
    owner_link = create_link(client, post)
    create_link(create_client(admin), post)

    remove_member(client, admin)

    assert list(workspace.review_links.filter(revoked=False)) == [owner_link]


def test_removal_deletes_only_the_sources_of_the_member(client, workspace, admin):
    owner_source = SourceFactory(workspace=workspace)
    SourceFactory(workspace=workspace, user=admin.user)

    remove_member(client, admin)

    assert list(workspace.sources.all()) == [owner_source]


def test_brand_stops_following_a_removed_member(client, workspace, admin):
    BrandFactory(workspace=workspace, followed_user=admin.user)

    remove_member(client, admin)

    assert workspace.brands.get().followed_user is None


def test_removal_cancels_the_invitations_that_the_member_sent(client, workspace, admin):
    InvitationFactory(workspace=workspace, invited_by=admin.user)

    remove_member(client, admin)

    assert not Invitation.objects.exists()


def test_transfer_makes_the_previous_owner_an_admin(client, workspace, membership, admin):
    transfer_ownership(client, admin)

    workspace.refresh_from_db()
    assert workspace.owner == admin.user
    assert dict(workspace.memberships.values_list("id", "role")) == {
        membership.id: "admin",
        admin.id: "owner",
    }


@pytest.mark.django_db(transaction=True)
def test_simultaneous_transfers_leave_one_owner(workspace, membership, admin):
    editor = MembershipFactory(workspace=workspace)
    first_client, second_client = create_client(membership), create_client(membership)

    run_concurrently(
        lambda: transfer_ownership(first_client, admin),
        lambda: transfer_ownership(second_client, editor),
    )

    assert workspace.memberships.filter(role=Role.OWNER).count() == 1
