"""flask sounds: synthesize the sleep sounds and the ring sounds."""

from pathlib import Path

import click
from flask.cli import AppGroup

from wakelore.enums import SoundId
from wakelore.synthesis.seeding import seed_sound

sounds_cli = AppGroup("sounds", help="Synthesize the sleep sounds and the ring sounds.")


@sounds_cli.command("seed")
def seed_sounds() -> None:
    """Publish the sleep sounds that are missing or outdated, except those that staff replaced."""
    seed_and_report_sounds()


@sounds_cli.command("export-rings")
@click.argument("output_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
def export_rings(output_directory: Path) -> None:
    """Write the app's ring sounds to OUTPUT_DIRECTORY. Needs no database."""
    # Imported on demand, for the reason given in seed_sound.
    from wakelore.synthesis.rings import synthesize_ring_sound
    from wakelore.synthesis.scores import SCORES

    for sound_id in SCORES:
        (output_directory / f"{sound_id}.wav").write_bytes(synthesize_ring_sound(sound_id))


def seed_and_report_sounds() -> None:
    for sound_id in SoundId:
        if seed_sound(sound_id):
            click.echo(f"Published sound {sound_id}")
