"""Alembic migrations."""

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import NullPool, create_engine

from chamak.core.database import CONNECT_TIMEOUT_SECONDS, build_driver_url


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "chamak:migrations")
    return config


def upgrade_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(database_url), revision)


def has_pending_migrations(database_url: str) -> bool:
    """Return False for an unknown revision: it is newer, as during a rolling upgrade."""
    engine = create_engine(
        build_driver_url(database_url),
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    scripts = ScriptDirectory.from_config(build_alembic_config(database_url))
    older_revisions = {script.down_revision for script in scripts.walk_revisions()}
    return revision in older_revisions
