import pytest

from tests.factories import MembershipFactory, PostFactory
from tests.reviews.support import create_link
from tests.support import create_client
from weekvoice.workspaces.models import Role


@pytest.fixture
def post(channel):
    return PostFactory(channel=channel, text="Prices rise by 10 %.")


@pytest.fixture
def link(client, post):
    return create_link(client, post)


@pytest.fixture
def approver(workspace):
    return MembershipFactory(workspace=workspace, role=Role.APPROVER)


@pytest.fixture
def editor(workspace):
    return MembershipFactory(workspace=workspace, role=Role.EDITOR)


@pytest.fixture
def approver_client(approver):
    return create_client(approver)


@pytest.fixture
def editor_client(editor):
    return create_client(editor)


@pytest.fixture
def _two_step(workspace):
    workspace.two_step_approval = True
    workspace.save()


@pytest.fixture
def _client_must_approve(brand):
    brand.requires_client_approval = True
    brand.save()
