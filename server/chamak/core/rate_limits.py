"""Request rates, counted in the memory of one server process."""

from collections import Counter
from time import monotonic

from chamak.core.errors import RateLimitError

WINDOW_SECONDS = 60


class RateLimiter:
    """All keys share one fixed window, so that no key needs an expiry of its own."""

    def __init__(self) -> None:
        self._request_counts: Counter[tuple[str, int]] = Counter()
        self._window_end = 0.0

    def count_request(self, key: str, max_per_minute: int) -> None:
        """Raise RateLimitError once `key` exceeds `max_per_minute` in the current window."""
        now = monotonic()
        if now >= self._window_end:
            self._request_counts.clear()
            self._window_end = now + WINDOW_SECONDS
        self._request_counts[key, max_per_minute] += 1
        if self._request_counts[key, max_per_minute] > max_per_minute:
            raise RateLimitError("rate_limit_reached")
