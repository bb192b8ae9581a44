import pytest

from tests.factories import SourceEventFactory, SourceFactory
from weekvoice.masking.services import replace_source_terms


@pytest.fixture
def approver(demo_workspace):
    return demo_workspace.memberships.get(role="approver")


@pytest.fixture
def owner(demo_workspace):
    return demo_workspace.memberships.get(role="owner")


@pytest.fixture
def approver_source(demo_workspace, approver):
    """A calendar that the approver has connected in a workspace that is not theirs."""
    credential = demo_workspace.credentials.create(provider="google", access_token="private-token")
    source = SourceFactory(
        workspace=demo_workspace,
        user=approver.user,
        account_name="private-calendar",
        token_ref=credential,
    )
    SourceEventFactory(source=source, title="private-event")
    replace_source_terms(
        workspace_id=demo_workspace.id, source_id=source.id, names=["private-name"]
    )
    return source
