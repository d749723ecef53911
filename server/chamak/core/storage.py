"""File storage in a local directory or an S3-compatible store, selected by STORAGE_URL."""

import logging
import shutil
from collections.abc import Callable
from contextlib import suppress
from typing import BinaryIO, TypeVar

import fsspec
from starlette.concurrency import run_in_threadpool

from chamak.core.errors import NotFoundError, UnavailableError

logger = logging.getLogger(__name__)

T = TypeVar("T")

# The smallest part size that an S3 multipart upload accepts.
BLOCK_BYTES = 5 * 1024 * 1024


class Storage:
    def __init__(self, storage_url: str) -> None:
        self._filesystem, self._root = fsspec.url_to_fs(storage_url)

    async def create_root(self) -> None:
        await self._run_operation(lambda: self._filesystem.makedirs(self._root, exist_ok=True))

    async def write_file(self, key: str, content: bytes) -> None:
        await self._run_operation(lambda: self._filesystem.pipe_file(self._get_path(key), content))

    async def write_stream(self, key: str, source: BinaryIO) -> None:
        """Copy `source` to `key` in blocks, without holding all of it in memory."""

        def copy_stream() -> None:
            with self._filesystem.open(self._get_path(key), "wb", block_size=BLOCK_BYTES) as target:
                shutil.copyfileobj(source, target)

        await self._run_operation(copy_stream)

    async def read_file(self, key: str, start: int | None = None, end: int | None = None) -> bytes:
        """Return the bytes of `key` from offset `start` up to, but excluding, offset `end`."""
        content: bytes = await self._run_operation(
            lambda: self._filesystem.cat_file(self._get_path(key), start=start, end=end)
        )
        return content

    async def delete_file(self, key: str) -> None:
        with suppress(NotFoundError):
            await self._run_operation(lambda: self._filesystem.rm_file(self._get_path(key)))

    def _get_path(self, key: str) -> str:
        return f"{self._root}/{key}"

    async def _run_operation(self, operation: Callable[[], T]) -> T:
        try:
            return await run_in_threadpool(operation)
        except FileNotFoundError:
            raise NotFoundError("not_found") from None
        except OSError as error:
            logger.error("Storage unavailable: %s", error)
            raise UnavailableError("storage_unavailable") from error
