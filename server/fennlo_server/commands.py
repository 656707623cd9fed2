"""The `flask` commands.

Each content command imports the pipeline when it runs, since a production server is installed
without the pipeline's packages.
"""

from importlib.util import find_spec
from pathlib import Path
from typing import BinaryIO

import click
from flask import current_app
from flask.cli import AppGroup, with_appcontext

from fennlo_server.database_checks import require_migrated_database, require_reachable_database


@click.command("check-database")
@with_appcontext
def check_database() -> None:
    """Exit with an error if the database is unreachable."""
    require_reachable_database()


@click.group("content", cls=AppGroup)
def content_commands() -> None:
    """Build, publish and verify the audio."""
    if find_spec("pocketsphinx") is None:
        raise click.ClickException("The pipeline's packages are missing. Run `poetry install`.")


@content_commands.command("build")
def run_build() -> None:
    """Synthesize and publish the missing audio. Recordings are never replaced."""
    from fennlo_server.pipeline.build import build_content

    require_migrated_database()
    click.echo(build_content(get_catalog_directory()))


@content_commands.command("synthesize")
@click.argument("directory", type=click.Path(file_okay=False, path_type=Path))
def run_synthesize(directory: Path) -> None:
    """Write a WAV file to DIRECTORY for each direction and loop that has no file there."""
    from fennlo_server.pipeline.build import synthesize_files

    file_count = synthesize_files(get_catalog_directory(), directory)
    click.echo(f"Files written to {directory}: {file_count}.")


@content_commands.command("publish")
@click.argument("directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@click.option("--partial", "is_partial", is_flag=True, help="Keep the clips that have no file.")
@click.option(
    "--skip-word-check",
    "skips_word_check",
    is_flag=True,
    help="Accept recordings in which other words are recognized.",
)
def run_publish(directory: Path, is_partial: bool, skips_word_check: bool) -> None:
    """Publish the WAV, FLAC, MP3 or M4A recordings in DIRECTORY."""
    from fennlo_server.pipeline.recordings import publish_recordings

    require_migrated_database()
    result = publish_recordings(
        get_catalog_directory(), directory, is_partial=is_partial, skips_word_check=skips_word_check
    )
    click.echo(result)


@content_commands.command("export-script")
@click.argument("output", type=click.File("wb"), default="-")
def run_export_script(output: BinaryIO) -> None:
    """Write the recording script as CSV to OUTPUT, or to standard output."""
    from fennlo_server.pipeline.catalog import load_directions
    from fennlo_server.pipeline.script import encode_script

    script = encode_script(load_directions(get_catalog_directory()))
    output.write(script)


@content_commands.command("verify")
def run_verify() -> None:
    """Report loudness, speaking rate, pack size and keyword accuracy against their targets."""
    from fennlo_server.pipeline.verification import verify_content

    require_migrated_database()
    results = verify_content(get_catalog_directory())
    for result in results:
        click.echo(result)
    if not all(result.is_passed for result in results):
        raise click.ClickException("The published audio misses a target.")


def get_catalog_directory() -> Path:
    return Path(current_app.config["CATALOG_DIRECTORY"])
