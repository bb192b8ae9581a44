from dataclasses import dataclass, field
from typing import Any

from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import BaseRoute, Route

from dev.standins.base import StandIn, StandInRegistry


@dataclass
class Fault:
    """Answers the next `count` requests whose path contains `path_part`."""

    path_part: str
    status: int
    body: Any = field(default_factory=dict)
    headers: dict[str, str] = field(default_factory=dict)
    count: int = 1


class FaultStandIn(StandIn):
    """Replaces the responses of any stand-in. `POST /control/faults` takes a `Fault` as JSON."""

    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.faults: list[Fault] = []

    def get_routes(self) -> list[BaseRoute]:
        return [Route("/control/faults", self.add_fault, methods=["POST"])]

    async def add_fault(self, request: Request) -> Response:
        self.faults.append(Fault(**await request.json()))
        return Response(status_code=204)

    def take_response(self, path: str) -> Response | None:
        for fault in self.faults:
            if fault.count > 0 and fault.path_part in path:
                fault.count -= 1
                return JSONResponse(fault.body, fault.status, fault.headers)
        return None
