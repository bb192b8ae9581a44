"""Short-lived links to an export. The system browser downloads it and has no bearer token."""

from datetime import timedelta

from django.conf import settings
from django.core import signing
from django.urls import reverse

from weekvoice.accounts.models import Session, User
from weekvoice.core.errors import NotFoundError
from weekvoice.core.rate_limits import enforce_rate_limit

LINK_LIFETIME = timedelta(minutes=10)
DOWNLOAD_RATE = "20/hour"
SIGNING_SALT = "data-export"


def build_export_url(session: Session) -> str:
    token = signing.dumps(str(session.id), salt=SIGNING_SALT)
    return f"{settings.PUBLIC_URL}{reverse('data-export', args=[token])}"


def authorize_export(token: str) -> User:
    try:
        session_id = signing.loads(token, salt=SIGNING_SALT, max_age=LINK_LIFETIME)
        user = User.objects.get(sessions=session_id)
    except (signing.BadSignature, User.DoesNotExist):
        raise NotFoundError("export token is invalid, expired or signed out") from None
    enforce_rate_limit(scope="data-export", key=str(user.id), rate=DOWNLOAD_RATE)
    return user
