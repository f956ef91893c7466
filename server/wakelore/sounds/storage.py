"""Stores the sleep sounds: the audio in SOUND_DIRECTORY and its metadata in the database."""

import uuid
from pathlib import Path

from flask import current_app
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from wakelore.encoding import compute_sha256
from wakelore.enums import SoundId
from wakelore.extensions import db
from wakelore.models import Sound
from wakelore.models.base import get_current_time
from wakelore.sounds.validation import validate_sound


def list_sounds() -> list[Sound]:
    """Return the published sounds in the order of SoundId."""
    sounds = db.session.scalars(select(Sound))
    return sorted(sounds, key=lambda sound: list(SoundId).index(sound.id))


def get_sound_path(sha256: str) -> Path:
    return Path(current_app.config["SOUND_DIRECTORY"]) / f"{sha256}.wav"


def publish_sound(sound_id: SoundId, content: bytes, *, published_by: str | None = None) -> None:
    """Validate the WAV file content and make it the audio of sound_id. Commits.

    Raises InvalidSoundError. The previous file stays, because a download may be reading it.
    """
    audio = validate_sound(content)
    sha256 = compute_sha256(content)
    _write_file_atomically(get_sound_path(sha256), content)
    values = {
        "sha256": sha256,
        "byte_size": len(content),
        "duration_seconds": audio.duration_seconds,
        "published_at": get_current_time(),
        "published_by": published_by,
    }
    db.session.execute(
        insert(Sound)
        .values(id=sound_id, **values)
        .on_conflict_do_update(index_elements=[Sound.id], set_=values)
    )
    db.session.commit()


def _write_file_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid.uuid4()}.tmp")
    temporary_path.write_bytes(content)
    temporary_path.replace(path)
