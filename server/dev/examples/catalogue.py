"""The registry of examples. Each is a function that stores the rows that its subject needs."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass, field
from typing import Self

from dev.examples.factory import ExampleFactory
from dev.examples.requests import Example

type ArrangeRequest = Callable[[ExampleFactory], Awaitable[Example]]
type ArrangeWork = Callable[[ExampleFactory], Awaitable[None]]


def _create_decorator[F](functions: dict[str, F], names: Sequence[str]) -> Callable[[F], F]:
    def register_function(function: F) -> F:
        functions.update(dict.fromkeys(names, function))
        return function

    return register_function


@dataclass
class Catalogue:
    # Keyed by method and path, such as "GET /events/{event_id}".
    routes: dict[str, ArrangeRequest] = field(default_factory=dict)
    socket_events: dict[str, ArrangeRequest] = field(default_factory=dict)
    # Keyed by the name of the job's function.
    jobs: dict[str, ArrangeWork] = field(default_factory=dict)

    @classmethod
    def from_parts(cls, parts: Sequence[Self]) -> Self:
        catalogue = cls()
        for part in parts:
            catalogue.routes |= part.routes
            catalogue.socket_events |= part.socket_events
            catalogue.jobs |= part.jobs
        return catalogue

    def add_routes(self, *routes: str) -> Callable[[ArrangeRequest], ArrangeRequest]:
        return _create_decorator(self.routes, routes)

    def add_socket_event(self, name: str) -> Callable[[ArrangeRequest], ArrangeRequest]:
        return _create_decorator(self.socket_events, [name])

    def add_job(self, name: str) -> Callable[[ArrangeWork], ArrangeWork]:
        return _create_decorator(self.jobs, [name])
