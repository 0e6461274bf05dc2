"""Create accounts and records"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("purged_through", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("client_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_client_hash_created_at"),
        "sign_in_codes",
        ["client_hash", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sign_in_codes_email_created_at"),
        "sign_in_codes",
        ["email", "created_at"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_auth_sessions_accounts"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_account_id"), "auth_sessions", ["account_id"], unique=False
    )
    op.create_table(
        "change_times",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_change_times_accounts"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "changed_at", name=op.f("pk_change_times")),
    )
    op.create_table(
        "contractors",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_contractors_accounts"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "id", name=op.f("pk_contractors")),
    )
    op.create_index(
        op.f("ix_contractors_account_id_changed_at"),
        "contractors",
        ["account_id", "changed_at"],
        unique=True,
        postgresql_where=sa.text("changed_at IS NOT NULL"),
    )
    op.create_index(
        "ix_contractors_deleted",
        "contractors",
        ["changed_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_table(
        "entitlements",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "trial",
                "active",
                "expired",
                name="status",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("entries_used", sa.Integer(), nullable=False),
        sa.CheckConstraint("entries_used >= 0", name=op.f("ck_entitlements_entries_used")),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_entitlements_accounts"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_entitlements")),
    )
    op.create_table(
        "entry_versions",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "replaced",
                "conflict",
                "purged",
                name="reason",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("entry", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_entry_versions_accounts"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "entry_id", "id", name=op.f("pk_entry_versions")),
    )
    op.create_table(
        "my_products",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("register_id", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "ppp",
                "fertiliser",
                "other",
                name="kind",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("permit_no", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_my_products_accounts"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "id", name=op.f("pk_my_products")),
    )
    op.create_index(
        op.f("ix_my_products_account_id_changed_at"),
        "my_products",
        ["account_id", "changed_at"],
        unique=True,
        postgresql_where=sa.text("changed_at IS NOT NULL"),
    )
    op.create_index(
        "ix_my_products_deleted",
        "my_products",
        ["changed_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_my_products_id"), "my_products", ["id"], unique=False)
    op.create_table(
        "plots",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("area_ha", sa.Numeric(), nullable=False),
        sa.Column("crop", sa.Text(), nullable=False),
        sa.Column("variety", sa.Text(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("parcel_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("aid_field_label", sa.Text(), nullable=True),
        sa.Column("eppo_code", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("area_ha > 0", name=op.f("ck_plots_area_ha")),
        sa.CheckConstraint("char_length(name) BETWEEN 1 AND 60", name=op.f("ck_plots_name")),
        sa.CheckConstraint("parent_id <> id", name=op.f("ck_plots_parent_id")),
        sa.ForeignKeyConstraint(
            ["account_id", "parent_id"],
            ["plots.account_id", "plots.id"],
            name=op.f("fk_plots_plots"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_plots_accounts"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", "id", name=op.f("pk_plots")),
    )
    op.create_index(
        op.f("ix_plots_account_id_changed_at"),
        "plots",
        ["account_id", "changed_at"],
        unique=True,
        postgresql_where=sa.text("changed_at IS NOT NULL"),
    )
    op.create_index(
        "ix_plots_deleted",
        "plots",
        ["changed_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_table(
        "profiles",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "user_type",
            sa.Enum(
                "hobby",
                "pro",
                name="user_type",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("farm_name", sa.Text(), nullable=True),
        sa.Column(
            "area_unit",
            sa.Enum(
                "ha", "a", name="area_unit", native_enum=False, create_constraint=True, length=20
            ),
            nullable=False,
        ),
        sa.Column("reminder_lead_min", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("reminder_lead_min >= 0", name=op.f("ck_profiles_reminder_lead_min")),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_profiles_accounts"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_profiles")),
    )
    op.create_table(
        "purchases",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_ref", sa.Text(), nullable=False),
        sa.Column("product_name", sa.Text(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("quantity", sa.Numeric(), nullable=False),
        sa.Column(
            "unit",
            sa.Enum(
                "l",
                "ml",
                "kg",
                "g",
                "t",
                "pcs",
                name="unit",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("price_pln", sa.Numeric(), nullable=False),
        sa.Column("seller", sa.Text(), nullable=True),
        sa.Column("invoice_no", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("price_pln >= 0", name=op.f("ck_purchases_price_pln")),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_purchases_quantity")),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_purchases_accounts"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", "id", name=op.f("pk_purchases")),
    )
    op.create_index(
        op.f("ix_purchases_account_id_changed_at"),
        "purchases",
        ["account_id", "changed_at"],
        unique=True,
        postgresql_where=sa.text("changed_at IS NOT NULL"),
    )
    op.create_index(
        "ix_purchases_deleted",
        "purchases",
        ["changed_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_table(
        "entries",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "treatment",
                "fieldwork",
                "harvest",
                "note",
                name="type",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "planned",
                "done",
                "cancelled",
                name="status",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("date", sa.DateTime(timezone=True), nullable=False),
        sa.Column("utc_offset_minutes", sa.Integer(), nullable=False),
        sa.Column("plot_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("contractor_id", sa.Uuid(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("temperature_c", sa.Numeric(), nullable=True),
        sa.Column(
            "temp_source",
            sa.Enum(
                "auto",
                "manual",
                name="temp_source",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=True,
        ),
        sa.Column("reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id", "contractor_id"],
            ["contractors.account_id", "contractors.id"],
            name=op.f("fk_entries_contractors"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_entries_accounts"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", "id", name=op.f("pk_entries")),
    )
    op.create_index(
        op.f("ix_entries_account_id_changed_at"),
        "entries",
        ["account_id", "changed_at"],
        unique=True,
        postgresql_where=sa.text("changed_at IS NOT NULL"),
    )
    op.create_index(
        "ix_entries_deleted",
        "entries",
        ["changed_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_table(
        "label_values",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("list_index", sa.Integer(), nullable=False),
        sa.Column("crop", sa.Text(), nullable=False),
        sa.Column("phi_days", sa.Integer(), nullable=True),
        sa.Column("max_applications", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id", "record_id"],
            ["my_products.account_id", "my_products.id"],
            name=op.f("fk_label_values_my_products"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "account_id", "record_id", "list_index", name=op.f("pk_label_values")
        ),
    )
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum(
                "ios",
                "android",
                "web",
                name="platform",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_push_tokens_accounts"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_tokens_auth_sessions"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_tokens")),
    )
    op.create_index(op.f("ix_push_tokens_account_id"), "push_tokens", ["account_id"], unique=False)
    op.create_index(
        op.f("ix_push_tokens_auth_session_id"), "push_tokens", ["auth_session_id"], unique=False
    )
    op.create_table(
        "field_work_details",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column(
            "work_type",
            sa.Enum(
                "pruning",
                "mowing",
                "other",
                name="work_type",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("other_label", sa.Text(), nullable=True),
        sa.Column("hours", sa.Numeric(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id", "record_id"],
            ["entries.account_id", "entries.id"],
            name=op.f("fk_field_work_details_entries"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "record_id", name=op.f("pk_field_work_details")),
    )
    op.create_table(
        "harvest_details",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("crop", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Numeric(), nullable=False),
        sa.Column(
            "unit",
            sa.Enum(
                "kg", "t", "box", name="unit", native_enum=False, create_constraint=True, length=20
            ),
            nullable=False,
        ),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_harvest_details_quantity")),
        sa.ForeignKeyConstraint(
            ["account_id", "record_id"],
            ["entries.account_id", "entries.id"],
            name=op.f("fk_harvest_details_entries"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "record_id", name=op.f("pk_harvest_details")),
    )
    op.create_table(
        "treatment_details",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "protection",
                "fertilising",
                name="kind",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("water_l_ha", sa.Numeric(), nullable=True),
        sa.Column("threat_id", sa.Text(), nullable=True),
        sa.Column("sprayer", sa.Text(), nullable=True),
        sa.Column(
            "use_type",
            sa.Enum(
                "surface",
                "closedSpace",
                "seed",
                name="use_type",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=True,
        ),
        sa.Column("bbch_stage", sa.Text(), nullable=True),
        sa.Column("wind_ms", sa.Numeric(), nullable=True),
        sa.Column("treated_quantity", sa.Numeric(), nullable=True),
        sa.Column(
            "treated_quantity_unit",
            sa.Enum(
                "m2",
                "m3",
                "kg",
                "t",
                name="treated_quantity_unit",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=True,
        ),
        sa.Column("contractor_name", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id", "record_id"],
            ["entries.account_id", "entries.id"],
            name=op.f("fk_treatment_details_entries"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "record_id", name=op.f("pk_treatment_details")),
    )
    op.create_table(
        "product_lines",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("list_index", sa.Integer(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_ref", sa.Text(), nullable=False),
        sa.Column("product_name", sa.Text(), nullable=False),
        sa.Column("dose", sa.Numeric(), nullable=False),
        sa.Column(
            "dose_unit",
            sa.Enum(
                "l/ha",
                "kg/ha",
                "ml/100l",
                "g/100l",
                "ml/ha",
                "g/ha",
                "%",
                "ml/100m2",
                "g/100m2",
                "ml/m3",
                "g/m3",
                "ml/100kg",
                "g/100kg",
                "pcs/ha",
                name="dose_unit",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("permit_no", sa.Text(), nullable=True),
        sa.Column("phi_days", sa.Integer(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.CheckConstraint("dose > 0", name=op.f("ck_product_lines_dose")),
        sa.ForeignKeyConstraint(
            ["account_id", "record_id"],
            ["treatment_details.account_id", "treatment_details.record_id"],
            name=op.f("fk_product_lines_treatment_details"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "account_id", "record_id", "list_index", name=op.f("pk_product_lines")
        ),
    )
    op.create_table(
        "treated_plots",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("list_index", sa.Integer(), nullable=False),
        sa.Column("plot_id", sa.Uuid(), nullable=False),
        sa.Column("area_ha", sa.Numeric(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("crop", sa.Text(), nullable=False),
        sa.Column("eppo_code", sa.Text(), nullable=True),
        sa.Column("parcel_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("aid_field_label", sa.Text(), nullable=True),
        sa.CheckConstraint("area_ha > 0", name=op.f("ck_treated_plots_area_ha")),
        sa.ForeignKeyConstraint(
            ["account_id", "record_id"],
            ["treatment_details.account_id", "treatment_details.record_id"],
            name=op.f("fk_treated_plots_treatment_details"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "account_id", "record_id", "list_index", name=op.f("pk_treated_plots")
        ),
    )


def downgrade() -> None:
    op.drop_table("treated_plots")
    op.drop_table("product_lines")
    op.drop_table("treatment_details")
    op.drop_table("harvest_details")
    op.drop_table("field_work_details")
    op.drop_table("push_tokens")
    op.drop_table("label_values")
    op.drop_table("entries")
    op.drop_table("purchases")
    op.drop_table("profiles")
    op.drop_table("plots")
    op.drop_table("my_products")
    op.drop_table("entry_versions")
    op.drop_table("entitlements")
    op.drop_table("contractors")
    op.drop_table("change_times")
    op.drop_table("auth_sessions")
    op.drop_table("sign_in_codes")
    op.drop_table("accounts")
