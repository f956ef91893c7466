"""Create the initial tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("login_token", sa.Text(), nullable=False),
        sa.Column("link_sha256", sa.Text(), nullable=True),
        sa.Column("link_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
        sa.UniqueConstraint("link_sha256", name=op.f("uq_accounts_link_sha256")),
        sa.UniqueConstraint("login_token", name=op.f("uq_accounts_login_token")),
    )
    op.create_table(
        "sounds",
        sa.Column(
            "id",
            sa.Enum(
                "rain",
                "forest",
                "fireplace",
                "ocean",
                "fan",
                "air-conditioner",
                "brown-noise",
                "white-noise",
                name="soundid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("byte_size", sa.Integer(), nullable=False),
        sa.Column("duration_seconds", sa.Double(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("published_by", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sounds")),
    )
    op.create_table(
        "topics",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "field",
            sa.Enum(
                "languages",
                "code",
                "science",
                "history",
                "maths",
                "business",
                "arts",
                "geography",
                name="topicfield",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_lang", sa.Text(), nullable=True),
        sa.Column("titles", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("latest_version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_topics")),
    )
    op.create_table(
        "lesson_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("topic_id", sa.Text(), nullable=False),
        sa.Column("explain_lang", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("stored_file_name", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "queued",
                "running",
                "interrupted",
                "invalid",
                "ready",
                "published",
                name="importstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("attempt", sa.Integer(), nullable=False),
        sa.Column("heartbeat_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("checked_row_count", sa.Integer(), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("problems", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("rows", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("published_version", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(["topic_id"], ["topics.id"], name=op.f("fk_lesson_imports_topics")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lesson_imports")),
    )
    op.create_index(
        op.f("ix_lesson_imports_topic_id"), "lesson_imports", ["topic_id"], unique=False
    )
    op.create_table(
        "seeded_files",
        sa.Column("topic_id", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["topic_id"], ["topics.id"], name=op.f("fk_seeded_files_topics")),
        sa.PrimaryKeyConstraint("topic_id", "file_name", name=op.f("pk_seeded_files")),
    )
    op.create_table(
        "topic_versions",
        sa.Column("topic_id", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("published_by", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["topic_id"], ["topics.id"], name=op.f("fk_topic_versions_topics")),
        sa.PrimaryKeyConstraint("topic_id", "version", name=op.f("pk_topic_versions")),
    )
    op.create_table(
        "lesson_sets",
        sa.Column("topic_id", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("explain_lang", sa.Text(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("rows", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["topic_id", "version"],
            ["topic_versions.topic_id", "topic_versions.version"],
            name=op.f("fk_lesson_sets_topic_versions"),
        ),
        sa.PrimaryKeyConstraint("topic_id", "version", "explain_lang", name=op.f("pk_lesson_sets")),
    )
    op.create_table(
        "packs",
        sa.Column("topic_id", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("explain_lang", sa.Text(), nullable=False),
        sa.Column(
            "difficulty",
            sa.Enum("easy", "normal", "hard", name="difficulty", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("gzipped_body", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["topic_id", "version"],
            ["topic_versions.topic_id", "topic_versions.version"],
            name=op.f("fk_packs_topic_versions"),
        ),
        sa.PrimaryKeyConstraint(
            "topic_id", "version", "explain_lang", "difficulty", name=op.f("pk_packs")
        ),
    )


def downgrade() -> None:
    op.drop_table("packs")
    op.drop_table("lesson_sets")
    op.drop_table("topic_versions")
    op.drop_table("seeded_files")
    op.drop_index(op.f("ix_lesson_imports_topic_id"), table_name="lesson_imports")
    op.drop_table("lesson_imports")
    op.drop_table("topics")
    op.drop_table("sounds")
    op.drop_table("accounts")
