from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.accounts.models import User
from weekvoice.accounts.sessions import refresh_session, start_session
from weekvoice.accounts.sign_in import send_sign_in_code, verify_sign_in_code
from weekvoice.api.accounts.serializers import (
    MeSerializer,
    ProfileSerializer,
    RefreshSerializer,
    SignInCodeSerializer,
    TokenPairSerializer,
    VerificationSerializer,
)
from weekvoice.api.common.views import PublicView, UserView
from weekvoice.core.client_address import get_client_address
from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.notifications.live import close_live_connections
from weekvoice.workspaces.selectors import list_memberships
from weekvoice.workspaces.services import provision_workspaces


class SignInCodeView(PublicView):
    @extend_schema(
        operation_id="requestCode",
        tags=["auth"],
        request=SignInCodeSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        body = self.read_body(SignInCodeSerializer)
        enforce_rate_limit(
            scope="code-ip", key=get_client_address(request), rate=settings.SIGN_IN_IP_RATE
        )
        enforce_rate_limit(
            scope="code-address", key=body["email"].lower(), rate=settings.SIGN_IN_ADDRESS_RATE
        )
        send_sign_in_code(**body)
        return Response(status=204)


class VerificationView(PublicView):
    @extend_schema(
        operation_id="verifyCode",
        tags=["auth"],
        request=VerificationSerializer,
        responses=TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        enforce_rate_limit(
            scope="verify-ip", key=get_client_address(request), rate=settings.SIGN_IN_IP_RATE
        )
        user = verify_sign_in_code(**self.read_body(VerificationSerializer))
        provision_workspaces(user)
        return Response(TokenPairSerializer(start_session(user)).data)


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refreshTokens",
        tags=["auth"],
        request=RefreshSerializer,
        responses=TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        tokens = refresh_session(self.read_body(RefreshSerializer)["refresh"])
        return Response(TokenPairSerializer(tokens).data)


class SignOutView(UserView):
    @extend_schema(operation_id="signOut", tags=["auth"], request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        self.session.delete()
        close_live_connections(self.user.id)
        return Response(status=204)


class MeView(UserView):
    @extend_schema(operation_id="getMe", tags=["me"], responses=MeSerializer)
    def get(self, request: Request) -> Response:
        me = {"user": self.user, "workspaces": list_memberships(self.user)}
        return Response(MeSerializer(me).data)

    @extend_schema(
        operation_id="updateMe", tags=["me"], request=ProfileSerializer, responses=MeSerializer
    )
    def patch(self, request: Request) -> Response:
        User.objects.filter(id=self.user.id).update(**self.read_body(ProfileSerializer))
        self.user.refresh_from_db()
        return self.get(request)
