import re
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

from pydantic import BaseModel, ConfigDict, Field


@dataclass(frozen=True)
class TokenSet:
    """`scopes` is None when the provider does not report them. `metadata` holds no secret."""

    access_token: str = field(repr=False)
    refresh_token: str = field(default="", repr=False)
    expires_at: datetime | None = None
    refresh_expires_at: datetime | None = None
    scopes: list[str] | None = None
    metadata: dict[str, str] = field(default_factory=dict)


class TokenResponse(BaseModel):
    model_config = ConfigDict(extra="allow")

    access_token: str = Field(min_length=1)
    refresh_token: str | None = None
    expires_in: int | None = None
    refresh_token_expires_in: int | None = None
    refresh_expires_in: int | None = None
    scope: str | None = None


def compute_expiry(lifetime_seconds: int | None) -> datetime | None:
    return datetime.now(UTC) + timedelta(seconds=lifetime_seconds) if lifetime_seconds else None


def build_token_set(body: TokenResponse, metadata_fields: tuple[str, ...]) -> TokenSet:
    extra_fields = body.model_extra or {}
    return TokenSet(
        access_token=body.access_token,
        refresh_token=body.refresh_token or "",
        expires_at=compute_expiry(body.expires_in),
        refresh_expires_at=compute_expiry(body.refresh_token_expires_in or body.refresh_expires_in),
        scopes=None if body.scope is None else re.findall(r"[^\s,]+", body.scope),
        metadata={
            name: str(extra_fields[name]) for name in metadata_fields if extra_fields.get(name)
        },
    )
