"""Grants and revokes the admin role. Only the command line calls these functions."""

from datetime import UTC, datetime

from pydantic import validate_email
from pydantic_core import PydanticCustomError
from sqlalchemy import select
from sqlalchemy.orm import Session

from chamak.accounts.models import Role, User
from chamak.bookings.queries import select_has_active_booking

# Ordered, so that concurrent transactions lock the rows in the same order.
SELECT_ACTIVE_ADMINS = (
    select(User)
    .where(User.role == Role.ADMIN, User.deletion_requested_at.is_(None))
    .order_by(User.id)
)


class AdminChangeError(Exception):
    pass


def normalize_email(email: str) -> str:
    try:
        return validate_email(email)[1].lower()
    except PydanticCustomError:
        raise AdminChangeError(f"EMAIL {email!r} is not an email address.") from None


def grant_admin_role(session: Session, email: str) -> None:
    email = normalize_email(email)
    user = session.scalar(select(User).where(User.email == email).with_for_update())
    if user is None:
        session.add(User(email=email, role=Role.ADMIN, created_at=datetime.now(UTC)))
    elif user.deletion_requested_at:
        raise AdminChangeError(f"The account {email} is awaiting deletion.")
    elif session.scalar(select_has_active_booking(user.id)):
        raise AdminChangeError(f"The account {email} has an active booking or job.")
    else:
        user.role = Role.ADMIN


def revoke_admin_role(session: Session, email: str) -> None:
    email = normalize_email(email)
    admins = session.scalars(SELECT_ACTIVE_ADMINS.with_for_update()).all()
    admin = next((admin for admin in admins if admin.email == email), None)
    if admin is None:
        raise AdminChangeError(f"The account {email} is not an admin.")
    if len(admins) == 1:
        raise AdminChangeError(f"The account {email} is the last admin; grant another one first.")
    admin.role = Role.CUSTOMER
