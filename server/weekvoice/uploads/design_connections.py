import logging

from django.db import models

from weekvoice.connections.authorization import redeem_authorization, start_authorization
from weekvoice.connections.credentials import release_credential
from weekvoice.core.database import release_connection
from weekvoice.integrations.canva import CanvaProvider
from weekvoice.integrations.errors import ProviderError
from weekvoice.uploads.models import DesignConnection
from weekvoice.workspaces.models import Membership

logger = logging.getLogger(__name__)

AUTHORIZATION_PURPOSE = "design_tool"


class DesignConnectionStatus(models.TextChoices):
    # The operator has not registered a Canva integration.
    UNAVAILABLE = "unavailable"
    DISCONNECTED = "disconnected"
    CONNECTED = "connected"
    EXPIRED = "expired"


def find_connection(membership: Membership) -> DesignConnection | None:
    connections = DesignConnection.objects.select_related("credential")
    return connections.filter(membership=membership).first()


def get_connection_status(membership: Membership) -> DesignConnectionStatus:
    if not CanvaProvider().is_configured:
        return DesignConnectionStatus.UNAVAILABLE
    connection = find_connection(membership)
    if connection is None:
        return DesignConnectionStatus.DISCONNECTED
    if connection.is_expired:
        return DesignConnectionStatus.EXPIRED
    return DesignConnectionStatus.CONNECTED


def start_canva_authorization(membership: Membership) -> str:
    return start_authorization(membership, CanvaProvider(), purpose=AUTHORIZATION_PURPOSE)


def connect_canva(membership: Membership, result_id: str) -> None:
    result = redeem_authorization(membership, result_id, purpose=AUTHORIZATION_PURPOSE)
    DesignConnection.objects.update_or_create(
        membership=membership, defaults={"credential": result.credential, "is_expired": False}
    )


def disconnect_canva(membership: Membership) -> None:
    connection = find_connection(membership)
    if connection is None:
        return
    connection.delete()
    release_credential(connection.credential_id)
    # Canva keeps one consent per user, which the user's other workspaces may still rely on.
    if DesignConnection.objects.filter(membership__user_id=membership.user_id).exists():
        return
    release_connection()
    try:
        CanvaProvider().revoke_consent(connection.credential.refresh_token)
    except ProviderError as error:
        logger.warning("revoking the Canva consent failed with reason=%s", error.reason)
