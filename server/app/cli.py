import asyncio
import json
from typing import Annotated

import typer
from pydantic import ValidationError

from app.branches.schemas import BranchCreate
from app.branches.service import create_branch
from app.context import get_system_time
from app.database import open_standalone_session
from app.errors import ApiError
from app.main import create_api
from app.settings import DatabaseSettings
from app.validation_errors import convert_validation_errors

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False, no_args_is_help=True)


async def store_branch(settings: DatabaseSettings, body: BranchCreate) -> None:
    async with open_standalone_session(settings) as session:
        await create_branch(session, body=body, now=get_system_time())
        await session.commit()


@cli.command("create-branch")
def run_create_branch(
    name: Annotated[str, typer.Option()],
    time_zone: Annotated[str, typer.Option(help="An IANA name, such as Europe/London.")],
    coordinator_email: Annotated[str, typer.Option()],
    coordinator_name: Annotated[str, typer.Option()],
) -> None:
    """Create a branch, its first coordinator and its starter setup in DATABASE_URL."""
    try:
        body = BranchCreate(
            name=name,
            time_zone=time_zone,
            coordinator_email=coordinator_email,
            coordinator_name=coordinator_name,
        )
        asyncio.run(store_branch(DatabaseSettings(), body))
    except ValidationError as error:
        raise typer.BadParameter(convert_validation_errors(error.errors()).message) from error
    except ApiError as error:
        raise typer.BadParameter(error.message) from error
    typer.echo(f"Created {body.name}. {body.coordinator_email} can sign in with an e-mail code.")


@cli.command()
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))


if __name__ == "__main__":
    cli()
