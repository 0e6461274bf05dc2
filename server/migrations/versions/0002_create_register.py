"""Create the register"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "register_edition",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("edition_date", sa.Date(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("product_count", sa.Integer(), nullable=False),
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_register_edition_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_register_edition")),
    )
    op.create_table(
        "register_labels",
        sa.Column("source_url", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("source_url", name=op.f("pk_register_labels")),
    )
    op.create_table(
        "register_products",
        sa.Column("register_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("permit_no", sa.Text(), nullable=False),
        sa.Column("permit_expiry", sa.Date(), nullable=True),
        sa.Column("sale_by_date", sa.Date(), nullable=True),
        sa.Column("use_by_date", sa.Date(), nullable=True),
        sa.Column("product_type", sa.Text(), nullable=False),
        sa.Column("active_substances", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column("edition_date", sa.Date(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("label_source_url", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("register_id", name=op.f("pk_register_products")),
    )
    op.create_table(
        "register_uses",
        sa.Column("register_id", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("crops", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("threat", sa.Text(), nullable=False),
        sa.Column("dose", sa.Text(), nullable=False),
        sa.Column("max_doses", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("timing", sa.Text(), nullable=True),
        sa.Column("bbch_range", sa.Text(), nullable=True),
        sa.Column("max_applications", sa.Integer(), nullable=True),
        sa.Column("phi_days", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["register_id"],
            ["register_products.register_id"],
            name=op.f("fk_register_uses_register_products"),
        ),
        sa.PrimaryKeyConstraint("register_id", "position", name=op.f("pk_register_uses")),
    )


def downgrade() -> None:
    op.drop_table("register_uses")
    op.drop_table("register_products")
    op.drop_table("register_labels")
    op.drop_table("register_edition")
