from django.db import transaction

from weekvoice.brands.models import Brand
from weekvoice.connections.authorization import (
    get_authorization_result,
    redeem_authorization,
    start_authorization,
)
from weekvoice.connections.credentials import call_with_token, release_credential
from weekvoice.connections.errors import convert_provider_errors
from weekvoice.core.errors import NotFoundError
from weekvoice.integrations.google_analytics import (
    AnalyticsProperty,
    AnalyticsProvider,
    fetch_properties,
)
from weekvoice.notifications.live import broadcast_change
from weekvoice.stats.models import AnalyticsConnection, AnalyticsStatus
from weekvoice.stats.tasks import run_web_visit_collection
from weekvoice.workspaces.access import MANAGER_ROLES, require_role
from weekvoice.workspaces.models import Membership

AUTHORIZATION_PURPOSE = "analytics"


def start_analytics_authorization(membership: Membership) -> str:
    require_role(membership, MANAGER_ROLES)
    return start_authorization(membership, AnalyticsProvider(), purpose=AUTHORIZATION_PURPOSE)


def list_authorized_properties(membership: Membership, result_id: str) -> list[AnalyticsProperty]:
    require_role(membership, MANAGER_ROLES)
    result = get_authorization_result(membership, result_id, purpose=AUTHORIZATION_PURPOSE)
    with convert_provider_errors():
        return call_with_token(result.credential, AnalyticsProvider(), fetch_properties)


def connect_analytics(
    membership: Membership, brand: Brand, *, result_id: str, property_id: str
) -> None:
    names = {item.id: item.name for item in list_authorized_properties(membership, result_id)}
    if property_id not in names:
        raise NotFoundError("the consent does not cover property_id")
    result = redeem_authorization(membership, result_id, purpose=AUTHORIZATION_PURPOSE)
    connection, _ = AnalyticsConnection.objects.update_or_create(
        brand=brand,
        defaults={
            "credential": result.credential,
            "property_id": property_id,
            "property_name": names[property_id],
            "status": AnalyticsStatus.CONNECTED,
            "last_sync_at": None,
        },
    )
    transaction.on_commit(lambda: run_web_visit_collection.delay(str(connection.id)), robust=True)


def disconnect_analytics(membership: Membership, brand: Brand) -> None:
    """The visits counted so far remain."""
    require_role(membership, MANAGER_ROLES)
    if connection := AnalyticsConnection.objects.filter(brand=brand).first():
        connection.delete()
        release_credential(connection.credential_id)
        broadcast_change(brand.workspace_id, "analytics")
