from datetime import time

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from chamak.core.database import Base
from chamak.core.states import State

BUSINESS_ID = 1


class Business(Base):
    """The operator's details. The table is empty until an admin saves them."""

    __tablename__ = "business"
    __table_args__ = (CheckConstraint(f"id = {BUSINESS_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    legal_name: Mapped[str]
    address: Mapped[str]
    state: Mapped[State]
    gstin: Mapped[str]
    signatory: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str]
    accounts_email: Mapped[str]
    upi_id: Mapped[str | None]


class SlotHours(Base):
    """The operator's visit hours. The table is empty while the defaults apply."""

    __tablename__ = "slot_hours"
    __table_args__ = (CheckConstraint(f"id = {BUSINESS_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    morning_start: Mapped[time]
    morning_end: Mapped[time]
    afternoon_start: Mapped[time]
    afternoon_end: Mapped[time]
