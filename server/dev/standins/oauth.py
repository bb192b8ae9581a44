import re
import secrets
from base64 import b64decode
from dataclasses import dataclass
from html import escape
from pathlib import Path
from string import Template
from typing import Any, Literal

from django.conf import settings
from starlette.datastructures import URL
from starlette.requests import Request
from starlette.responses import HTMLResponse, JSONResponse, RedirectResponse, Response
from starlette.routing import BaseRoute, Route

from dev.standins.base import StandIn, StandInRegistry
from dev.standins.grants import DEFAULT_ACCOUNT, TOKEN_PATTERN, Grant
from weekvoice.integrations.oauth.provider import compute_code_challenge

CONSENT_PAGE = Template(Path(__file__).with_name("consent.html").read_text(encoding="utf-8"))
SCOPE_INPUT = '<label><input type="checkbox" name="scope" value="{0}" checked> {0}</label>'


@dataclass(frozen=True)
class AuthorizationCode:
    grant: Grant
    redirect_uri: str
    code_challenge: str | None


class OAuthStandIn(StandIn):
    """A consent page and a token endpoint. API routes identify their caller with `find_grant`."""

    title: str
    client_name: str
    authorization_path: str
    token_path: str
    scope_separator = " "
    client_id_parameter = "client_id"
    client_authentication: Literal["body", "basic"] = "body"
    token_request_format: Literal["form", "json", "query"] = "form"
    requires_pkce = False
    access_token_seconds: int | None = 3600
    # "single_use" revokes the grant when a refresh token is used twice.
    refresh_token_policy: Literal["none", "reusable", "single_use"] = "reusable"
    denial_error_code = "access_denied"

    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.codes: dict[str, AuthorizationCode] = {}
        self.grants: dict[str, Grant] = {}
        self.refresh_count = 0

    def get_routes(self) -> list[BaseRoute]:
        token_method = "GET" if self.token_request_format == "query" else "POST"
        return [
            Route(self.authorization_path, self.show_consent_page),
            Route(self.authorization_path, self.record_consent, methods=["POST"]),
            Route(self.token_path, self.handle_token_request, methods=[token_method]),
        ]

    def find_grant(self, request: Request) -> Grant | None:
        """Returns the grant of the request's bearer token, or None if that is not valid."""
        token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        return self.find_token_grant(token)

    def find_token_grant(self, token: str, kind: str = "access") -> Grant | None:
        match = TOKEN_PATTERN.fullmatch(token)
        if not match or (match["client_name"], match["kind"]) != (self.client_name, kind):
            return None
        generation = int(match["generation"])
        grant = self.grants.setdefault(
            match["grant_id"], Grant(match["account"], match["grant_id"], generation=generation)
        )
        is_single_use = kind == "refresh" and self.refresh_token_policy == "single_use"
        if is_single_use and generation < grant.generation:
            grant.is_revoked = True
        is_expired = kind == "access" and generation < grant.min_access_generation
        return None if grant.is_revoked or is_expired else grant

    def expire_access_token(self, access_token: str) -> None:
        """Refuses `access_token` from now on. The refresh token stays valid."""
        if grant := self.find_token_grant(access_token):
            grant.min_access_generation = grant.generation + 1

    def revoke_grant(self, access_token: str) -> None:
        """Refuses every token of the grant, as after the user withdraws consent."""
        if grant := self.find_token_grant(access_token):
            grant.is_revoked = True

    async def show_consent_page(self, request: Request) -> Response:
        query = request.query_params
        if query.get(self.client_id_parameter) not in self.get_client_secrets():
            return HTMLResponse(f"Unknown {self.client_id_parameter}", 400)
        if self.requires_pkce and query.get("code_challenge_method") != "S256":
            return HTMLResponse("code_challenge_method must be S256", 400)
        scopes = filter(None, query.get("scope", "").split(self.scope_separator))
        scope_inputs = "".join(SCOPE_INPUT.format(escape(scope)) for scope in scopes)
        return HTMLResponse(
            CONSENT_PAGE.substitute(
                title=self.title, account=DEFAULT_ACCOUNT, scope_inputs=scope_inputs
            )
        )

    async def record_consent(self, request: Request) -> Response:
        query, form = request.query_params, await request.form()
        outcome = {"error": self.denial_error_code}
        if form["decision"] == "allow":
            account = re.sub(r"[^\w-]", "-", str(form["account"]))
            grant = Grant(account, scopes=[str(scope) for scope in form.getlist("scope")])
            self.grants[grant.id] = grant
            outcome = {"code": secrets.token_urlsafe(16)}
            self.codes[outcome["code"]] = AuthorizationCode(
                grant, query["redirect_uri"], query.get("code_challenge")
            )
        url = URL(query["redirect_uri"]).include_query_params(state=query["state"], **outcome)
        return RedirectResponse(url, 303)

    async def handle_token_request(self, request: Request) -> Response:
        match self.token_request_format:
            case "form":
                fields = {name: str(value) for name, value in (await request.form()).items()}
            case "json":
                fields = await request.json()
            case "query":
                fields = dict(request.query_params)
        if not self.is_known_client(request, fields):
            return self.build_token_error("invalid_client", 401)
        grant = self.redeem_grant(fields)
        if grant is None:
            return self.build_token_error("invalid_grant", 400)
        return JSONResponse(self.build_token_body(grant, fields))

    def get_client_secrets(self) -> dict[str, str]:
        """Returns the secret by id of the clients named `client_name` or `<client_name>_...`."""
        return {
            client["client_id"]: client["client_secret"]
            for name, client in settings.OAUTH_CLIENTS.items()
            if name == self.client_name or name.startswith(f"{self.client_name}_")
        }

    def is_known_client(self, request: Request, fields: dict[str, str]) -> bool:
        client_id, secret = fields.get(self.client_id_parameter), fields.get("client_secret")
        if self.client_authentication == "basic":
            header = request.headers.get("Authorization", "").removeprefix("Basic ")
            client_id, _, secret = b64decode(header).decode().partition(":")
        return (client_id, secret) in self.get_client_secrets().items()

    def redeem_grant(self, fields: dict[str, str]) -> Grant | None:
        """Override to accept another `grant_type`."""
        if fields.get("grant_type") == "refresh_token":
            return self.redeem_refresh_token(fields.get("refresh_token", ""))
        code = self.codes.pop(fields.get("code", ""), None)
        if code is None or code.redirect_uri != fields.get("redirect_uri"):
            return None
        code_verifier = fields.get("code_verifier")
        code_challenge = compute_code_challenge(code_verifier) if code_verifier else None
        return code.grant if code_challenge == code.code_challenge else None

    def redeem_refresh_token(self, refresh_token: str) -> Grant | None:
        self.refresh_count += 1
        grant = self.find_token_grant(refresh_token, "refresh")
        if grant is None or self.refresh_token_policy == "none":
            return None
        grant.generation += 1
        return grant

    def build_token_body(self, grant: Grant, fields: dict[str, str]) -> dict[str, Any]:
        """Override to add or remove fields. `fields` are those of the token request."""
        body: dict[str, Any] = {
            "access_token": grant.build_token(self.client_name, "access"),
            "token_type": "Bearer",
            "scope": self.scope_separator.join(grant.scopes),
        }
        if self.access_token_seconds:
            body["expires_in"] = self.access_token_seconds
        if self.refresh_token_policy != "none":
            body["refresh_token"] = grant.build_token(self.client_name, "refresh")
        return body

    def build_token_error(self, error_code: str, status: int) -> Response:
        return JSONResponse({"error": error_code, "error_description": error_code}, status)
