from sqlalchemy import Connection, NullPool, create_engine, make_url, text

MAINTENANCE_DATABASE = "postgres"
CONNECT_TIMEOUT_SECONDS = 5


def connect_to_server(database_url: str) -> Connection:
    return create_engine(
        make_url(database_url).set(database=MAINTENANCE_DATABASE),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    ).connect()


def quote_database_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(make_url(database_url).database or "")


def create_database_if_absent(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        is_present = connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"),
            {"name": make_url(database_url).database},
        )
        if not is_present:
            name = quote_database_name(connection, database_url)
            connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))


def drop_database(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        name = quote_database_name(connection, database_url)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))
