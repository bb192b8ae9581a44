"""The row type of the role matrix. Each module in `tables/` lists one resource's `RULES`."""

from collections.abc import Callable
from dataclasses import dataclass, field
from enum import Enum, auto

from weekvoice.brands.models import Brand, Channel
from weekvoice.posts.models import Post
from weekvoice.workspaces.models import Membership, Workspace

# Spelled out instead of imported, so that a change to the production tuples fails the test.
OWNER = ("owner",)
MANAGERS = ("owner", "admin")
APPROVERS = ("owner", "admin", "approver")
MEMBERS = ("owner", "admin", "approver", "editor")


class Audience(Enum):
    """Who may call an endpoint that involves no workspace."""

    SIGNED_IN = auto()
    PUBLIC = auto()


@dataclass(frozen=True)
class Scenario:
    """`membership` is the caller's, or the owner's when the caller is not a member."""

    workspace: Workspace
    membership: Membership
    brand: Brand
    channel: Channel
    post: Post


@dataclass(frozen=True)
class Call:
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: dict | None = None
    format: str = "json"


@dataclass(frozen=True)
class Rule:
    """`build_call` creates the rows that it needs and returns a request that succeeds.

    A non-member's request that names a row of the workspace has to be refused. With
    `ignores_foreign_ids`, as for a filter, it may succeed if it reveals and changes nothing.
    """

    endpoint: str
    allowed: tuple[str, ...] | Audience
    build_call: Callable[[Scenario], Call] = lambda _scenario: Call()
    is_open_after_expiry: bool = False
    ignores_foreign_ids: bool = False
