"""Models of the steady sleep sounds. Layer levels are in dB relative to the main layer."""

from wakelore.synthesis.loop import Loop, Signal, mix_layers

_FAN_ROTATION_HZ = 19.5
_FAN_BLADE_COUNT = 5
_MAINS_HZ = 60


def render_fan(loop: Loop) -> Signal:
    """The blade-pass tone, and airflow that pulses with each rotation and swings slowly."""
    blade_pass_hz = _FAN_ROTATION_HZ * _FAN_BLADE_COUNT
    blade_tone = loop.create_harmonics(blade_pass_hz, [0.8, 1, 0.6, 0.4, 0.22, 0.14, 0.08])
    pulsation = 1 + loop.create_harmonics(_FAN_ROTATION_HZ, [0.16, 0.04, 0, 0, 0.12])
    swing = 1 + loop.create_harmonics(1 / 12, [0.2])
    return mix_layers(
        (loop.create_noise(130, 1100, octave_slope_db=-1.5) * pulsation, 0),
        (loop.create_noise(900, 3200, octave_slope_db=-3) * pulsation * swing, -10),
        (blade_tone * loop.create_drift(1.5, 1), -5),
    )


def render_air_conditioner(loop: Loop) -> Signal:
    """Compressor hum under the rumble of a duct and the hiss of a vent."""
    # An induction motor turns slightly below the mains frequency, so their harmonics beat.
    compressor = loop.create_harmonics(_MAINS_HZ - 0.7, [0.5, 0.35, 0.6, 0.2, 0.3, 0.1, 0.14])
    mains_hum = loop.create_harmonics(2 * _MAINS_HZ, [1, 0.55, 0.28, 0.12])
    return mix_layers(
        (loop.create_noise(55, 320) * loop.create_drift(0.3, 0.6), 0),
        (loop.create_noise(700, 7000, octave_slope_db=-2.5), -5),
        (compressor + mains_hum, -1),
    )


def render_brown_noise(loop: Loop) -> Signal:
    return loop.create_noise(70, 14_000, octave_slope_db=-6)


def render_white_noise(loop: Loop) -> Signal:
    """Flat through the midrange, with the harsh top octave rolled off."""
    return loop.create_noise(40, 9000)
