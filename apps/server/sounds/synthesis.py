"""Signal primitives. Each is periodic in `SAMPLE_COUNT`, so any mix of them loops without a seam.

A stereo signal has the shape (2, sample count); envelopes and mono clips are one-dimensional.
Times are in seconds and frequencies in hertz.
"""

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

Signal = NDArray[np.float64]

SAMPLE_RATE = 48_000
# A whole number of 1,024-sample AAC frames, so the encoder appends no padding.
LOOP_DURATION = 72
SAMPLE_COUNT = SAMPLE_RATE * LOOP_DURATION


def create_silence() -> Signal:
    return np.zeros((2, SAMPLE_COUNT))


def create_time_axis(duration: float) -> Signal:
    return np.arange(round(duration * SAMPLE_RATE), dtype=np.float64) / SAMPLE_RATE


def normalize_rms(signal: Signal) -> Signal:
    return signal / float(np.sqrt(np.mean(signal**2)))


def draw_log_uniform(random: Generator, low: float, high: float) -> float:
    return float(np.exp(random.uniform(np.log(low), np.log(high))))


def filter_band(signal: Signal, low_cutoff: float, high_cutoff: float, order: int = 2) -> Signal:
    """Apply a circular, zero-phase band-pass and return the result at unit RMS.

    `order` is that of the low-pass slope; the high-pass slope is always second order.
    """
    sample_count = signal.shape[-1]
    frequencies = np.fft.rfftfreq(sample_count, 1 / SAMPLE_RATE)
    high_pass = frequencies**2 / np.hypot(frequencies**2, low_cutoff**2)
    low_pass = 1 / np.hypot(1, (frequencies / high_cutoff) ** order)
    return normalize_rms(np.fft.irfft(np.fft.rfft(signal) * high_pass * low_pass, sample_count))


def create_noise(
    random: Generator, low_cutoff: float, high_cutoff: float, order: int = 2
) -> Signal:
    """Return stereo band noise. A shared component keeps it from sounding hollow on headphones."""
    noise = random.standard_normal((2, SAMPLE_COUNT)) + 0.7 * random.standard_normal(SAMPLE_COUNT)
    return filter_band(noise, low_cutoff, high_cutoff, order)


def create_impulses(random: Generator, rate: float | Signal, amplitude_sigma: float) -> Signal:
    """Return `rate` Poisson impulses a second in each channel, with log-normal amplitudes."""
    impulses = create_silence()
    is_impulse = random.random(impulses.shape) < rate / SAMPLE_RATE
    impulse_count = int(is_impulse.sum())
    amplitudes = np.exp(amplitude_sigma * random.standard_normal(impulse_count).clip(max=2.5))
    impulses[is_impulse] = amplitudes * random.choice([-1, 1], impulse_count)
    return impulses


def create_modulation(random: Generator, bandwidth: float, depth: float) -> Signal:
    """Return a smooth random gain around 1, between exp(-2 * depth) and exp(2 * depth)."""
    frequencies = np.fft.rfftfreq(SAMPLE_COUNT, 1 / SAMPLE_RATE)
    frequencies = frequencies[frequencies < 6 * bandwidth]
    magnitudes = np.sqrt(frequencies) * np.exp(-2 * frequencies / bandwidth)
    spectrum = magnitudes * np.exp(2j * np.pi * random.random(frequencies.size))
    drift = normalize_rms(np.fft.irfft(spectrum, SAMPLE_COUNT))
    return np.exp(2 * depth * np.tanh(drift / 2))


def create_tone(frequencies: Signal) -> Signal:
    """Return a sine whose instantaneous frequency follows `frequencies`."""
    return np.sin(2 * np.pi * np.cumsum(frequencies) / SAMPLE_RATE)


def create_impact(random: Generator, frequency: float, decay_time: float) -> Signal:
    """Return a struck surface: a click, then inharmonic modes around `frequency`."""
    time = create_time_axis(8 * decay_time)
    clip = 0.5 * random.standard_normal(time.size) * np.exp(-4 * time / decay_time)
    for ratio in random.uniform(0.5, 2.2, 7):
        mode = np.sin(2 * np.pi * frequency * ratio * time) * np.exp(-time * ratio / decay_time)
        clip += random.uniform(-0.5, 0.5) * mode
    return clip


def add_clip(track: Signal, clip: Signal, start_time: float, pan: float) -> None:
    """Mix a mono `clip` into `track`, wrapping at the end. `pan` is -1 (left) to 1 (right)."""
    indices = (round(start_time * SAMPLE_RATE) + np.arange(clip.size)) % SAMPLE_COUNT
    angle = (pan + 1) * np.pi / 4
    track[:, indices] += np.outer([np.cos(angle), np.sin(angle)], clip)


def apply_reverb(random: Generator, track: Signal, reverb_time: float, wet_gain: float) -> Signal:
    """Add a circular, diffuse tail that decays by 60 dB in `reverb_time`."""
    time = create_time_axis(reverb_time)
    response = filter_band(random.standard_normal((2, time.size)), 150, 4_500, order=1)
    response *= 1_000 ** (-time / reverb_time) * np.minimum(time / 0.02, 1)
    tail = np.fft.irfft(np.fft.rfft(track) * np.fft.rfft(response, SAMPLE_COUNT))
    return normalize_rms(normalize_rms(track) + wet_gain * normalize_rms(tail))
