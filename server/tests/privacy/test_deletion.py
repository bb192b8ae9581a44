from pathlib import Path

import pytest
from django.apps import apps
from django.core.files.base import ContentFile
from django.core.management import call_command
from django.utils import timezone

from tests.factories import MembershipFactory, PostFactory, WorkspaceFactory
from tests.reviews.support import create_link, get_status, send_decision
from tests.support import create_client
from weekvoice.accounts.models import User
from weekvoice.connections.models import Credential
from weekvoice.masking.models import SensitiveTerm
from weekvoice.reviews.selectors import build_approval_condition
from weekvoice.uploads.models import DesignConnection
from weekvoice.workspaces.members import transfer_ownership
from weekvoice.workspaces.models import Workspace

SHARED_MODELS = {"auth.Permission", "contenttypes.ContentType", "locations.City"}


@pytest.fixture
def delete_account(django_capture_on_commit_callbacks):
    def send_request(membership):
        with django_capture_on_commit_callbacks(execute=True):
            return create_client(membership).delete("/api/v1/account")

    return send_request


@pytest.fixture
def sole_owner(demo_workspace, owner):
    User.objects.exclude(id=owner.user_id).delete()
    return owner


@pytest.fixture
def post(demo_workspace):
    return PostFactory(channel__brand__workspace=demo_workspace)


def list_media_files(settings):
    return sorted(path for path in Path(settings.MEDIA_ROOT).rglob("*") if path.is_file())


def list_publishing_states(workspace):
    posts = workspace.posts.annotate(is_approved=build_approval_condition()).order_by("id")
    return list(posts.values("id", "status", "scheduled_at", "is_approved", "channel__token_ref"))


def test_deletion_leaves_no_row_of_the_demo_account(sole_owner, delete_account):
    delete_account(sole_owner)

    labels = {model._meta.label for model in apps.get_models() if model.objects.exists()}
    assert labels - SHARED_MODELS == set()


def test_deletion_leaves_no_media_file_or_logo(sole_owner, delete_account, settings):
    sole_owner.workspace.white_label_logo.save("logo.png", ContentFile(b"logo"))

    delete_account(sole_owner)

    assert list_media_files(settings) == []


def test_owner_of_a_team_has_to_transfer_it_first(owner, delete_account):
    assert delete_account(owner).json()["code"] == "ownership_transfer_required"


def test_refused_deletion_keeps_other_memberships(owner, delete_account):
    MembershipFactory(workspace=WorkspaceFactory(), user=owner.user)

    delete_account(owner)

    assert owner.user.memberships.count() == 2


def test_member_deletion_removes_terms_of_their_source(approver, approver_source, delete_account):
    delete_account(approver)

    assert not SensitiveTerm.objects.filter(source_id=approver_source.id).exists()


def test_member_deletion_removes_their_credentials(approver, approver_source, delete_account):
    credential = approver.workspace.credentials.create(provider="canva", access_token="token")
    DesignConnection.objects.create(membership=approver, credential=credential)

    delete_account(approver)

    assert not Credential.objects.filter(id__in=[credential.id, approver_source.token_ref_id])


def test_member_deletion_leaves_no_workspace_of_theirs(approver, delete_account):
    delete_account(approver)

    assert list(Workspace.objects.all()) == [approver.workspace]


def test_deletion_removes_invitations_to_the_address(approver, delete_account):
    workspace = WorkspaceFactory()
    workspace.invitations.create(
        email=approver.user.email, invited_by=workspace.owner, expires_at=timezone.now()
    )

    delete_account(approver)

    assert not workspace.invitations.exists()


@pytest.mark.parametrize("role", ["admin", "approver", "editor"])
def test_member_deletion_changes_no_publishing_state(demo_workspace, delete_account, role):
    expected = list_publishing_states(demo_workspace)

    response = delete_account(demo_workspace.memberships.get(role=role))

    assert (response.status_code, list_publishing_states(demo_workspace)) == (204, expected)


def test_transferred_workspace_keeps_posts_and_files(owner, approver, delete_account, settings):
    expected = (list_publishing_states(owner.workspace), list_media_files(settings))
    transfer_ownership(owner, approver)

    assert delete_account(owner).status_code == 204
    assert (list_publishing_states(owner.workspace), list_media_files(settings)) == expected


def test_first_approval_of_a_deleted_member_can_be_completed(owner, approver, post, delete_account):
    create_client(owner).patch("/api/v1/workspace", {"twoStepApproval": True})
    send_decision(create_client(approver), post, "approve")
    delete_account(approver)
    assert get_status(post) == "approved_1"

    send_decision(create_client(owner), post, "approve")

    assert get_status(post) == "approved"


def test_post_on_link_of_a_deleted_member_returns_to_team(owner, approver, post, delete_account):
    create_link(create_client(approver), post)

    delete_account(approver)

    response = create_client(owner).get("/api/v1/posts?startDate=2027-01-11&endDate=2027-01-17")
    waiting_ids = [item["id"] for item in response.json()["results"] if item["isWaitingForMe"]]
    assert str(post.id) in waiting_ids


def test_command_deletes_the_account(workspace):
    call_command("delete_account", workspace.owner.email.upper())

    assert not User.objects.filter(id=workspace.owner_id).exists()
