from collections.abc import Iterator

import pytest
from flask import Flask

from wakelore.enums import SoundId
from wakelore.sounds.storage import get_sound_path, list_sounds, publish_sound
from wakelore.synthesis import seeding
from wakelore.synthesis.seeding import seed_sound
from wakelore.synthesis.sleep import synthesize_sleep_sound

SOUND_ID = SoundId.WHITE_NOISE


@pytest.fixture(autouse=True)
def seed_initial_sound(app: Flask) -> Iterator[None]:
    with app.app_context():
        assert seed_sound(SOUND_ID)
        yield


def change_generator(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(seeding, "_compute_generator_digest", lambda: "changed")


def test_unchanged_sound_is_not_published_again() -> None:
    assert not seed_sound(SOUND_ID)


def test_changed_generator_publishes_again(monkeypatch: pytest.MonkeyPatch) -> None:
    change_generator(monkeypatch)

    assert seed_sound(SOUND_ID)


def test_missing_file_is_restored() -> None:
    path = get_sound_path(list_sounds()[0].sha256)
    path.unlink()

    seed_sound(SOUND_ID)

    assert path.exists()


def test_sound_that_staff_replaced_is_kept(monkeypatch: pytest.MonkeyPatch) -> None:
    upload = synthesize_sleep_sound(SoundId.BROWN_NOISE)
    publish_sound(SOUND_ID, upload, published_by="editor@example.com")
    change_generator(monkeypatch)

    seed_sound(SOUND_ID)

    assert get_sound_path(list_sounds()[0].sha256).read_bytes() == upload
