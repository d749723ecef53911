"""Add booking totals"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

CREATE_FUNCTION = """
    CREATE FUNCTION record_booking_totals() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        INSERT INTO booking_totals (date, status, booking_count, subtotal)
        SELECT OLD.date, OLD.status, -1, -OLD.subtotal WHERE TG_OP <> 'INSERT'
        UNION ALL
        SELECT NEW.date, NEW.status, 1, NEW.subtotal WHERE TG_OP <> 'DELETE';
        RETURN NULL;
    END
    $$
"""
CREATE_TRIGGER = """
    CREATE TRIGGER record_booking_totals
    AFTER INSERT OR DELETE OR UPDATE OF date, status, subtotal ON bookings
    FOR EACH ROW EXECUTE FUNCTION record_booking_totals()
"""
FILL_TOTALS = """
    INSERT INTO booking_totals (date, status, booking_count, subtotal)
    SELECT date, status, count(*), sum(subtotal) FROM bookings GROUP BY date, status
"""


def upgrade() -> None:
    # First, because its exclusive lock keeps bookings from changing until the totals are filled.
    op.drop_index("ix_bookings_totals", "bookings")
    op.create_table(
        "booking_totals",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("status", sa.String(64), nullable=False),
        sa.Column("booking_count", sa.Integer(), nullable=False),
        sa.Column("subtotal", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_booking_totals"),
    )
    op.create_index("ix_booking_totals_date", "booking_totals", ["date"])
    op.execute(CREATE_FUNCTION)
    op.execute(CREATE_TRIGGER)
    op.execute(FILL_TOTALS)
