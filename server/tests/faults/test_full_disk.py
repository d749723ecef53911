import errno
from pathlib import Path
from unittest.mock import Mock

import pytest
from fsspec.implementations.local import LocalFileOpener
from sqlalchemy import func, select, text

from chamak.uploads.models import Upload
from dev import scenarios
from tests.responses import get_refusal
from tests.uploads.steps import send_upload

DISK_FULL = OSError(errno.ENOSPC, "No space left on device")


@pytest.fixture
def full_storage_disk(monkeypatch):
    """A file can be created but not written, as on a real full disk."""
    monkeypatch.setattr(LocalFileOpener, "write", Mock(side_effect=DISK_FULL))


@pytest.fixture
def free_database_disk(db, started_booking):
    """Until the yielded function is called, inserting a report fails as on a full disk."""
    db.execute(
        text("""
            CREATE FUNCTION raise_disk_full() RETURNS trigger LANGUAGE plpgsql
                AS 'BEGIN RAISE disk_full; END';
            CREATE TRIGGER disk_full BEFORE INSERT ON reports EXECUTE FUNCTION raise_disk_full()
        """)
    )
    db.commit()

    def free_disk():
        db.execute(text("DROP FUNCTION IF EXISTS raise_disk_full CASCADE"))
        db.commit()

    yield free_disk
    free_disk()


def test_upload_to_full_disk_returns_503(customer, full_storage_disk):
    assert get_refusal(send_upload(customer)) == (503, "storage_unavailable")


def test_upload_to_full_disk_leaves_no_row_or_file(customer, db, settings, full_storage_disk):
    send_upload(customer)

    assert db.scalar(select(func.count(Upload.id))) == 0
    assert list(Path(settings.storage_url).iterdir()) == []


def test_upload_with_full_temporary_directory_returns_503(customer, monkeypatch):
    monkeypatch.setattr("tempfile.TemporaryFile", Mock(side_effect=DISK_FULL))

    # Starlette moves a file of more than 1 MB from memory to the temporary directory.
    response = send_upload(customer, bytes(2 * 1024 * 1024))

    assert get_refusal(response) == (503, "storage_unavailable")


def test_report_refused_by_full_database_disk_can_be_resent(
    provider, started_booking, free_database_disk
):
    path = f"/bookings/{started_booking['id']}/report"
    body = scenarios.build_report_body(provider, started_booking)
    refusal = provider.send_request("POST", path, body)

    free_database_disk()

    assert get_refusal(refusal) == (503, "database_unavailable")
    assert provider.fetch_json("POST", path, body)["status"] == "completed"
