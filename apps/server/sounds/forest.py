"""A wood in the morning: gusts of wind, rustling leaves, and birds near and far."""

from collections.abc import Callable
from typing import NamedTuple

import numpy as np
from numpy.random import Generator

from sounds import birdsong
from sounds.synthesis import (
    LOOP_DURATION,
    SAMPLE_RATE,
    Signal,
    add_clip,
    apply_reverb,
    create_impulses,
    create_modulation,
    create_noise,
    create_silence,
    filter_band,
    normalize_rms,
)


class Bird(NamedTuple):
    create_song: Callable[[Generator], Signal]
    song_count: int
    gain: float
    pan: float


NEAR_BIRDS = [
    Bird(birdsong.create_blackbird_song, song_count=7, gain=1.0, pan=-0.5),
    Bird(birdsong.create_chaffinch_song, song_count=4, gain=0.7, pan=0.65),
    Bird(birdsong.create_great_tit_song, song_count=3, gain=0.45, pan=0.2),
]
DISTANT_BIRDS = [
    Bird(birdsong.create_blackbird_song, song_count=9, gain=0.8, pan=0.8),
    Bird(birdsong.create_chaffinch_song, song_count=6, gain=0.8, pan=-0.8),
    Bird(birdsong.create_great_tit_song, song_count=5, gain=0.6, pan=-0.3),
    Bird(birdsong.create_warbler_call, song_count=11, gain=0.7, pan=0.4),
    Bird(birdsong.create_wood_pigeon_song, song_count=3, gain=1.3, pan=-0.2),
]


def synthesize_forest(random: Generator) -> Signal:
    near_songs = apply_reverb(random, _create_chorus(random, NEAR_BIRDS), 1.3, wet_gain=0.45)
    distant_songs = apply_reverb(random, _create_chorus(random, DISTANT_BIRDS), 2.0, wet_gain=1.3)
    return _create_wind(random) + 0.55 * near_songs + 0.26 * filter_band(distant_songs, 200, 4_500)


def _create_wind(random: Generator) -> Signal:
    speed = create_modulation(random, bandwidth=0.16, depth=0.3)
    # A gust reaches the right channel later, so it moves across the listener.
    gusts = np.stack([speed, np.roll(speed, SAMPLE_RATE // 2)])
    # Higher bands grow faster with the wind speed, so a gust is brighter as well as louder.
    air = create_noise(random, 80, 330) * gusts + 0.5 * create_noise(random, 380, 850) * gusts**1.7
    leaves = filter_band(create_impulses(random, 1_200 * gusts**2, 0.7), 1_600, 5_500)
    flutter = create_modulation(random, bandwidth=8, depth=0.25)
    return normalize_rms(air + 0.16 * leaves * flutter * gusts**1.5)


def _create_chorus(random: Generator, birds: list[Bird]) -> Signal:
    track = create_silence()
    for bird in birds:
        interval = LOOP_DURATION / bird.song_count
        for index in range(bird.song_count):
            song = bird.create_song(random) * bird.gain * random.uniform(0.65, 1)
            add_clip(track, song, (index + random.uniform(0.05, 0.7)) * interval, bird.pan)
    return track
