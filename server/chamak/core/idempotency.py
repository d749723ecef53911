"""Recognises the retry of a create call by its client-generated id."""

from functools import cache
from hashlib import sha256
from uuid import UUID

from sqlalchemy import Select, Uuid, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped

from chamak.core.database import PrimaryKey
from chamak.core.errors import ConflictError
from chamak.core.schemas import CreateRequest

LOCK_ID = select(
    func.pg_advisory_xact_lock(func.uuid_hash_extended(bindparam("id", type_=Uuid()), 0))
)


class ClientCreated:
    """Mixin for a model that a `CreateRequest` creates."""

    id: Mapped[PrimaryKey]
    request_digest: Mapped[bytes | None]


def compute_request_digest(user_id: UUID, body: CreateRequest) -> bytes:
    return sha256(user_id.bytes + body.model_dump_json().encode()).digest()


@cache
def select_request_digest(model: type[ClientCreated]) -> Select[bytes | None]:
    return select(model.request_digest).where(model.id == bindparam("id"))


async def find_retried_id(
    db: AsyncSession, model: type[ClientCreated], user_id: UUID, body: CreateRequest
) -> UUID | None:
    """Return `body.id` if this user already created that row with the same body.

    Holds an advisory lock on the id until commit, so a concurrent retry waits for the first call.
    """
    if body.id is None:
        return None
    connection = await db.connection()
    await connection.execute(LOCK_ID, {"id": body.id})
    statement = select_request_digest(model)  # type: ignore[arg-type]  # A class is hashable.
    row = (await connection.execute(statement, {"id": body.id})).first()
    if row is None:
        return None
    if row.request_digest != compute_request_digest(user_id, body):
        raise ConflictError("id_reused")
    return body.id
