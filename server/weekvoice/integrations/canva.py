"""The Canva Connect API: lists a user's designs and exports a page as JPEG."""

from typing import Any, Literal

import httpx
from pydantic import BaseModel

from weekvoice.integrations.errors import CredentialExpiredError, PermanentError, RetryableError
from weekvoice.integrations.http import (
    ModelT,
    build_bearer_header,
    build_url,
    check_status,
    parse_response,
    send_request,
)
from weekvoice.integrations.oauth.provider import OAuthProvider
from weekvoice.integrations.public_http import send_public_request
from weekvoice.integrations.responses import parse_error_body

PAGE_SIZE = 24
JPEG_QUALITY = 95
RECONNECT_ERROR_CODES = {"invalid_access_token", "revoked_access_token", "missing_scope"}


class CanvaProvider(OAuthProvider):
    name = "canva"
    client_name = "canva"
    authorization_endpoint = ("canva_web", "/api/oauth/authorize")
    token_endpoint = ("canva", "/oauth/token")
    scopes = ("design:meta:read", "design:content:read")
    uses_pkce = True
    client_authentication = "basic"
    expired_error_codes = ("invalid_grant", "unauthorized_user")

    def read_error_code(self, body: dict[str, Any]) -> str:
        return str(body.get("code") or super().read_error_code(body))

    def revoke_consent(self, refresh_token: str) -> None:
        url = build_url("canva", "/oauth/revoke")
        auth = (self.client_id, self.client_secret)
        check_status(send_request("POST", url, data={"token": refresh_token}, auth=auth))


class ErrorBody(BaseModel):
    code: str


class Thumbnail(BaseModel):
    url: str


class Design(BaseModel):
    id: str
    title: str = ""
    thumbnail: Thumbnail | None = None
    # Absent or 0 for design types without pages, such as documents.
    page_count: int = 0


class DesignPage(BaseModel):
    items: list[Design]
    continuation: str | None = None


class ExportJob(BaseModel):
    id: str
    status: Literal["in_progress", "success", "failed"]
    urls: list[str] = []
    error: ErrorBody | None = None


class ExportResponse(BaseModel):
    job: ExportJob


def check_refusal(response: httpx.Response) -> None:
    """Raises for a 4xx response with Canva's error `code` as the reason."""
    if not response.is_client_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS:
        return
    if not (body := parse_error_body(response, ErrorBody)):
        return
    code = body.code
    message = f"Canva answered status={response.status_code} code={code}"
    if code in RECONNECT_ERROR_CODES or response.status_code == httpx.codes.UNAUTHORIZED:
        raise CredentialExpiredError(message)
    raise PermanentError(message, reason=code)


def send_canva_request(
    method: str, path: str, access_token: str, model: type[ModelT], **options: Any
) -> ModelT:
    headers = build_bearer_header(access_token)
    response = send_request(method, build_url("canva", path), headers=headers, **options)
    check_refusal(response)
    return parse_response(response, model)


def list_designs(access_token: str, *, query: str, continuation: str) -> DesignPage:
    parameters = {
        "limit": PAGE_SIZE,
        "sort_by": "relevance" if query else "modified_descending",
        "query": query,
        "continuation": continuation,
    }
    params = {name: value for name, value in parameters.items() if value}
    return send_canva_request("GET", "/designs", access_token, DesignPage, params=params)


def start_export(access_token: str, *, design_id: str, page_number: int) -> str:
    """Returns the id of the export job. `page_number` counts from 1."""
    export_format = {"type": "jpg", "quality": JPEG_QUALITY, "pages": [page_number]}
    body = {"design_id": design_id, "format": export_format}
    return send_canva_request("POST", "/exports", access_token, ExportResponse, json=body).job.id


def get_export_url(access_token: str, *, export_id: str) -> str | None:
    """Returns the download URL, or None while the job is in progress."""
    job = send_canva_request("GET", f"/exports/{export_id}", access_token, ExportResponse).job
    if job.status == "in_progress":
        return None
    if job.status == "success" and job.urls:
        return job.urls[0]
    message = f"export_id={export_id} ended with status={job.status} and no URL"
    if job.error is None or job.error.code == "internal_failure":
        raise RetryableError(message)
    raise PermanentError(message, reason=job.error.code)


def download_export(url: str, *, max_byte_count: int) -> bytes:
    """`url` is pre-signed and on another host, so the request carries no token."""
    response = send_public_request("GET", url, max_byte_count=max_byte_count)
    if not response.is_success:
        raise RetryableError(f"the export download answered status={response.status_code}")
    return response.content
