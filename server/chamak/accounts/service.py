from datetime import datetime

from sqlalchemy import func, select

from chamak.accounts.identity import Identity
from chamak.accounts.models import Role, User
from chamak.accounts.schemas import SessionResponse, UserResponse, UserUpdate
from chamak.accounts.tokens import encode_session_token
from chamak.bookings.queries import select_has_active_booking
from chamak.business.service import find_business
from chamak.context import Context, UserContext
from chamak.core.errors import ConflictError
from chamak.deletion.schedule import format_purge_date


def create_session(context: Context, user: User) -> SessionResponse:
    token = encode_session_token(user, context.runtime.settings.session_secret)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


async def find_or_create_user(context: Context, identity: Identity) -> User:
    db = context.db
    # Serialises concurrent first sign-ins of one Google account.
    await db.execute(select(func.pg_advisory_xact_lock(func.hashtext(identity.sub))))
    user = await db.scalar(select(User).where(User.google_sub == identity.sub))
    if user is None:
        granted_admin = await db.scalar(
            select(User).where(User.email == identity.email, User.google_sub.is_(None))
        )
        user = granted_admin or User(created_at=context.now)
        user.google_sub = identity.sub
        user.name = identity.name
        user.language = context.language
        db.add(user)
    user.email = identity.email
    await db.flush()
    return user


async def build_deletion_refusal(context: Context, requested_at: datetime) -> ConflictError:
    purge_date = format_purge_date(requested_at, context.language)
    business = await find_business(context)
    if business is None:
        return ConflictError("account_deleted", purge_date=purge_date)
    return ConflictError(
        "account_deleted_with_contact",
        purge_date=purge_date,
        phone=business.phone,
        email=business.email,
    )


async def sign_in_user(context: Context, id_token: str) -> SessionResponse:
    identity = await context.runtime.adapters.identity_verifier.verify_token(id_token)
    user = await find_or_create_user(context, identity)
    if user.deletion_requested_at:
        raise await build_deletion_refusal(context, user.deletion_requested_at)
    return create_session(context, user)


async def get_current_user(context: UserContext) -> User:
    return await context.db.get_one(User, context.user_id)


async def change_role(context: UserContext, user: User, role: Role) -> None:
    if user.role is Role.ADMIN:
        raise ConflictError("admin_role_fixed", field="role")
    if await context.db.scalar(select_has_active_booking(user.id)):
        raise ConflictError("role_has_active_bookings", field="role")
    user.role = role


async def update_current_user(context: UserContext, body: UserUpdate) -> User:
    user = await context.db.get_one(User, context.user_id, with_for_update=True)
    if body.role and body.role != user.role:
        await change_role(context, user, Role(body.role))
    for name, value in body.model_dump(exclude_none=True, exclude={"role"}).items():
        setattr(user, name, value)
    if "org_name" in body.model_fields_set:
        user.org_name = body.org_name
    return user
