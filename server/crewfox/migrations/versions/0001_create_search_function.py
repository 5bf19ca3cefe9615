"""Create the search extensions and the normalization function."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    # A generated column requires an IMMUTABLE function, and unaccent() is only STABLE.
    op.execute("""
        CREATE FUNCTION normalize_search_text(source text) RETURNS text
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
        RETURN lower(unaccent('unaccent', normalize(source, NFKC)))
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION normalize_search_text")
    op.execute("DROP EXTENSION unaccent")
    op.execute("DROP EXTENSION pg_trgm")
