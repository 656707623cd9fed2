"""Store each clip's synthesis settings as text, which starts with the synthesis version."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    with op.batch_alter_table("clips") as table:
        table.alter_column("synthesis_version", new_column_name="synthesis_settings", type_=sa.Text)


def downgrade() -> None:
    # No build has version 0, so the next one replaces these clips.
    op.execute("UPDATE clips SET synthesis_settings = '0' WHERE synthesis_settings IS NOT NULL")
    with op.batch_alter_table("clips") as table:
        table.alter_column(
            "synthesis_settings",
            new_column_name="synthesis_version",
            type_=sa.Integer,
            postgresql_using="synthesis_settings::integer",
        )
