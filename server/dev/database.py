import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict
from sqlalchemy import make_url

from kroplik.core.migrations import migrate_database


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)


def get_database_name(database_url: str) -> str:
    parameters = conninfo_to_dict(database_url)
    # As in libpq, the name defaults to the user's.
    return str(parameters.get("dbname") or parameters.get("user", "postgres"))


def build_sibling_url(database_url: str, suffix: str) -> str:
    """Return the URL of the database on the same server whose name also ends in `suffix`."""
    url = make_url(database_url).set(database=f"{get_database_name(database_url)}_{suffix}")
    return url.render_as_string(hide_password=False)


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [name]
        ).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def prepare_database(database_url: str, *, drop_existing: bool = False) -> None:
    """Create and migrate the database, or exit with one line that names the fix."""
    try:
        if drop_existing:
            drop_database(database_url)
        create_database_if_missing(database_url)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise SystemExit(
            f"Cannot use PostgreSQL ({cause}). Start it, and set DATABASE_URL to "
            "postgresql://USER:PASSWORD@HOST:5432/NAME for a role that may create databases."
        ) from None
    migrate_database(database_url)


def drop_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        # WITH (FORCE) fails for an ordinary role while an autovacuum worker is connected. A plain
        # DROP stops that worker itself, so only this role's connections are terminated here.
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = current_user",
            [name],
        )
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(sql.Identifier(name)))
