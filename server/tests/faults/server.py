"""The process that the tests kill: `python -m tests.faults.server DATABASE_URL DIRECTORY PORT`."""

from datetime import datetime
from pathlib import Path

import typer
import uvicorn

from dev.app import create_dev_app, create_dev_settings
from dev.fakes import FakeAdapters

# 07:30 on 20 January 2027 in India.
VISIT_TIME = "2027-01-20T02:00Z"


def serve_api(database_url: str, storage_directory: Path, port: int):
    adapters = FakeAdapters()
    adapters.clock.fixed_now = datetime.fromisoformat(VISIT_TIME)
    settings = create_dev_settings(database_url, storage_directory, run_jobs=False)
    uvicorn.run(create_dev_app(settings, adapters), host="127.0.0.1", port=port, log_level="error")


if __name__ == "__main__":
    typer.run(serve_api)
