"""Checks that audio can be a sleep sound. Messages are written for the staff who upload it."""

import io
import wave
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

MAX_SOUND_BYTE_SIZE = 6_000_000
MIN_DURATION_SECONDS = 30
SAMPLE_RATES = range(16_000, 48_001)

_EDGE_SECONDS = 0.02
# An edge 26 dB below the median level is heard as a gap.
_MIN_EDGE_LEVEL_RATIO = 0.05
# A step this many times the file's 99.9th percentile of sample steps is heard as a click.
_MAX_BOUNDARY_STEP_RATIO = 1.5
# -60 dBFS, in 16-bit sample units.
_MIN_MEDIAN_LEVEL = 32


class InvalidSoundError(Exception):
    pass


@dataclass(frozen=True)
class Audio:
    # One row for each frame and one column for each channel.
    samples: NDArray[np.float64]
    sample_rate: int

    @property
    def duration_seconds(self) -> float:
        return len(self.samples) / self.sample_rate


def validate_sound(content: bytes) -> Audio:
    """Return the decoded audio, or raise InvalidSoundError."""
    if len(content) > MAX_SOUND_BYTE_SIZE:
        raise InvalidSoundError("The file is larger than 6 MB. Try mono or a lower sample rate.")
    audio = _decode_wav(content)
    if audio.duration_seconds < MIN_DURATION_SECONDS:
        raise InvalidSoundError(
            f"The sound lasts {audio.duration_seconds:.2f} seconds. "
            f"It must last at least {MIN_DURATION_SECONDS}."
        )
    _check_levels(audio)
    _check_boundary_step(audio)
    return audio


def _decode_wav(content: bytes) -> Audio:
    try:
        with wave.open(io.BytesIO(content)) as reader:
            parameters = reader.getparams()
            frames = reader.readframes(parameters.nframes)
    except (wave.Error, EOFError, RuntimeError) as error:
        raise InvalidSoundError("The file is not a PCM WAV. Export it as 16-bit WAV.") from error
    if parameters.sampwidth != 2:
        raise InvalidSoundError(f"The file is {parameters.sampwidth * 8}-bit. Export it as 16-bit.")
    if parameters.nchannels > 2:
        raise InvalidSoundError(f"The file has {parameters.nchannels} channels. Use one or two.")
    if parameters.framerate not in SAMPLE_RATES:
        raise InvalidSoundError(f"The sample rate is {parameters.framerate} Hz. Use 16 to 48 kHz.")
    if len(frames) != parameters.nframes * parameters.nchannels * parameters.sampwidth:
        raise InvalidSoundError("The file is incomplete. Export it again.")
    samples = np.frombuffer(frames, dtype=np.int16).reshape(-1, parameters.nchannels)
    return Audio(samples.astype(np.float64), parameters.framerate)


def _check_levels(audio: Audio) -> None:
    window_count = round(audio.duration_seconds / _EDGE_SECONDS)
    levels = [window.std(axis=0).max() for window in np.array_split(audio.samples, window_count)]
    median_level = np.median(levels)
    if median_level < _MIN_MEDIAN_LEVEL:
        raise InvalidSoundError("Most of the sound is silent.")
    if min(levels[0], levels[-1]) < median_level * _MIN_EDGE_LEVEL_RATIO:
        raise InvalidSoundError(
            "The sound starts or ends with silence or a fade, so the loop would have a gap."
        )


def _check_boundary_step(audio: Audio) -> None:
    largest_usual_step = np.percentile(np.abs(np.diff(audio.samples, axis=0)), 99.9, axis=0)
    boundary_step = np.abs(audio.samples[0] - audio.samples[-1])
    if np.any(boundary_step > largest_usual_step * _MAX_BOUNDARY_STEP_RATIO):
        raise InvalidSoundError(
            "The end does not meet the start, so the loop would click. Crossfade the two."
        )
