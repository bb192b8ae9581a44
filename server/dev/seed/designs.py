from dev.standins.grants import build_standin_tokens
from weekvoice.connections.credentials import create_credential
from weekvoice.integrations.canva import CanvaProvider
from weekvoice.uploads.models import DesignConnection
from weekvoice.workspaces.models import Membership


def create_design_connection(membership: Membership) -> DesignConnection:
    """Connects `membership` to the Canva stand-in without a consent."""
    provider = CanvaProvider()
    tokens = build_standin_tokens(provider, membership.user_id)
    credential = create_credential(membership.workspace_id, provider, tokens)
    return DesignConnection.objects.create(membership=membership, credential=credential)
