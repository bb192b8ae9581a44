from datetime import datetime
from uuid import UUID

import httpx
from django.conf import settings
from django.db.models import Q
from django.utils import timezone

from weekvoice.accounts.models import User
from weekvoice.core.errors import NotFoundError


def build_active_plan_filter(user_path: str) -> Q:
    """Matches rows whose user at `user_path`, such as `workspace__owner`, has not expired."""
    now = timezone.now()
    return Q(**{f"{user_path}__trial_ends_at__gt": now}) | Q(
        **{f"{user_path}__paid_until__gt": now}
    )


def build_checkout_url(user: User) -> str | None:
    if not settings.BILLING_CHECKOUT_URL:
        return None
    parameters = {"userId": str(user.id), "locale": user.locale}
    return str(httpx.URL(settings.BILLING_CHECKOUT_URL).copy_merge_params(parameters))


def set_paid_until(*, user_id: UUID, paid_until: datetime | None, changed_at: datetime) -> None:
    """Ignores a change older than the last one, since webhooks can arrive out of order."""
    users = User.objects.filter(id=user_id)
    if not users.exists():
        raise NotFoundError(f"no user has user_id={user_id}")
    users.exclude(plan_changed_at__gt=changed_at).update(
        paid_until=paid_until, plan_changed_at=changed_at
    )
