import numpy as np
import pytest
from flask import Flask
from scipy import ndimage, signal, stats

from tests.synthesis.measurements import Recording, decode_wav
from wakelore.enums import SoundId
from wakelore.synthesis.loop import Signal
from wakelore.synthesis.sleep import synthesize_sleep_sound

ServedFiles = dict[SoundId, bytes]


@pytest.fixture(scope="module")
def served_file_cache() -> ServedFiles:
    """Outlives each test's database, because seeding takes several seconds."""
    return {}


@pytest.fixture
def served_files(app: Flask, served_file_cache: ServedFiles) -> ServedFiles:
    if not served_file_cache:
        assert app.test_cli_runner().invoke(args=["sounds", "seed"]).exit_code == 0
        for sound_id in SoundId:
            with app.test_client().get(f"/sounds/{sound_id}") as response:
                served_file_cache[sound_id] = response.data
    return served_file_cache


@pytest.fixture
def sounds(served_files: ServedFiles) -> dict[SoundId, Recording]:
    return {sound_id: decode_wav(content) for sound_id, content in served_files.items()}


@pytest.fixture(params=SoundId)
def sound(request: pytest.FixtureRequest, served_files: ServedFiles) -> Recording:
    return decode_wav(served_files[request.param])


def measure_tone_prominence_db(sound: Recording, frequency_hz: int) -> float:
    density = sound.measure_density_db()
    return float(density[frequency_hz] - np.median(density[frequency_hz - 20 : frequency_hz + 20]))


def test_files_are_at_most_6_mb(served_files: ServedFiles) -> None:
    assert max(map(len, served_files.values())) <= 6_000_000


def test_synthesis_is_reproducible(served_files: ServedFiles) -> None:
    assert synthesize_sleep_sound(SoundId.FIREPLACE) == served_files[SoundId.FIREPLACE]


def test_sounds_are_within_2_lu_of_each_other(sounds: dict[SoundId, Recording]) -> None:
    assert np.ptp([sound.measure_loudness_lufs() for sound in sounds.values()]) <= 2


def test_sound_lasts_at_least_30_seconds(sound: Recording) -> None:
    assert sound.duration_seconds >= 30


def test_sound_does_not_clip(sound: Recording) -> None:
    assert sound.measure_peak_dbfs() < -3


def test_sound_is_audible_on_a_phone_speaker(sound: Recording) -> None:
    assert sound.filter_band(400, 8000).measure_loudness_lufs() > -30


def test_no_50_ms_is_8_db_louder_than_the_second_before(sound: Recording) -> None:
    levels = sound.filter_band(400, 8000).measure_levels_db(0.05)
    preceding_levels = np.mean([np.roll(levels, shift) for shift in range(1, 21)], axis=0)

    assert (levels - preceding_levels).max() < 8


def test_three_loops_have_no_silence(sound: Recording) -> None:
    # The offset centres one window on each loop boundary.
    loops = Recording(np.tile(sound.samples, 3), sound.sample_rate)
    levels = loops.slice_seconds(0.01, loops.duration_seconds - 0.01).measure_levels_db(0.02)

    assert levels.min() > np.median(levels) - 15


def test_loop_boundary_is_as_smooth_as_the_samples_around_it(sound: Recording) -> None:
    radius = sound.sample_rate // 10
    boundary_samples = np.concatenate([sound.samples[-radius:], sound.samples[:radius]])
    # A high-order difference removes the signal and keeps a discontinuity.
    residuals = np.abs(np.diff(boundary_samples, n=4))
    is_at_boundary = np.abs(np.arange(len(residuals)) - (radius - 2.5)) < 2

    assert residuals[is_at_boundary].max() <= np.percentile(residuals[~is_at_boundary], 99.9)


def test_level_continues_across_the_loop_boundary(sound: Recording) -> None:
    levels = sound.measure_levels_db(0.25)

    assert abs(levels[0] - levels[-1]) <= np.abs(np.diff(levels)).max()


@pytest.mark.parametrize(("sound_id", "min_kurtosis"), [(SoundId.RAIN, 1), (SoundId.FIREPLACE, 10)])
def test_drops_and_crackles_are_impulses_unlike_noise(
    sounds: dict[SoundId, Recording], sound_id: SoundId, min_kurtosis: int
) -> None:
    # The excess kurtosis of filtered Gaussian noise is 0.
    assert stats.kurtosis(sounds[sound_id].filter_band(1500, 6000).samples) > min_kurtosis


def test_forest_has_sparse_bird_calls(sounds: dict[SoundId, Recording]) -> None:
    forest = sounds[SoundId.FOREST]
    bird_levels = forest.filter_band(1800, 3800).measure_levels_db(0.1)
    excess = bird_levels - forest.filter_band(4500, 7000).measure_levels_db(0.1)

    assert 0.05 < np.mean(excess > np.median(excess) + 3) < 0.3


@pytest.fixture
def swell_intervals_seconds(sounds: dict[SoundId, Recording]) -> Signal:
    levels = ndimage.uniform_filter1d(sounds[SoundId.OCEAN].measure_levels_db(0.1), 10)
    return np.asarray(np.diff(signal.find_peaks(levels, prominence=4)[0]) * 0.1)


def test_ocean_swells_are_slow(swell_intervals_seconds: Signal) -> None:
    assert swell_intervals_seconds.min() > 5


def test_ocean_swells_are_uneven(swell_intervals_seconds: Signal) -> None:
    assert np.ptp(swell_intervals_seconds) > 2


@pytest.mark.parametrize(
    ("sound_id", "frequency_hz"), [(SoundId.FAN, 195), (SoundId.AIR_CONDITIONER, 120)]
)
def test_fan_and_air_conditioner_have_a_tone(
    sounds: dict[SoundId, Recording], sound_id: SoundId, frequency_hz: int
) -> None:
    assert measure_tone_prominence_db(sounds[sound_id], frequency_hz) > 10


@pytest.mark.parametrize(
    ("sound_id", "expected_slope_db"), [(SoundId.BROWN_NOISE, -6), (SoundId.WHITE_NOISE, 0)]
)
def test_noise_has_the_slope_of_its_colour(
    sounds: dict[SoundId, Recording], sound_id: SoundId, expected_slope_db: int
) -> None:
    frequencies = np.arange(200, 5000)
    density = sounds[sound_id].measure_density_db()[frequencies]

    slope_db = np.polyfit(np.log2(frequencies), density, deg=1)[0]
    assert slope_db == pytest.approx(expected_slope_db, abs=0.3)
