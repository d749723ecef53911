"""Speed up the queue and the searches"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

CONTENT_SEARCH_TEXT = (
    "title || ' ' || coalesce(title_hi, '')"
    " || ' ' || coalesce(body, '') || ' ' || coalesce(body_hi, '')"
)

FILL_ASSIGNED_AT = """
    UPDATE bookings SET assigned_at = (
        SELECT max(created_at) FROM booking_events
        WHERE booking_id = bookings.id AND type = 'assigned'
    )
    WHERE status IN ('assigned', 'in_progress')
"""


def create_trigram_index(table: str, column: str) -> None:
    op.create_index(
        f"ix_{table}_{column}",
        table,
        [column],
        postgresql_using="gin",
        postgresql_ops={column: "gin_trgm_ops"},
    )


def upgrade() -> None:
    op.add_column(
        "content",
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(CONTENT_SEARCH_TEXT, persisted=True),
            nullable=False,
        ),
    )
    create_trigram_index("content", "search_text")
    create_trigram_index("provider_profiles", "business_name")
    op.execute("ANALYZE content")
    # Last, because a request that waits for bookings can hold a lock on the other tables.
    op.add_column("bookings", sa.Column("assigned_at", sa.DateTime(timezone=True)))
    op.execute(FILL_ASSIGNED_AT)
