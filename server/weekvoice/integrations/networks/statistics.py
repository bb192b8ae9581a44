"""The interface through which a network's figures are read."""

from abc import ABC, abstractmethod
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import ParamSpec, TypeVar

from weekvoice.integrations.errors import PermanentError
from weekvoice.integrations.networks.errors import FailureReason
from weekvoice.integrations.networks.types import ChannelAccess

CHANNEL_WIDE_REASONS = (FailureReason.API_VERSION_RETIRED, FailureReason.DAILY_LIMIT_REACHED)

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")


@dataclass(frozen=True, kw_only=True)
class PostFigures:
    """Lifetime totals. None is a figure that the network omitted or refused."""

    reach: int | None = None
    views: int | None = None
    reactions: int | None = None
    comments: int | None = None


def fetch_unless_refused(
    fetch: Callable[ParametersT, ResultT], *args: ParametersT.args, **kwargs: ParametersT.kwargs
) -> ResultT | None:
    """Keeps a retired metric or a deleted post from failing the other figures."""
    try:
        return fetch(*args, **kwargs)
    except PermanentError as error:
        if error.reason in CHANNEL_WIDE_REASONS:
            raise
        return None


class StatisticsAdapter(ABC):
    """`daily_batch_limit` caps the calls of `fetch_figures` per channel, to stay within quota."""

    has_reach = True
    batch_size = 1
    daily_batch_limit: int

    @abstractmethod
    def fetch_figures(
        self, access: ChannelAccess, post_ids: Sequence[str]
    ) -> dict[str, PostFigures]:
        """Takes up to `batch_size` external ids, and omits the posts that the network omits."""

    @abstractmethod
    def fetch_follower_count(self, access: ChannelAccess) -> int | None: ...
