import itertools
import re
from pathlib import Path

import numpy as np
import pytest
from flask import Flask
from scipy import stats

from tests.synthesis.measurements import Recording, decode_wav
from wakelore.synthesis.rings import DURATION_SECONDS
from wakelore.synthesis.scores import SCORES

REPOSITORY_DIRECTORY = Path(__file__).parents[3]
RESOURCE_DIRECTORY = REPOSITORY_DIRECTORY / "android/app/src/main/res/raw"


def read_ring(sound_id: str, directory: Path = RESOURCE_DIRECTORY) -> Recording:
    return decode_wav((directory / f"{sound_id}.wav").read_bytes())


@pytest.fixture(params=SCORES)
def ring(request: pytest.FixtureRequest) -> Recording:
    return read_ring(request.param)


def test_scores_have_the_ids_that_the_app_offers() -> None:
    source = (REPOSITORY_DIRECTORY / "src/models/alarm.ts").read_text()
    [declaration] = re.findall(r"RING_SOUNDS = \[(.*?)\]", source, re.DOTALL)

    assert re.findall(r'"(\w+)"', declaration) == list(SCORES)


def test_export_reproduces_the_bundled_files(app: Flask, tmp_path: Path) -> None:
    result = app.test_cli_runner().invoke(args=["sounds", "export-rings", str(tmp_path)])

    assert result.exit_code == 0
    for sound_id in SCORES:
        # Floating-point rounding differs between processors by at most one 16-bit step.
        np.testing.assert_allclose(
            read_ring(sound_id, tmp_path).samples, read_ring(sound_id).samples, atol=2**-15
        )


@pytest.mark.parametrize("sound_id", SCORES)
def test_every_pattern_ends_with_the_sound(sound_id: str) -> None:
    durations = [len(part.pattern.split()) * part.step_seconds for part in SCORES[sound_id]]

    assert all(DURATION_SECONDS % round(duration, 6) == 0 for duration in durations)


def test_ring_fits_an_ios_notification(ring: Recording) -> None:
    assert ring.duration_seconds < 30


def test_ring_is_audible_in_its_first_second(ring: Recording) -> None:
    assert ring.slice_seconds(0, 1).measure_loudness_lufs() > -21


def test_ring_rises_in_volume(ring: Recording) -> None:
    loudness = [ring.slice_seconds(start, start + 3).measure_loudness_lufs() for start in (0, 3, 9)]

    assert np.diff(loudness).min() > 2


def test_ring_is_loud_in_the_band_of_a_phone_speaker(ring: Recording) -> None:
    assert ring.filter_band(500, 5000).slice_seconds(8, 24).measure_loudness_lufs() > -11


def test_ring_does_not_clip(ring: Recording) -> None:
    assert ring.measure_peak_dbfs() < -0.9


def test_ring_starts_and_ends_at_zero(ring: Recording) -> None:
    assert np.abs(ring.samples[[0, 1, -2, -1]]).max() < 0.002


@pytest.mark.parametrize("sound_ids", list(itertools.combinations(SCORES, 2)), ids="-".join)
def test_rings_have_distinct_spectra(sound_ids: tuple[str, str]) -> None:
    amplitudes = [10 ** (read_ring(sound_id).measure_density_db() / 20) for sound_id in sound_ids]

    assert stats.pearsonr(amplitudes[0], amplitudes[1]).statistic < 0.8
