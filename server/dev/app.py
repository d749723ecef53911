"""The real application with stand-ins, dev routes and CORS for the browser preview."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from chamak.core.settings import Settings
from chamak.main import create_app
from dev.controls import router as controls_router
from dev.fakes import FakeAdapters

# Sample data, tests and benchmarks send requests faster than a person can.
UNREACHABLE_LIMIT = 1_000_000


def create_dev_settings(database_url: str, storage_directory: Path, *, run_jobs: bool) -> Settings:
    return Settings(
        database_url=database_url,
        session_secret=SecretStr("development-secret-that-protects-nothing"),
        google_client_ids=["development.apps.googleusercontent.com"],
        storage_url=str(storage_directory),
        run_jobs=run_jobs,
        max_sign_ins_per_minute=UNREACHABLE_LIMIT,
        max_writes_per_minute=UNREACHABLE_LIMIT,
        max_uploads_per_user=UNREACHABLE_LIMIT,
    )


def create_dev_app(settings: Settings, adapters: FakeAdapters) -> FastAPI:
    app = create_app(settings, adapters)
    app.include_router(controls_router)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
