"""Domain errors. `code` names a table in a messages.toml, and `params` fill its placeholders."""


class DomainError(Exception):
    status_code: int

    def __init__(self, code: str, /, *, field: str | None = None, **params: object) -> None:
        """`field` is the camelCase request field beside which the app shows the message."""
        super().__init__(code)
        self.code = code
        self.field = field
        self.params = params


class UnauthorizedError(DomainError):
    status_code = 401


class ForbiddenError(DomainError):
    status_code = 403


class NotFoundError(DomainError):
    """The row is absent, or the caller may not read it."""

    status_code = 404


class ConflictError(DomainError):
    """A business rule refuses the request."""

    status_code = 409


class PayloadTooLargeError(DomainError):
    status_code = 413


class InvalidInputError(DomainError):
    status_code = 422


class RateLimitError(DomainError):
    status_code = 429


class UnavailableError(DomainError):
    """A service that the request depends on did not answer; a retry can succeed."""

    status_code = 503
