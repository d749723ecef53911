"""Request rates, counted in the memory of one server process."""

from limits import RateLimitItemPerMinute
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from chamak.core.errors import RateLimitError


class RateLimiter:
    def __init__(self) -> None:
        self._limiter = FixedWindowRateLimiter(MemoryStorage())

    def count_request(self, key: str, max_per_minute: int) -> None:
        """Raise RateLimitError once `key` exceeds `max_per_minute` in its current minute."""
        if not self._limiter.hit(RateLimitItemPerMinute(max_per_minute), key):
            raise RateLimitError("rate_limit_reached")
