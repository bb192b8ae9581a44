from dataclasses import dataclass
from typing import cast

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from weekvoice.accounts.models import Session, User
from weekvoice.core.errors import NotAuthenticatedError

SESSION_ID_CLAIM = "sid"


@dataclass(frozen=True)
class TokenPair:
    access: str
    refresh: str


def issue_tokens(session: Session) -> TokenPair:
    refresh_token = RefreshToken.for_user(session.user)
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    return TokenPair(access=str(refresh_token.access_token), refresh=str(refresh_token))


def start_session(user: User) -> TokenPair:
    return issue_tokens(Session.objects.create(user=user))


def get_session(encoded_token: str, token_class: type[Token] = AccessToken) -> Session:
    try:
        # simplejwt annotates the encoded string as a Token.
        token = token_class(cast(Token, encoded_token))
        return Session.objects.select_related("user").get(id=token[SESSION_ID_CLAIM])
    except (TokenError, Session.DoesNotExist):
        raise NotAuthenticatedError("token is invalid, expired or signed out") from None


def refresh_session(refresh_token: str) -> TokenPair:
    """`refresh_token` stays valid, so a lost response does not sign the user out."""
    session = get_session(refresh_token, RefreshToken)
    Session.objects.filter(id=session.id).update(refreshed_at=timezone.now())
    return issue_tokens(session)
