"""Publishes the synthesized sleep sounds."""

from pathlib import Path

from wakelore.encoding import compute_sha256
from wakelore.enums import SoundId
from wakelore.extensions import db
from wakelore.models import Sound
from wakelore.sounds.storage import get_sound_path, publish_sound


def seed_sound(sound_id: SoundId) -> bool:
    """Publish sound_id unless it is current or staff replaced it. Return whether it published."""
    generator_digest = _compute_generator_digest()
    # The row lock makes an upload during synthesis wait, so that the upload is the last write.
    sound = db.session.get(Sound, sound_id, with_for_update=True)
    if sound and (sound.published_by or _is_sound_current(sound, generator_digest)):
        db.session.rollback()
        return False

    # Imported on demand: scipy adds about a second to the start of every server process.
    from wakelore.synthesis.sleep import synthesize_sleep_sound

    content = synthesize_sleep_sound(sound_id)
    publish_sound(sound_id, content)
    _get_marker_path(compute_sha256(content), generator_digest).touch()
    return True


def _compute_generator_digest() -> str:
    source_paths = sorted(Path(__file__).parent.glob("*.py"))
    return compute_sha256(b"".join(path.read_bytes() for path in source_paths))


def _is_sound_current(sound: Sound, generator_digest: str) -> bool:
    marker_path = _get_marker_path(sound.sha256, generator_digest)
    return marker_path.exists() and get_sound_path(sound.sha256).exists()


def _get_marker_path(sha256: str, generator_digest: str) -> Path:
    """Return the empty file which records that this generator source produces this audio."""
    return get_sound_path(sha256).with_suffix(f".{generator_digest}.seeded")
