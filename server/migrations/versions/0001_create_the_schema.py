"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.create_table(
        "branches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("next_order_number", sa.Integer(), nullable=False),
        sa.Column("retention_years", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_branches")),
    )
    op.create_table(
        "credentials",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credentials")),
        sa.UniqueConstraint("email", name=op.f("uq_credentials_email")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_email_hash"), "sign_in_codes", ["email_hash"], unique=False
    )
    op.create_table(
        "sign_in_failures",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("code", "password", name="signinmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_failures")),
    )
    op.create_index(
        op.f("ix_sign_in_failures_email_hash"), "sign_in_failures", ["email_hash"], unique=False
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("serial", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column(
            "device_type",
            sa.Enum(
                "gas_meter",
                "thermo_hygrometer",
                "treatment_unit",
                name="devicetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ble_name", sa.Text(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("battery_pct", sa.Integer(), nullable=True),
        sa.Column(
            "field_edited_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_devices_branch_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_branch_id"), "devices", ["branch_id"], unique=False)
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("registration_number", sa.Text(), nullable=False),
        sa.Column("active_ingredient", sa.Text(), nullable=False),
        sa.Column("active_ingredient_pct", sa.Double(), nullable=False),
        sa.Column("default_unit", sa.Text(), nullable=False),
        sa.Column("default_method", sa.Text(), nullable=False),
        sa.Column(
            "fumigant", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column(
            "field_edited_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_products_branch_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(op.f("ix_products_branch_id"), "products", ["branch_id"], unique=False)
    op.create_table(
        "treatment_profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column(
            "device_type",
            sa.Enum(
                "gas_meter",
                "thermo_hygrometer",
                "treatment_unit",
                name="devicetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "params", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column(
            "field_edited_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_treatment_profiles_branch_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_treatment_profiles")),
    )
    op.create_index(
        op.f("ix_treatment_profiles_branch_id"), "treatment_profiles", ["branch_id"], unique=False
    )
    op.create_table(
        "treatment_types",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("requires_plan", sa.Boolean(), nullable=False),
        sa.Column("requires_product", sa.Boolean(), nullable=False),
        sa.Column("device_types", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "exposure_target",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column(
            "field_edited_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_treatment_types_branch_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_treatment_types")),
    )
    op.create_index(
        op.f("ix_treatment_types_branch_id"), "treatment_types", ["branch_id"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.Uuid(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("technician", "coordinator", name="userrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["auth_id"], ["credentials.id"], name=op.f("fk_users_auth_id")),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_users_branch_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
    )
    op.create_index(op.f("ix_users_branch_id"), "users", ["branch_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("open", "done", name="deletionrequeststate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_deletion_requests_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deletion_requests_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_requests")),
        sa.UniqueConstraint("user_id", name=op.f("uq_deletion_requests_user_id")),
    )
    op.create_index(
        op.f("ix_deletion_requests_branch_id"), "deletion_requests", ["branch_id"], unique=False
    )
    op.create_table(
        "licenses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("holder_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.Date(), nullable=False),
        sa.Column("reminded_expires_at", sa.Date(), nullable=True),
        sa.Column(
            "field_edited_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_licenses_branch_id")),
        sa.ForeignKeyConstraint(["holder_id"], ["users.id"], name=op.f("fk_licenses_holder_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_licenses")),
    )
    op.create_index(op.f("ix_licenses_branch_id"), "licenses", ["branch_id"], unique=False)
    op.create_index(op.f("ix_licenses_holder_id"), "licenses", ["holder_id"], unique=False)
    op.create_table(
        "mutation_log",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("mutation_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=True),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column(
            "payload", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column(
            "error", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "late_record_state",
            sa.Enum(
                "open", "added", "dismissed", name="laterecordstate", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_mutation_log_branch_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_mutation_log_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mutation_log")),
        sa.UniqueConstraint(
            "user_id", "mutation_id", name=op.f("uq_mutation_log_user_id_mutation_id")
        ),
    )
    op.create_index(op.f("ix_mutation_log_branch_id"), "mutation_log", ["branch_id"], unique=False)
    op.create_index(
        "ix_mutation_log_open_late_records",
        "mutation_log",
        ["branch_id", "work_order_id"],
        unique=False,
        postgresql_where=sa.text("late_record_state = 'open'"),
    )
    op.create_index(
        op.f("ix_mutation_log_work_order_id_sequence"),
        "mutation_log",
        ["work_order_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "work_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("version", sa.Text(), nullable=False),
        sa.Column("license_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("former_assignee_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("client_name", sa.Text(), nullable=False),
        sa.Column("address_label", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("treatment_type_id", sa.Uuid(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "in_progress",
                "completed",
                "cancelled",
                name="workorderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("problem_reason", sa.Text(), nullable=True),
        sa.Column("problem_reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "exposure_target",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("under_gas_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("aeration_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_aerated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cleared_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cleared_by", sa.Uuid(), nullable=True),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column(
            "repeat_interval",
            sa.Enum(
                "week",
                "two_weeks",
                "month",
                "three_months",
                name="repeatinterval",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("repeat_anchor_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "field_edited_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_work_orders_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_work_orders_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["cleared_by"], ["users.id"], name=op.f("fk_work_orders_cleared_by")
        ),
        sa.ForeignKeyConstraint(
            ["license_id"], ["licenses.id"], name=op.f("fk_work_orders_license_id")
        ),
        sa.ForeignKeyConstraint(
            ["treatment_type_id"],
            ["treatment_types.id"],
            name=op.f("fk_work_orders_treatment_type_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_work_orders")),
        sa.UniqueConstraint("branch_id", "code", name=op.f("uq_work_orders_branch_id_code")),
    )
    op.create_index(
        op.f("ix_work_orders_assignee_id_status_scheduled_at_id"),
        "work_orders",
        ["assignee_id", "status", "scheduled_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_work_orders_branch_id"), "work_orders", ["branch_id"], unique=False)
    op.create_index(
        op.f("ix_work_orders_branch_id_completed_at"),
        "work_orders",
        ["branch_id", "completed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_work_orders_branch_id_scheduled_at_id"),
        "work_orders",
        ["branch_id", "scheduled_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_work_orders_branch_id_status_scheduled_at_id"),
        "work_orders",
        ["branch_id", "status", "scheduled_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_work_orders_license_id_status_scheduled_at_id"),
        "work_orders",
        ["license_id", "status", "scheduled_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_work_orders_open",
        "work_orders",
        ["branch_id", "scheduled_at", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('pending', 'in_progress')"),
    )
    op.create_index(
        op.f("ix_work_orders_search_text"),
        "work_orders",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_work_orders_series_id_scheduled_at"),
        "work_orders",
        ["series_id", "scheduled_at"],
        unique=False,
        postgresql_where=sa.text("series_id IS NOT NULL"),
    )
    op.create_index(
        "ix_work_orders_under_gas",
        "work_orders",
        ["branch_id", "scheduled_at", "id"],
        unique=False,
        postgresql_where=sa.text("under_gas_since IS NOT NULL"),
    )
    op.create_index(
        "ix_work_orders_unreviewed",
        "work_orders",
        ["branch_id", "completed_at", "id"],
        unique=False,
        postgresql_where=sa.text("completed_at IS NOT NULL AND reviewed_at IS NULL"),
    )
    op.create_table(
        "measurement_points",
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=True),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("x", sa.Double(), nullable=True),
        sa.Column("y", sa.Double(), nullable=True),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("series_point_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column(
            "field_edited_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_measurement_points_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_measurement_points_work_order_id")
        ),
        sa.PrimaryKeyConstraint("work_order_id", "id", name=op.f("pk_measurement_points")),
    )
    op.create_table(
        "photos",
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("is_inherited", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column(
            "field_edited_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_photos_created_by")),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_photos_work_order_id")
        ),
        sa.PrimaryKeyConstraint("work_order_id", "id", name=op.f("pk_photos")),
        sa.UniqueConstraint("id", name=op.f("uq_photos_id")),
    )
    op.create_index(op.f("ix_photos_storage_key"), "photos", ["storage_key"], unique=False)
    op.create_table(
        "plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("width_m", sa.Double(), nullable=False),
        sa.Column("height_m", sa.Double(), nullable=False),
        sa.Column("outline", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("background_photo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "field_edited_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["id"], ["work_orders.id"], name=op.f("fk_plans_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plans")),
    )
    op.create_table(
        "product_applications",
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column(
            "product", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("amount", sa.Double(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("lot", sa.Text(), nullable=False),
        sa.Column("method", sa.Text(), nullable=False),
        sa.Column("treated_site", sa.Text(), nullable=False),
        sa.Column("target_pest", sa.Text(), nullable=False),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("applicator_name", sa.Text(), nullable=True),
        sa.Column("applicator_license_number", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_product_applications_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_product_applications_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"],
            ["work_orders.id"],
            name=op.f("fk_product_applications_work_order_id"),
        ),
        sa.PrimaryKeyConstraint("work_order_id", "id", name=op.f("pk_product_applications")),
    )
    op.create_index(
        op.f("ix_product_applications_applied_at"),
        "product_applications",
        ["applied_at"],
        unique=False,
    )
    op.create_table(
        "site_data",
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("area_m2", sa.Double(), nullable=True),
        sa.Column("volume_m3", sa.Double(), nullable=True),
        sa.Column("temperature_c", sa.Double(), nullable=True),
        sa.Column("humidity_pct", sa.Double(), nullable=True),
        sa.Column("access_notes", sa.Text(), nullable=False),
        sa.Column("site_contact_role", sa.Text(), nullable=False),
        sa.Column(
            "field_edited_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_site_data_work_order_id")
        ),
        sa.PrimaryKeyConstraint("work_order_id", name=op.f("pk_site_data")),
    )
    op.create_table(
        "tombstones",
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_tombstones_work_order_id")
        ),
        sa.PrimaryKeyConstraint("work_order_id", "record_id", name=op.f("pk_tombstones")),
    )
    op.create_table(
        "treatment_runs",
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("profile_name", sa.Text(), nullable=False),
        sa.Column(
            "params", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "state",
            sa.Enum(
                "sent",
                "running",
                "finished",
                "error",
                name="treatmentrunstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "stopped_early",
                "closed_manually",
                "not_started",
                name="treatmentrunendreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column(
            "field_edited_at",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_treatment_runs_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_treatment_runs_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["treatment_profiles.id"], name=op.f("fk_treatment_runs_profile_id")
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_treatment_runs_work_order_id")
        ),
        sa.PrimaryKeyConstraint("work_order_id", "id", name=op.f("pk_treatment_runs")),
    )
    op.create_table(
        "pest_entries",
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("point_id", sa.Uuid(), nullable=False),
        sa.Column("species", sa.Text(), nullable=False),
        sa.Column("level", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.CheckConstraint("level BETWEEN 0 AND 4", name=op.f("ck_pest_entries_level_range")),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_pest_entries_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id", "point_id"],
            ["measurement_points.work_order_id", "measurement_points.id"],
            name=op.f("fk_pest_entries_work_order_id_point_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_pest_entries_work_order_id")
        ),
        sa.PrimaryKeyConstraint("work_order_id", "id", name=op.f("pk_pest_entries")),
    )
    op.create_index(
        op.f("ix_pest_entries_created_at"), "pest_entries", ["created_at"], unique=False
    )
    op.create_table(
        "readings",
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("point_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column(
            "source",
            sa.Enum("device", "manual", name="readingsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("instrument", sa.Text(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("instant", "stabilized", name="readingmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("quantity", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("is_unstable", sa.Boolean(), nullable=False),
        sa.Column(
            "trend",
            sa.Enum("rising", "falling", name="readingtrend", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_readings_created_by")),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_readings_device_id")),
        sa.ForeignKeyConstraint(
            ["work_order_id", "point_id"],
            ["measurement_points.work_order_id", "measurement_points.id"],
            name=op.f("fk_readings_work_order_id_point_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_readings_work_order_id")
        ),
        sa.PrimaryKeyConstraint("work_order_id", "id", name=op.f("pk_readings")),
    )
    op.create_index(op.f("ix_readings_taken_at"), "readings", ["taken_at"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_readings_taken_at"), table_name="readings")
    op.drop_table("readings")
    op.drop_index(op.f("ix_pest_entries_created_at"), table_name="pest_entries")
    op.drop_table("pest_entries")
    op.drop_table("treatment_runs")
    op.drop_table("tombstones")
    op.drop_table("site_data")
    op.drop_index(op.f("ix_product_applications_applied_at"), table_name="product_applications")
    op.drop_table("product_applications")
    op.drop_table("plans")
    op.drop_index(op.f("ix_photos_storage_key"), table_name="photos")
    op.drop_table("photos")
    op.drop_table("measurement_points")
    op.drop_index(
        "ix_work_orders_unreviewed",
        table_name="work_orders",
        postgresql_where=sa.text("completed_at IS NOT NULL AND reviewed_at IS NULL"),
    )
    op.drop_index(
        "ix_work_orders_under_gas",
        table_name="work_orders",
        postgresql_where=sa.text("under_gas_since IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_work_orders_series_id_scheduled_at"),
        table_name="work_orders",
        postgresql_where=sa.text("series_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_work_orders_search_text"),
        table_name="work_orders",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(
        "ix_work_orders_open",
        table_name="work_orders",
        postgresql_where=sa.text("status IN ('pending', 'in_progress')"),
    )
    op.drop_index(
        op.f("ix_work_orders_license_id_status_scheduled_at_id"), table_name="work_orders"
    )
    op.drop_index(op.f("ix_work_orders_branch_id_status_scheduled_at_id"), table_name="work_orders")
    op.drop_index(op.f("ix_work_orders_branch_id_scheduled_at_id"), table_name="work_orders")
    op.drop_index(op.f("ix_work_orders_branch_id_completed_at"), table_name="work_orders")
    op.drop_index(op.f("ix_work_orders_branch_id"), table_name="work_orders")
    op.drop_index(
        op.f("ix_work_orders_assignee_id_status_scheduled_at_id"), table_name="work_orders"
    )
    op.drop_table("work_orders")
    op.drop_index(op.f("ix_mutation_log_work_order_id_sequence"), table_name="mutation_log")
    op.drop_index(
        "ix_mutation_log_open_late_records",
        table_name="mutation_log",
        postgresql_where=sa.text("late_record_state = 'open'"),
    )
    op.drop_index(op.f("ix_mutation_log_branch_id"), table_name="mutation_log")
    op.drop_table("mutation_log")
    op.drop_index(op.f("ix_licenses_holder_id"), table_name="licenses")
    op.drop_index(op.f("ix_licenses_branch_id"), table_name="licenses")
    op.drop_table("licenses")
    op.drop_index(op.f("ix_deletion_requests_branch_id"), table_name="deletion_requests")
    op.drop_table("deletion_requests")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_users_branch_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_treatment_types_branch_id"), table_name="treatment_types")
    op.drop_table("treatment_types")
    op.drop_index(op.f("ix_treatment_profiles_branch_id"), table_name="treatment_profiles")
    op.drop_table("treatment_profiles")
    op.drop_index(op.f("ix_products_branch_id"), table_name="products")
    op.drop_table("products")
    op.drop_index(op.f("ix_devices_branch_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(op.f("ix_sign_in_failures_email_hash"), table_name="sign_in_failures")
    op.drop_table("sign_in_failures")
    op.drop_index(op.f("ix_sign_in_codes_email_hash"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("credentials")
    op.drop_table("branches")
