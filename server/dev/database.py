"""Creates and drops the databases of development, tests and benchmarks."""

from psycopg import sql
from sqlalchemy import Connection, NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError


def create_database_if_missing(database_url: str) -> None:
    try:
        create_engine(database_url, poolclass=NullPool).connect().close()
    except OperationalError:
        name = make_url(database_url).database or ""
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
        with _connect_to_server(database_url) as connection:
            connection.exec_driver_sql(statement.format(sql.Identifier(name)).as_string())


def drop_database(database_url: str) -> None:
    name = make_url(database_url).database or ""
    # WITH (FORCE) would need the privilege to terminate an autovacuum worker.
    termination = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        "WHERE datname = :name AND usename = current_user"
    )
    statement = sql.SQL("DROP DATABASE IF EXISTS {}")
    with _connect_to_server(database_url) as connection:
        connection.execute(termination, {"name": name})
        connection.exec_driver_sql(statement.format(sql.Identifier(name)).as_string())


def _connect_to_server(database_url: str) -> Connection:
    url = make_url(database_url).set(database="postgres")
    return create_engine(url, poolclass=NullPool, isolation_level="AUTOCOMMIT").connect()
