"""Assembles the FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import ASGIApp

from chamak.adapters import Adapters
from chamak.core.body_limit import BodyLimitErrorMiddleware
from chamak.core.error_handlers import ERROR_RESPONSES, register_error_handlers
from chamak.core.logs import RequestLogMiddleware
from chamak.core.processes import prestart_process
from chamak.core.settings import Settings
from chamak.live.hub import run_hub
from chamak.routers import ROUTERS
from chamak.runtime import Runtime
from chamak.scheduler import run_scheduler

# A route that accepts a file sets its own limit.
MAX_REQUEST_BYTES = 256 * 1024


class Application(FastAPI):
    def build_middleware_stack(self) -> ASGIApp:
        # `add_middleware` would put these inside the layers that send a 413 and a 500.
        return RequestLogMiddleware(BodyLimitErrorMiddleware(super().build_middleware_stack()))


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def manage_runtime(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    await runtime.storage.create_root()
    async with (
        run_hub(runtime.settings.database_url) as hub,
        run_scheduler(runtime),
        prestart_process(),
    ):
        app.state.hub = hub
        yield
    await runtime.engine.dispose()


def create_api() -> FastAPI:
    """Return the application without a runtime, which suffices for the OpenAPI document."""
    app = Application(
        title="Chamak",
        lifespan=manage_runtime,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=get_operation_id,
        docs=None,
        max_body_size=MAX_REQUEST_BYTES,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_api()
    app.state.runtime = Runtime(settings, adapters)
    return app
