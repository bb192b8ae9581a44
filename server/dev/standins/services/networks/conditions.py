"""Latency, faults and media processing of the network stand-ins.

`PUT /control/networks` takes `Conditions` as JSON.
"""

import asyncio
import random
from collections import Counter
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from enum import Enum, auto

from starlette.requests import ClientDisconnect, Request
from starlette.responses import Response
from starlette.routing import BaseRoute, Route
from starlette.types import Receive, Scope, Send

from dev.standins.base import StandIn, StandInRegistry

Handler = Callable[[Request], Awaitable[Response]]


class RefusalError(Exception):
    """Ends a request with the network's error `response`."""

    def __init__(self, response: Response) -> None:
        super().__init__(f"status={response.status_code}")
        self.response = response


class DroppedResponse(Response):
    """ASGI cannot close a socket, but the server does so when a response is left incomplete."""

    async def __call__(self, _scope: Scope, _receive: Receive, send: Send) -> None:
        await send({"type": "http.response.start", "status": 200})


class Processing(Enum):
    PENDING = auto()
    FINISHED = auto()
    FAILED = auto()


@dataclass
class Conditions:
    latency_seconds: float = 0
    # Instead of handling a request.
    rate_limit_probability: float = 0
    outage_probability: float = 0
    # After accepting a post.
    drop_probability: float = 0
    late_error_probability: float = 0
    # How often each upload reports that it is still being processed.
    pending_poll_count: int = 0
    fails_processing: bool = False
    refuses_duplicates: bool = True


class ConditionsStandIn(StandIn):
    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.conditions = Conditions()
        self.poll_counts: Counter[str] = Counter()
        self.requests: list[str] = []
        self._random = random.Random(0)

    def get_routes(self) -> list[BaseRoute]:
        return [Route("/control/networks", self.set_conditions, methods=["PUT"])]

    async def set_conditions(self, request: Request) -> Response:
        self.conditions = Conditions(**await request.json())
        return Response(status_code=204)

    def poll_processing(self, upload_id: str) -> Processing:
        self.poll_counts[upload_id] += 1
        if self.poll_counts[upload_id] <= self.conditions.pending_poll_count:
            return Processing.PENDING
        return Processing.FAILED if self.conditions.fails_processing else Processing.FINISHED

    def build_route(self, method: str, path: str, handler: Handler) -> Route:
        """Returns a route that is subject to the conditions and may raise `RefusalError`."""

        async def handle_request(request: Request) -> Response:
            self.requests.append(f"{method} {request.url.path}")
            try:
                return await self.apply_conditions(request, handler)
            except RefusalError as refusal:
                return refusal.response
            except ClientDisconnect:
                return Response(status_code=400)

        return Route(path, handle_request, methods=[method])

    async def apply_conditions(self, request: Request, handler: Handler) -> Response:
        conditions = self.conditions
        # A request that has arrived takes effect even if its sender dies during the latency.
        await request.body()
        await asyncio.sleep(conditions.latency_seconds)
        if self._random.random() < conditions.rate_limit_probability:
            return Response(status_code=429, headers={"Retry-After": "1"})
        if self._random.random() < conditions.outage_probability:
            return Response(status_code=503)
        request.state.has_created_post = False
        response = await handler(request)
        if not request.state.has_created_post:
            return response
        if self._random.random() < conditions.drop_probability:
            return DroppedResponse()
        if self._random.random() < conditions.late_error_probability:
            return Response(status_code=504)
        return response
