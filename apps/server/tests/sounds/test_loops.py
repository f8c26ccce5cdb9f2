import numpy as np
import pytest
from numpy.random import default_rng

from sounds.__main__ import OUTPUT_DIRECTORY, SYNTHESIZERS
from sounds.birdsong import create_blackbird_song
from sounds.synthesis import LOOP_DURATION, SAMPLE_RATE, add_clip, create_modulation, create_silence


def test_bundled_loops_total_at_most_six_megabytes():
    sizes = [(OUTPUT_DIRECTORY / f"{name}.m4a").stat().st_size for name in SYNTHESIZERS]

    assert sum(sizes) <= 6_000_000


def test_clip_past_the_end_continues_at_the_start():
    track = create_silence()

    add_clip(track, np.array([1.0, 2, 3, 4]), LOOP_DURATION - 2 / SAMPLE_RATE, pan=-1)

    assert track[0, [-2, -1, 0, 1]].tolist() == [1, 2, 3, 4]


def test_modulation_is_continuous_at_the_seam():
    gain = create_modulation(default_rng(1), bandwidth=0.2, depth=0.3)

    assert gain[0] == pytest.approx(gain[-1], abs=1e-4)


def test_same_seed_gives_the_same_song():
    first, second = (create_blackbird_song(default_rng(1)) for _ in range(2))

    assert np.array_equal(first, second)
