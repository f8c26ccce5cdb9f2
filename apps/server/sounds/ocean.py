"""Waves on a beach. Each swells, breaks along the shore, foams and draws back over pebbles."""

from typing import NamedTuple

import numpy as np
from numpy.random import Generator

from sounds.synthesis import (
    LOOP_DURATION,
    Signal,
    add_clip,
    create_impulses,
    create_modulation,
    create_noise,
    create_silence,
    create_time_axis,
    filter_band,
)

WAVE_COUNT = 8
BREAKERS_PER_WAVE = 4


class Breaker(NamedTuple):
    """One section of a wave's crest."""

    break_time: float
    gain: float
    pan: float


def synthesize_ocean(random: Generator) -> Signal:
    breakers = _draw_breakers(random)
    swell = create_noise(random, 55, 320) * _create_envelope(breakers, -2.8, 3.2, 1.6)
    crash = create_noise(random, 220, 1_100) * _create_envelope(breakers, -0.5, 0.8, 1.3)
    spray = create_noise(random, 900, 3_600) * _create_envelope(breakers, -0.1, 1.0, 1.5)
    foam = filter_band(create_impulses(random, 3_500, 0.8), 2_600, 7_500)
    foam *= _create_envelope(breakers, 0.4, 2.0, 1.7)
    pebbles = filter_band(create_impulses(random, 220, 0.7), 1_100, 3_200)
    pebbles *= _create_envelope(breakers, 2.8, 1.9, 1.0)
    turbulence = create_modulation(random, bandwidth=9, depth=0.13)
    distant_surf = create_noise(random, 70, 420, order=1) * create_modulation(random, 0.3, 0.15)
    waves = (0.75 * swell + crash + 0.48 * spray) * turbulence + 0.22 * foam + 0.08 * pebbles
    return filter_band(waves + 0.17 * distant_surf, 30, 11_000)


def _draw_breakers(random: Generator) -> list[Breaker]:
    breakers = []
    for index in range(WAVE_COUNT):
        # The offset puts the seam in a trough, where a player's gap between loops is least audible.
        wave_time = (index + 0.3 + random.uniform(-0.13, 0.13)) * LOOP_DURATION / WAVE_COUNT
        wave_gain = random.uniform(0.55, 1)
        pans = np.linspace(-0.7, 0.7, BREAKERS_PER_WAVE) * random.choice([-1, 1])
        delays = np.sort(random.uniform(0, 1.9, BREAKERS_PER_WAVE))
        breakers += [
            Breaker(wave_time + delay, wave_gain * random.uniform(0.6, 1), pan)
            for delay, pan in zip(delays, pans, strict=True)
        ]
    return breakers


def _create_envelope(
    breakers: list[Breaker], delay: float, attack_time: float, decay_time: float
) -> Signal:
    """Return a stereo gain, at most 1, that starts to rise `delay` after each breaker."""
    time = create_time_axis(attack_time + 9 * decay_time)
    attack = np.sin(np.pi / 2 * np.minimum(time / attack_time, 1)) ** 2
    shape = attack * np.exp(-np.maximum(time - attack_time, 0) / decay_time)
    envelope = create_silence()
    for breaker in breakers:
        add_clip(envelope, breaker.gain * shape, breaker.break_time + delay, breaker.pan)
    return envelope / float(envelope.max())
