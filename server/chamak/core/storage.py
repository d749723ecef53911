"""File storage in a local directory or an S3-compatible store, selected by STORAGE_URL."""

import errno
import logging
import shutil
from collections.abc import Callable
from contextlib import suppress
from tempfile import NamedTemporaryFile
from typing import BinaryIO, TypeVar

import fsspec
from starlette.concurrency import run_in_threadpool

from chamak.core.errors import NotFoundError, UnavailableError

logger = logging.getLogger(__name__)

T = TypeVar("T")

# The smallest part size that an S3 multipart upload accepts.
BLOCK_BYTES = 5 * 1024 * 1024

# Two attempts end within the app's request timeout of 15 s. The defaults take minutes.
S3_ATTEMPT_COUNT = 2
S3_CLIENT_CONFIG = {
    "connect_timeout": 3,
    "read_timeout": 5,
    # s3fs does the retrying; attempts of botocore would multiply with its own.
    "retries": {"total_max_attempts": 1},
}
# read_timeout does not apply while an S3 write waits to send its body.
FILE_WRITE_TIMEOUT_SECONDS = 10
STREAM_WRITE_TIMEOUT_SECONDS = 60


class Storage:
    def __init__(self, storage_url: str) -> None:
        if storage_url.startswith("s3://"):
            self._filesystem, self._root = fsspec.url_to_fs(
                storage_url, config_kwargs=S3_CLIENT_CONFIG
            )
            self._filesystem.retries = S3_ATTEMPT_COUNT
        else:
            self._filesystem, self._root = fsspec.url_to_fs(storage_url)

    async def create_root(self) -> None:
        await self._run_operation(lambda: self._filesystem.makedirs(self._root, exist_ok=True))

    async def write_file(self, key: str, content: bytes) -> None:
        def write_content(path: str) -> None:
            self._filesystem.pipe_file(path, content, timeout=FILE_WRITE_TIMEOUT_SECONDS)

        await self._write_path(key, write_content)

    async def write_stream(self, key: str, source: BinaryIO) -> None:
        """Copy `source` to `key` in blocks, without holding all of it in memory."""

        def copy_stream(path: str) -> None:
            # put_file needs a named file. The streaming alternative, open(), has no timeout.
            with NamedTemporaryFile() as copy:
                shutil.copyfileobj(source, copy)
                copy.flush()
                self._filesystem.put_file(
                    copy.name,
                    path,
                    chunksize=BLOCK_BYTES,
                    max_concurrency=1,
                    timeout=STREAM_WRITE_TIMEOUT_SECONDS,
                )

        await self._write_path(key, copy_stream)

    async def read_file(self, key: str, start: int | None = None, end: int | None = None) -> bytes:
        """Return the bytes of `key` from offset `start` up to, but excluding, offset `end`."""

        def read_range() -> bytes | None:
            with suppress(FileNotFoundError):
                return bytes(self._filesystem.cat_file(self._get_path(key), start=start, end=end))
            return None

        content = await self._run_operation(read_range)
        if content is None:
            raise NotFoundError("not_found")
        return content

    async def delete_file(self, key: str) -> None:
        await self._run_operation(lambda: self._remove_path(self._get_path(key)))

    def _get_path(self, key: str) -> str:
        return f"{self._root}/{key}"

    def _remove_path(self, path: str) -> None:
        with suppress(FileNotFoundError):
            self._filesystem.rm_file(path)

    async def _write_path(self, key: str, write: Callable[[str], None]) -> None:
        def write_or_remove(path: str) -> None:
            try:
                write(path)
            except OSError as error:
                # No row refers to a truncated file, so no job would ever delete it.
                if error.errno == errno.ENOSPC:
                    self._remove_path(path)
                raise

        await self._run_operation(lambda: write_or_remove(self._get_path(key)))

    async def _run_operation(self, operation: Callable[[], T]) -> T:
        try:
            return await run_in_threadpool(operation)
        # Besides OSError, s3fs raises the unrelated exception types of botocore and aiohttp.
        except Exception as error:
            logger.error("Storage unavailable: %r", error)
            raise UnavailableError("storage_unavailable") from error
