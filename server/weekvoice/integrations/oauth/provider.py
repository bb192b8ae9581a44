"""The OAuth 2.0 authorization code flow (RFC 6749), with optional PKCE (RFC 7636)."""

import hashlib
from base64 import urlsafe_b64encode
from typing import Any, Literal
from urllib.parse import quote, urlencode

import httpx
from django.conf import settings

from weekvoice.integrations.errors import CredentialExpiredError, PermanentError, RetryableError
from weekvoice.integrations.http import build_url, parse_response, send_request
from weekvoice.integrations.oauth.tokens import TokenResponse, TokenSet, build_token_set

TRANSIENT_ERROR_CODES = ("server_error", "temporarily_unavailable")


def compute_code_challenge(code_verifier: str) -> str:
    return urlsafe_b64encode(hashlib.sha256(code_verifier.encode()).digest()).rstrip(b"=").decode()


class OAuthProvider:
    """A subclass describes one service with one set of scopes, and takes no constructor argument.

    `name` is stored with each credential. `client_name` is a key of `OAUTH_CLIENTS`, which several
    providers may share. An endpoint is a key of `PROVIDER_URLS` and a path.
    """

    name: str
    client_name: str
    authorization_endpoint: tuple[str, str]
    token_endpoint: tuple[str, str]
    scopes: tuple[str, ...] = ()
    scope_separator = " "
    uses_pkce = False
    client_id_parameter = "client_id"
    client_authentication: Literal["body", "basic"] = "body"
    token_request_format: Literal["form", "json", "query"] = "form"
    extra_authorization_parameters: dict[str, str] = {}
    extra_token_headers: dict[str, str] = {}
    # Fields of the token response to keep in `TokenSet.metadata`.
    metadata_fields: tuple[str, ...] = ()
    # Error codes of the token endpoint after which only a new consent helps.
    expired_error_codes: tuple[str, ...] = ("invalid_grant",)

    @property
    def client_id(self) -> str:
        return settings.OAUTH_CLIENTS[self.client_name]["client_id"]

    @property
    def client_secret(self) -> str:
        return settings.OAUTH_CLIENTS[self.client_name]["client_secret"]

    @property
    def is_configured(self) -> bool:
        return bool(self.client_id and self.client_secret)

    def get_scopes(self) -> tuple[str, ...]:
        return self.scopes

    def get_required_scopes(self) -> tuple[str, ...]:
        """Override where the consent page lets the user deselect scopes."""
        return ()

    def build_authorization_url(self, *, redirect_uri: str, state: str, code_verifier: str) -> str:
        parameters = {
            "response_type": "code",
            self.client_id_parameter: self.client_id,
            "redirect_uri": redirect_uri,
            "state": state,
            **self.extra_authorization_parameters,
        }
        if scopes := self.get_scopes():
            parameters["scope"] = self.scope_separator.join(scopes)
        if self.uses_pkce:
            parameters["code_challenge"] = compute_code_challenge(code_verifier)
            parameters["code_challenge_method"] = "S256"
        return f"{build_url(*self.authorization_endpoint)}?{urlencode(parameters, quote_via=quote)}"

    def exchange_code(self, *, code: str, redirect_uri: str, code_verifier: str) -> TokenSet:
        fields = {"grant_type": "authorization_code", "code": code, "redirect_uri": redirect_uri}
        if self.uses_pkce:
            fields["code_verifier"] = code_verifier
        tokens = self.request_tokens(fields)
        if tokens.scopes is not None and not set(self.get_required_scopes()) <= set(tokens.scopes):
            message = f"the consent for provider={self.name} lacks a required scope"
            raise PermanentError(message, reason="missing_scope")
        return self.extend_tokens(tokens)

    def extend_tokens(self, tokens: TokenSet) -> TokenSet:
        """Override to exchange the first, short-lived `tokens` for long-lived ones."""
        return tokens

    def refresh_tokens(self, refresh_token: str) -> TokenSet:
        return self.request_tokens({"grant_type": "refresh_token", "refresh_token": refresh_token})

    def request_tokens(self, fields: dict[str, str]) -> TokenSet:
        """Calls the token endpoint once. Codes and rotating tokens are single-use, so no retry."""
        options: dict[str, Any] = {"headers": self.extra_token_headers}
        if self.client_authentication == "basic":
            options["auth"] = (self.client_id, self.client_secret)
        else:
            client = {self.client_id_parameter: self.client_id, "client_secret": self.client_secret}
            fields = {**fields, **client}
        url = build_url(*self.token_endpoint)
        match self.token_request_format:
            case "form":
                response = send_request("POST", url, data=fields, **options)
            case "json":
                response = send_request("POST", url, json=fields, **options)
            case "query":
                response = send_request("GET", url, params=fields, **options)
        self.check_token_response(response)
        return build_token_set(parse_response(response, TokenResponse), self.metadata_fields)

    def read_error_code(self, body: dict[str, Any]) -> str:
        return str(body.get("error") or "")

    def check_token_response(self, response: httpx.Response) -> None:
        """Raises for a refusal, which some providers send with status 200."""
        if response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS:
            return
        try:
            body = response.json()
        except ValueError:
            body = None
        error_code = self.read_error_code(body) if isinstance(body, dict) else ""
        message = f"token endpoint of provider={self.name} answered status={response.status_code}"
        if error_code in self.expired_error_codes:
            raise CredentialExpiredError(f"{message} error={error_code}")
        if error_code in TRANSIENT_ERROR_CODES:
            raise RetryableError(f"{message} error={error_code}")
        # Here 401 refuses the operator's client secret, which no user can fix by reconnecting.
        if error_code == "invalid_client" or response.status_code == httpx.codes.UNAUTHORIZED:
            raise PermanentError(message, reason="invalid_client")
        if error_code:
            raise PermanentError(message)
