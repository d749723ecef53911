"""Sort site names by number"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

SORT_NAME = (
    r"regexp_replace(regexp_replace(lower(name), '[0-9]+', '00000\&', 'g'),"
    r" '0*([0-9]{6,})', '\1', 'g')"
)


def upgrade() -> None:
    op.drop_index("ix_sites_owner_id_name_id", "sites")
    op.add_column(
        "sites",
        sa.Column("sort_name", sa.Text(), sa.Computed(SORT_NAME, persisted=True), nullable=False),
    )
    op.create_index("ix_sites_owner_id_sort_name_id", "sites", ["owner_id", "sort_name", "id"])
    op.execute("ANALYZE sites")
