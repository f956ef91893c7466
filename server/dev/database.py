"""Creates and drops the databases of development, tests and benchmarks."""

from psycopg import sql
from sqlalchemy import Connection, NullPool, create_engine, make_url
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
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with _connect_to_server(database_url) as connection:
        connection.exec_driver_sql(statement.format(sql.Identifier(name)).as_string())


def _connect_to_server(database_url: str) -> Connection:
    url = make_url(database_url).set(database="postgres")
    return create_engine(url, poolclass=NullPool, isolation_level="AUTOCOMMIT").connect()
