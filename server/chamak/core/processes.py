"""Runs long pure-Python work, which in a thread would hold the GIL and stall every request."""

from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

from anyio import CapacityLimiter, to_process

MAX_PROCESS_COUNT = 2

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

process_limiter = CapacityLimiter(MAX_PROCESS_COUNT)


async def run_in_process(function: Callable[[*Arguments], Result], *args: *Arguments) -> Result:
    """`function`, `args` and the result are pickled. A process starts on demand and is reused."""
    return await to_process.run_sync(function, *args, limiter=process_limiter)
