"""A PostgreSQL instance and an API server that belong to the tests, on loopback ports."""

import os
import shutil
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.network import find_free_port

SERVER_DIRECTORY = Path(__file__).parents[2]


def find_postgres_directory():
    """Debian keeps initdb off PATH, and its pg_config can name a version with no server."""
    if debian_paths := sorted(Path("/usr/lib/postgresql").glob("*/bin/initdb")):
        return debian_paths[-1].parent
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())


class PostgresInstance:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{self.port}/postgres"
        # PostgreSQL refuses to run as root.
        self.system_user = "postgres" if os.getuid() == 0 else None

    def run_program(self, name, *arguments):
        command = [find_postgres_directory() / name, "--pgdata", self.directory / "data"]
        subprocess.run(
            [*command, *arguments], check=True, cwd=self.directory, user=self.system_user
        )

    def initialize(self):
        if self.system_user:
            shutil.chown(self.directory, self.system_user)
        self.run_program(
            "initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync"
        )

    def start(self):
        # The crash ends processes and not the machine, so unsynced writes survive it.
        options = f"-h 127.0.0.1 -p {self.port} -k '' -c fsync=off"
        self.run_program("pg_ctl", "start", "--log=postgres.log", f"--options={options}")

    def crash(self):
        """Stop without a checkpoint, so that the next start replays the write-ahead log."""
        self.run_program("pg_ctl", "stop", "--mode=immediate")

    def crash_and_restart(self):
        self.crash()
        self.start()


class ServerProcess:
    def __init__(self, database_url, storage_directory):
        self.port = find_free_port()
        self.arguments = [database_url, storage_directory, str(self.port)]

    def start(self):
        """Return before the server listens."""
        command = [sys.executable, "-m", "tests.faults.server", *self.arguments]
        self.process = subprocess.Popen(command, cwd=SERVER_DIRECTORY)

    def kill(self):
        self.process.kill()
        self.process.wait()

    def kill_and_restart(self):
        self.kill()
        self.start()


@contextmanager
def run_postgres_instance():
    # The postgres user cannot enter pytest's own temporary directories.
    with TemporaryDirectory() as directory:
        instance = PostgresInstance(Path(directory))
        instance.initialize()
        instance.start()
        try:
            yield instance
        finally:
            instance.crash()
