from collections.abc import Collection
from contextlib import suppress
from typing import Any, cast

from django.conf import settings
from django.http import QueryDict
from redis import RedisError
from rest_framework import serializers
from rest_framework.permissions import SAFE_METHODS, AllowAny
from rest_framework.request import Request
from rest_framework.views import APIView

from weekvoice.accounts.models import Session, User
from weekvoice.api.common.json_codec import convert_to_snake_case
from weekvoice.api.common.serializers import validate_data
from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.workspaces.access import require_active_plan
from weekvoice.workspaces.models import Membership
from weekvoice.workspaces.selectors import get_membership

SerializerClass = type[serializers.Serializer[Any]]


class BaseView(APIView):
    metadata_class = None

    @property
    def default_response_headers(self) -> dict[str, str]:
        # The HTTP clients of iOS and Android would otherwise write each response to a disk cache.
        return {**super().default_response_headers, "Cache-Control": "private, no-store"}

    def read_body(self, serializer_class: SerializerClass) -> dict[str, Any]:
        """Returns the validated body. Every field is optional in a PATCH request."""
        is_partial = self.request.method == "PATCH"
        return validate_data(serializer_class(data=self.request.data, partial=is_partial))

    def read_query(self, serializer_class: SerializerClass) -> dict[str, Any]:
        parameters = QueryDict(mutable=True)
        for name, values in self.request.query_params.lists():
            parameters.setlist(convert_to_snake_case(name), values)
        return validate_data(serializer_class(data=parameters))


class PublicView(BaseView):
    authentication_classes = ()
    permission_classes = (AllowAny,)


class UserView(BaseView):
    """Requires a signed-in user. Neither a workspace nor its plan is involved."""

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        if request.method not in SAFE_METHODS:
            # Saving a user's text matters more than counting it while Redis is down.
            with suppress(RedisError):
                enforce_rate_limit(scope="writes", key=str(self.user.id), rate=settings.WRITE_RATE)

    @property
    def session(self) -> Session:
        return cast(Session, self.request.auth)

    @property
    def user(self) -> User:
        return self.session.user


class WorkspaceView(UserView):
    """Resolves `membership` from `X-Workspace-Id`, and refuses writes on an expired plan."""

    methods_allowed_after_expiry: Collection[str] = ()
    membership: Membership

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        header = request.META.get("HTTP_X_WORKSPACE_ID")
        workspace_id = serializers.UUIDField().run_validation(header) if header else None
        self.membership = get_membership(self.user, workspace_id)
        if request.method not in (*SAFE_METHODS, *self.methods_allowed_after_expiry):
            require_active_plan(self.membership.workspace)
