"""Runs long pure-Python work, which in a thread would hold the GIL and stall every request."""

import asyncio
import os
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import TypeVar, TypeVarTuple

from anyio import CapacityLimiter, to_process

MAX_PROCESS_COUNT = 2

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

process_limiter = CapacityLimiter(MAX_PROCESS_COUNT)


async def run_in_process(function: Callable[[*Arguments], Result], *args: *Arguments) -> Result:
    """`function`, `args` and the result are pickled. A process starts on demand and is reused."""
    return await to_process.run_sync(function, *args, limiter=process_limiter)


@asynccontextmanager
async def prestart_process() -> AsyncIterator[None]:
    """Start one process in the background, so that no request waits seconds for its imports.

    A failure is ignored, because the next `run_in_process` starts another process.
    """
    task = asyncio.create_task(run_in_process(os.getpid))
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])
