import importlib
import inspect
import pkgutil
from functools import cache

from starlette.applications import Starlette
from starlette.middleware import Middleware
from starlette.middleware.cors import CORSMiddleware
from starlette.types import Receive, Scope, Send

from dev.standins import services
from dev.standins.base import StandIn, StandInRegistry
from dev.standins.services.faults import FaultStandIn

PREVIEW_CORS = Middleware(
    CORSMiddleware,
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
    allow_methods=["*"],
    allow_headers=["*"],
)


@cache
def find_standin_classes() -> list[type[StandIn]]:
    module_infos = pkgutil.walk_packages(services.__path__, f"{services.__name__}.")
    modules = [importlib.import_module(module_info.name) for module_info in module_infos]
    return [
        member
        for module in modules
        for _, member in inspect.getmembers(module, inspect.isclass)
        if member.__module__ == module.__name__
        and issubclass(member, StandIn)
        and not inspect.isabstract(member)
    ]


class StandInApplication:
    """The ASGI application that serves every stand-in at `url`."""

    def __init__(self, url: str) -> None:
        self.url = url
        self.reset_state()

    def reset_state(self) -> None:
        self.registry = StandInRegistry(self.url)
        standins = [self.registry.get(standin_class) for standin_class in find_standin_classes()]
        routes = [route for standin in standins for route in standin.get_routes()]
        self._router = Starlette(routes=routes, middleware=[PREVIEW_CORS])

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        fault_response = self.registry.get(FaultStandIn).take_response(scope["path"])
        await (fault_response or self._router)(scope, receive, send)
