"""Create schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "business",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("legal_name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "Andaman and Nicobar Islands",
                "Andhra Pradesh",
                "Arunachal Pradesh",
                "Assam",
                "Bihar",
                "Chandigarh",
                "Chhattisgarh",
                "Dadra and Nagar Haveli and Daman and Diu",
                "Delhi",
                "Goa",
                "Gujarat",
                "Haryana",
                "Himachal Pradesh",
                "Jammu and Kashmir",
                "Jharkhand",
                "Karnataka",
                "Kerala",
                "Ladakh",
                "Lakshadweep",
                "Madhya Pradesh",
                "Maharashtra",
                "Manipur",
                "Meghalaya",
                "Mizoram",
                "Nagaland",
                "Odisha",
                "Puducherry",
                "Punjab",
                "Rajasthan",
                "Sikkim",
                "Tamil Nadu",
                "Telangana",
                "Tripura",
                "Uttar Pradesh",
                "Uttarakhand",
                "West Bengal",
                name="state",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("gstin", sa.Text(), nullable=False),
        sa.Column("signatory", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("accounts_email", sa.Text(), nullable=False),
        sa.Column("upi_id", sa.Text(), nullable=True),
        sa.CheckConstraint("id = 1", name=op.f("ck_business_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_business")),
    )
    op.create_table(
        "invoice_counters",
        sa.Column("financial_year", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("last_sequence_number", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("financial_year", name=op.f("pk_invoice_counters")),
    )
    op.create_table(
        "services",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_hi", sa.Text(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "cleaning",
                "inspection",
                "preventive",
                name="servicekind",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_digest", sa.LargeBinary(), nullable=True),
        sa.Column("base_price", sa.Integer(), nullable=False),
        sa.Column("per_kw_price", sa.Integer(), nullable=False),
        sa.Column("sac", sa.Text(), nullable=False),
        sa.Column("inclusions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("inclusions_hi", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.Column("scope", sa.Text(), nullable=False),
        sa.Column("scope_hi", sa.Text(), nullable=True),
        sa.Column("checklist", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("checklist_hi", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_services")),
    )
    op.create_table(
        "slot_hours",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("morning_start", sa.Time(), nullable=False),
        sa.Column("morning_end", sa.Time(), nullable=False),
        sa.Column("afternoon_start", sa.Time(), nullable=False),
        sa.Column("afternoon_end", sa.Time(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_slot_hours_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_slot_hours")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("google_sub", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("customer", "provider", "admin", name="role", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("org_name", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("en", "hi", name="language", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("reminders_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("purged_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("google_sub", name=op.f("uq_users_google_sub")),
    )
    op.create_index(
        "ix_users_admins", "users", ["id"], unique=False, postgresql_where=sa.text("role = 'admin'")
    )
    op.create_index(
        "ix_users_awaiting_purge",
        "users",
        ["deletion_requested_at", "id"],
        unique=False,
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL AND purged_at IS NULL"),
    )
    op.create_index(
        "ix_users_current_providers",
        "users",
        ["id"],
        unique=False,
        postgresql_where=sa.text("role = 'provider' AND deletion_requested_at IS NULL"),
    )
    op.create_index(op.f("ix_users_email"), "users", ["email"], unique=False)
    op.create_index(
        "ix_users_search",
        "users",
        ["name", "org_name", "phone"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={
            "name": "gin_trgm_ops",
            "org_name": "gin_trgm_ops",
            "phone": "gin_trgm_ops",
        },
    )
    op.create_table(
        "chat_messages",
        sa.Column("number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "assistant", name="chatrole", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("is_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=True),
        sa.Column("source", sa.Text(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_digest", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_chat_messages_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint("question_id", name=op.f("uq_chat_messages_question_id")),
    )
    op.create_index(
        op.f("ix_chat_messages_user_id_created_at_number"),
        "chat_messages",
        ["user_id", "created_at", "number"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("customer", "provider", "admin", name="role", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column(
            "type",
            sa.Enum(
                "booking_requested",
                "booking_assigned",
                "booking_declined",
                "booking_unassigned",
                "booking_started",
                "booking_incident",
                "booking_start_reverted",
                "booking_completed",
                "booking_rescheduled",
                "booking_cancelled",
                "booking_rated",
                "payment_recorded",
                "ticket_created",
                "ticket_reply",
                "application_submitted",
                "application_approved",
                "application_rejected",
                "deletion_requested",
                "reminder",
                "batch_requested",
                name="notificationtype",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("subject_owner_id", sa.Uuid(), nullable=False),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["subject_owner_id"],
            ["users.id"],
            name=op.f("fk_notifications_subject_owner_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_subject_owner_id"),
        "notifications",
        ["subject_owner_id"],
        unique=False,
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id", "role"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_role_created_at_id"),
        "notifications",
        ["user_id", "role", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_push_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_tokens")),
    )
    op.create_index(op.f("ix_push_tokens_user_id"), "push_tokens", ["user_id"], unique=False)
    op.create_table(
        "queued_emails",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "booking_confirmed",
                "batch_confirmed",
                "booking_assigned",
                "booking_rescheduled",
                "booking_cancelled",
                "booking_completed",
                "invoice_issued",
                "invoice_copy",
                "ticket_reply",
                "application_approved",
                "application_rejected",
                "deletion_acknowledged",
                name="emailtype",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_queued_emails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_emails")),
    )
    op.create_index(
        op.f("ix_queued_emails_next_attempt_at"), "queued_emails", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("ix_queued_emails_user_id"), "queued_emails", ["user_id"], unique=False)
    op.create_table(
        "sites",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "residential",
                "commercial",
                "institutional",
                "industrial",
                name="sitetype",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("capacity_kw", sa.Numeric(precision=8, scale=3), nullable=False),
        sa.Column("panel_count", sa.Integer(), nullable=False),
        sa.Column(
            "roof_type",
            sa.Enum(
                "rcc",
                "metal",
                "tile",
                "ground",
                "other",
                "unknown",
                name="rooftype",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("pincode", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "Andaman and Nicobar Islands",
                "Andhra Pradesh",
                "Arunachal Pradesh",
                "Assam",
                "Bihar",
                "Chandigarh",
                "Chhattisgarh",
                "Dadra and Nagar Haveli and Daman and Diu",
                "Delhi",
                "Goa",
                "Gujarat",
                "Haryana",
                "Himachal Pradesh",
                "Jammu and Kashmir",
                "Jharkhand",
                "Karnataka",
                "Kerala",
                "Ladakh",
                "Lakshadweep",
                "Madhya Pradesh",
                "Maharashtra",
                "Manipur",
                "Meghalaya",
                "Mizoram",
                "Nagaland",
                "Odisha",
                "Puducherry",
                "Punjab",
                "Rajasthan",
                "Sikkim",
                "Tamil Nadu",
                "Telangana",
                "Tripura",
                "Uttar Pradesh",
                "Uttarakhand",
                "West Bengal",
                name="state",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("contact_name", sa.Text(), nullable=True),
        sa.Column("contact_phone", sa.Text(), nullable=True),
        sa.Column("access_notes", sa.Text(), nullable=True),
        sa.Column("billing_name", sa.Text(), nullable=True),
        sa.Column("gstin", sa.Text(), nullable=True),
        sa.Column("cleaning_interval_days", sa.Integer(), nullable=False),
        sa.Column("last_serviced_at", sa.Date(), nullable=True),
        sa.Column("has_issues", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("import_key", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_digest", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_sites_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sites")),
    )
    op.create_index(
        op.f("ix_sites_owner_id_name_id"), "sites", ["owner_id", "name", "id"], unique=False
    )
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("reader_id", sa.Uuid(), nullable=True),
        sa.Column(
            "purpose",
            sa.Enum(
                "report_photo",
                "id_document",
                "ticket_photo",
                "content_media",
                name="uploadpurpose",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unattached_since", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_uploads_owner_id")),
        sa.ForeignKeyConstraint(["reader_id"], ["users.id"], name=op.f("fk_uploads_reader_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
    )
    op.create_index(op.f("ix_uploads_owner_id"), "uploads", ["owner_id"], unique=False)
    op.create_index(
        "ix_uploads_quota",
        "uploads",
        ["owner_id"],
        unique=False,
        postgresql_where=sa.text("(unattached_since IS NOT NULL OR purpose = 'ticket_photo')"),
    )
    op.create_index(op.f("ix_uploads_reader_id"), "uploads", ["reader_id"], unique=False)
    op.create_index(
        "ix_uploads_unattached",
        "uploads",
        ["unattached_since"],
        unique=False,
        postgresql_where=sa.text("unattached_since IS NOT NULL"),
    )
    op.create_table(
        "bookings",
        sa.Column("number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "slot",
            sa.Enum("morning", "afternoon", name="slot", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "assigned",
                "in_progress",
                "completed",
                "cancelled",
                name="bookingstatus",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("scope_accepted", sa.Boolean(), nullable=False),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("provider_opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "has_open_incident", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column(
            "resolved_escalations",
            postgresql.ARRAY(sa.Text()),
            server_default=sa.text("'{}'"),
            nullable=False,
        ),
        sa.Column("service_name", sa.Text(), nullable=False),
        sa.Column("service_name_hi", sa.Text(), nullable=True),
        sa.Column(
            "service_kind",
            sa.Enum(
                "cleaning",
                "inspection",
                "preventive",
                name="servicekind",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("capacity_kw", sa.Numeric(precision=8, scale=3), nullable=False),
        sa.Column("billed_kw", sa.Integer(), nullable=False),
        sa.Column("subtotal", sa.BigInteger(), nullable=False),
        sa.Column("gst", sa.BigInteger(), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.Column("site_name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("pincode", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "Andaman and Nicobar Islands",
                "Andhra Pradesh",
                "Arunachal Pradesh",
                "Assam",
                "Bihar",
                "Chandigarh",
                "Chhattisgarh",
                "Dadra and Nagar Haveli and Daman and Diu",
                "Delhi",
                "Goa",
                "Gujarat",
                "Haryana",
                "Himachal Pradesh",
                "Jammu and Kashmir",
                "Jharkhand",
                "Karnataka",
                "Kerala",
                "Ladakh",
                "Lakshadweep",
                "Madhya Pradesh",
                "Maharashtra",
                "Manipur",
                "Meghalaya",
                "Mizoram",
                "Nagaland",
                "Odisha",
                "Puducherry",
                "Punjab",
                "Rajasthan",
                "Sikkim",
                "Tamil Nadu",
                "Telangana",
                "Tripura",
                "Uttar Pradesh",
                "Uttarakhand",
                "West Bengal",
                name="state",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("billing_name", sa.Text(), nullable=True),
        sa.Column("gstin", sa.Text(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_digest", sa.LargeBinary(), nullable=True),
        sa.Column("base_price", sa.Integer(), nullable=False),
        sa.Column("per_kw_price", sa.Integer(), nullable=False),
        sa.Column("sac", sa.Text(), nullable=False),
        sa.Column("inclusions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("inclusions_hi", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.Column("scope", sa.Text(), nullable=False),
        sa.Column("scope_hi", sa.Text(), nullable=True),
        sa.Column("checklist", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("checklist_hi", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["users.id"], name=op.f("fk_bookings_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["users.id"], name=op.f("fk_bookings_provider_id")
        ),
        sa.ForeignKeyConstraint(
            ["service_id"], ["services.id"], name=op.f("fk_bookings_service_id")
        ),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_bookings_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint("number", name=op.f("uq_bookings_number")),
    )
    op.create_index(
        "ix_bookings_customer_active",
        "bookings",
        ["customer_id", "date", "number"],
        unique=False,
        postgresql_where=sa.text("status IN ('requested', 'assigned', 'in_progress')"),
    )
    op.create_index(
        op.f("ix_bookings_customer_id_date_number"),
        "bookings",
        ["customer_id", "date", "number"],
        unique=False,
    )
    op.create_index(op.f("ix_bookings_date_number"), "bookings", ["date", "number"], unique=False)
    op.create_index(
        "ix_bookings_demand",
        "bookings",
        ["pincode"],
        unique=False,
        postgresql_include=["state", "date"],
        postgresql_where=sa.text("status = 'requested'"),
    )
    op.create_index(
        "ix_bookings_open_incident",
        "bookings",
        ["id"],
        unique=False,
        postgresql_where=sa.text("has_open_incident"),
    )
    op.create_index(
        "ix_bookings_pincode_date_number", "bookings", ["pincode", "date", "number"], unique=False
    )
    op.create_index(
        "ix_bookings_provider_active",
        "bookings",
        ["provider_id", "date", "number"],
        unique=False,
        postgresql_where=sa.text("status IN ('requested', 'assigned', 'in_progress')"),
    )
    op.create_index(
        op.f("ix_bookings_provider_id_date_number"),
        "bookings",
        ["provider_id", "date", "number"],
        unique=False,
    )
    op.create_index(
        "ix_bookings_queue",
        "bookings",
        ["status", "date", "number"],
        unique=False,
        postgresql_where=sa.text("status IN ('requested', 'assigned', 'in_progress')"),
    )
    op.create_index(
        "ix_bookings_site_active",
        "bookings",
        ["site_id", "service_kind", "date"],
        unique=False,
        postgresql_include=["customer_id", "status"],
        postgresql_where=sa.text("status IN ('requested', 'assigned', 'in_progress')"),
    )
    op.create_index(
        op.f("ix_bookings_site_id_date_number"),
        "bookings",
        ["site_id", "date", "number"],
        unique=False,
    )
    op.create_index(
        "ix_bookings_totals",
        "bookings",
        ["date"],
        unique=False,
        postgresql_include=["status", "subtotal"],
    )
    op.create_index(
        "uq_bookings_site_slot",
        "bookings",
        ["site_id", "date", "slot"],
        unique=True,
        postgresql_where=sa.text("status <> 'cancelled'"),
    )
    op.create_table(
        "content",
        sa.Column(
            "type",
            sa.Enum("reel", "tip", "update", name="contenttype", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("title_hi", sa.Text(), nullable=True),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("body_hi", sa.Text(), nullable=True),
        sa.Column("thumbnail_id", sa.Uuid(), nullable=True),
        sa.Column("video_id", sa.Uuid(), nullable=True),
        sa.Column("video_url", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_digest", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["thumbnail_id"], ["uploads.id"], name=op.f("fk_content_thumbnail_id")
        ),
        sa.ForeignKeyConstraint(["video_id"], ["uploads.id"], name=op.f("fk_content_video_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content")),
    )
    op.create_index(op.f("ix_content_created_at_id"), "content", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_content_published_at_id"), "content", ["published_at", "id"], unique=False
    )
    op.create_index(op.f("ix_content_thumbnail_id"), "content", ["thumbnail_id"], unique=False)
    op.create_index(
        op.f("ix_content_type_published_at_id"),
        "content",
        ["type", "published_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_content_video_id"), "content", ["video_id"], unique=False)
    op.create_table(
        "provider_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("business_name", sa.Text(), nullable=False),
        sa.Column("pincodes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("experience_years", sa.Integer(), nullable=False),
        sa.Column("id_document_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "verified",
                "rejected",
                name="providerstatus",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("review_note", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pending_business_name", sa.Text(), nullable=True),
        sa.Column("pending_id_document_id", sa.Uuid(), nullable=True),
        sa.Column("completed_job_count", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["id_document_id"], ["uploads.id"], name=op.f("fk_provider_profiles_id_document_id")
        ),
        sa.ForeignKeyConstraint(
            ["pending_id_document_id"],
            ["uploads.id"],
            name=op.f("fk_provider_profiles_pending_id_document_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_provider_profiles_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_provider_profiles")),
    )
    op.create_index(
        op.f("ix_provider_profiles_pincodes"),
        "provider_profiles",
        ["pincodes"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_provider_profiles_status_business_name_user_id"),
        "provider_profiles",
        ["status", "business_name", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_provider_profiles_submitted_at_user_id"),
        "provider_profiles",
        ["submitted_at", "user_id"],
        unique=False,
        postgresql_where=sa.text(
            "(status = 'pending' OR pending_business_name IS NOT NULL OR pending_id_document_id IS NOT NULL)"
        ),
    )
    op.create_table(
        "reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column(
            "service_kind",
            sa.Enum(
                "cleaning",
                "inspection",
                "preventive",
                name="servicekind",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("serviced_on", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("advance_sent_for", sa.Date(), nullable=True),
        sa.Column("due_sent_for", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_reminders_owner_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_reminders_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminders")),
        sa.UniqueConstraint(
            "site_id", "service_kind", name=op.f("uq_reminders_site_id_service_kind")
        ),
    )
    op.create_index(
        "ix_reminders_advance_unsent",
        "reminders",
        ["due_date"],
        unique=False,
        postgresql_where=sa.text("advance_sent_for IS DISTINCT FROM due_date"),
    )
    op.create_index(
        "ix_reminders_due_unsent",
        "reminders",
        ["due_date"],
        unique=False,
        postgresql_where=sa.text("due_sent_for IS DISTINCT FROM due_date"),
    )
    op.create_index(
        op.f("ix_reminders_owner_id_due_date_id"),
        "reminders",
        ["owner_id", "due_date", "id"],
        unique=False,
    )
    op.create_table(
        "booking_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "requested",
                "assigned",
                "declined",
                "unassigned",
                "started",
                "incident",
                "start_reverted",
                "completed",
                "rescheduled",
                "cancelled",
                "rated",
                "escalation_resolved",
                name="bookingeventtype",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "actor_role",
            sa.Enum("customer", "provider", "admin", name="role", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("provider_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_booking_events_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_booking_events_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["users.id"], name=op.f("fk_booking_events_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking_events")),
    )
    op.create_index(
        op.f("ix_booking_events_actor_id"), "booking_events", ["actor_id"], unique=False
    )
    op.create_index(
        op.f("ix_booking_events_booking_id"), "booking_events", ["booking_id"], unique=False
    )
    op.create_index(
        "ix_booking_events_provider_reasons",
        "booking_events",
        ["provider_id"],
        unique=False,
        postgresql_where=sa.text("reason IS NOT NULL"),
    )
    op.create_table(
        "invoices",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recipient_name", sa.Text(), nullable=True),
        sa.Column("recipient_address", sa.Text(), nullable=True),
        sa.Column("recipient_gstin", sa.Text(), nullable=True),
        sa.Column("issued_on", sa.Date(), nullable=True),
        sa.Column("financial_year", sa.Integer(), nullable=True),
        sa.Column("sequence_number", sa.Integer(), nullable=True),
        sa.Column("supplier_name", sa.Text(), nullable=True),
        sa.Column("supplier_address", sa.Text(), nullable=True),
        sa.Column(
            "supplier_state",
            sa.Enum(
                "Andaman and Nicobar Islands",
                "Andhra Pradesh",
                "Arunachal Pradesh",
                "Assam",
                "Bihar",
                "Chandigarh",
                "Chhattisgarh",
                "Dadra and Nagar Haveli and Daman and Diu",
                "Delhi",
                "Goa",
                "Gujarat",
                "Haryana",
                "Himachal Pradesh",
                "Jammu and Kashmir",
                "Jharkhand",
                "Karnataka",
                "Kerala",
                "Ladakh",
                "Lakshadweep",
                "Madhya Pradesh",
                "Maharashtra",
                "Manipur",
                "Meghalaya",
                "Mizoram",
                "Nagaland",
                "Odisha",
                "Puducherry",
                "Punjab",
                "Rajasthan",
                "Sikkim",
                "Tamil Nadu",
                "Telangana",
                "Tripura",
                "Uttar Pradesh",
                "Uttarakhand",
                "West Bengal",
                name="state",
                native_enum=False,
                length=64,
            ),
            nullable=True,
        ),
        sa.Column("supplier_gstin", sa.Text(), nullable=True),
        sa.Column("signatory", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_invoices_booking_id")
        ),
        sa.PrimaryKeyConstraint("booking_id", name=op.f("pk_invoices")),
        sa.UniqueConstraint(
            "financial_year",
            "sequence_number",
            name=op.f("uq_invoices_financial_year_sequence_number"),
        ),
    )
    op.create_index(op.f("ix_invoices_issued_on"), "invoices", ["issued_on"], unique=False)
    op.create_index(
        "ix_invoices_pending",
        "invoices",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("issued_on IS NULL"),
    )
    op.create_table(
        "payments",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("due_since", sa.Date(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "cash", "upi", "bank_transfer", name="paymentmethod", native_enum=False, length=64
            ),
            nullable=True,
        ),
        sa.Column("paid_on", sa.Date(), nullable=True),
        sa.Column("transaction_reference", sa.Text(), nullable=True),
        sa.Column("recorded_by_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_payments_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["recorded_by_id"], ["users.id"], name=op.f("fk_payments_recorded_by_id")
        ),
        sa.PrimaryKeyConstraint("booking_id", name=op.f("pk_payments")),
    )
    op.create_index(
        "ix_payments_unpaid",
        "payments",
        ["due_since", "booking_id"],
        unique=False,
        postgresql_where=sa.text("method IS NULL"),
    )
    op.create_table(
        "ratings",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_ratings_stars_range")),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_ratings_booking_id")
        ),
        sa.PrimaryKeyConstraint("booking_id", name=op.f("pk_ratings")),
    )
    op.create_index(
        "ix_ratings_unresolved_low",
        "ratings",
        ["booking_id"],
        unique=False,
        postgresql_where=sa.text("stars <= 2 AND resolved_at IS NULL"),
    )
    op.create_table(
        "reports",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("checklist_results", postgresql.ARRAY(sa.Boolean()), nullable=False),
        sa.Column("before_photos", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("after_photos", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("issues", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_reports_booking_id")
        ),
        sa.PrimaryKeyConstraint("booking_id", name=op.f("pk_reports")),
    )
    op.create_table(
        "tickets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "answered", "closed", name="ticketstatus", native_enum=False, length=64
            ),
            nullable=False,
        ),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_message_preview", sa.Text(), nullable=False),
        sa.Column("is_unread_by_user", sa.Boolean(), nullable=False),
        sa.Column("is_unread_by_support", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_digest", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_tickets_booking_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_tickets_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tickets")),
    )
    op.create_index(op.f("ix_tickets_booking_id"), "tickets", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_tickets_status_status_changed_at_id"),
        "tickets",
        ["status", "status_changed_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tickets_user_id_last_message_at_id"),
        "tickets",
        ["user_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_table(
        "ticket_messages",
        sa.Column("number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column(
            "sender",
            sa.Enum(
                "user", "support", "assistant", name="ticketsender", native_enum=False, length=64
            ),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_digest", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_ticket_messages_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["ticket_id"],
            ["tickets.id"],
            name=op.f("fk_ticket_messages_ticket_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_messages")),
    )
    op.create_index(
        op.f("ix_ticket_messages_author_id"), "ticket_messages", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_ticket_messages_ticket_id_number"),
        "ticket_messages",
        ["ticket_id", "number"],
        unique=False,
    )
