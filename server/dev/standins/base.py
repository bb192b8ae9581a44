from abc import ABC, abstractmethod
from typing import TypeVar, cast

from starlette.routing import BaseRoute

StandInT = TypeVar("StandInT", bound="StandIn")


class StandInRegistry:
    """Holds one instance of each stand-in, created on first use."""

    def __init__(self, url: str) -> None:
        self.url = url
        self._instances: dict[type[StandIn], StandIn] = {}

    def get(self, standin_class: type[StandInT]) -> StandInT:
        if standin_class not in self._instances:
            self._instances[standin_class] = standin_class(self)
        return cast(StandInT, self._instances[standin_class])


class StandIn(ABC):
    """An outside service with its state in memory. Subclasses below `services/` are served."""

    def __init__(self, registry: StandInRegistry) -> None:
        self.registry = registry

    @abstractmethod
    def get_routes(self) -> list[BaseRoute]:
        """A provider's paths start with its real host, as in `/api.example.com/v1/posts`."""
