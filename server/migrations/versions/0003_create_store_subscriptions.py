"""Create store subscriptions"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "store_subscriptions",
        sa.Column(
            "store",
            sa.Enum(
                "apple",
                "google",
                name="store",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("subscription_id", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("grace_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("replaced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_store_subscriptions_accounts"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("store", "subscription_id", name=op.f("pk_store_subscriptions")),
    )
    op.create_index(
        op.f("ix_store_subscriptions_account_id"), "store_subscriptions", ["account_id"]
    )


def downgrade() -> None:
    op.drop_table("store_subscriptions")
