"""Loudness measurement, limiting and AAC coding, through the `ffmpeg` executable."""

import re
import subprocess
from pathlib import Path

import numpy as np

from sounds.synthesis import SAMPLE_RATE, Signal, normalize_rms

TARGET_LUFS = -24.0
# About -3 dBFS, which leaves headroom for the overshoot of the AAC decoder.
PEAK_LIMIT = 0.7
BIT_RATE = "144k"

_FFMPEG = ["ffmpeg", "-hide_banner", "-nostats"]
_PCM_INPUT = ["-f", "f64le", "-ar", str(SAMPLE_RATE), "-ac", "2", "-i", "-"]


def measure_loudness(signal: Signal) -> float:
    """Return the EBU R 128 integrated loudness in LUFS."""
    log = _run_ffmpeg(signal, ["-af", "ebur128=framelog=verbose", "-f", "null", "-"])
    return float(re.findall(r"I:\s+(\S+) LUFS", log)[-1])


def normalize_loudness(signal: Signal) -> Signal:
    """Scale `signal` to `TARGET_LUFS`, with peaks softly limited to about `PEAK_LIMIT`."""
    scaled = _scale_to_target(0.05 * normalize_rms(signal))
    # Limiting lowers the loudness slightly, so the signal is scaled again.
    return _scale_to_target(PEAK_LIMIT * np.tanh(scaled / PEAK_LIMIT))


def encode_loop(signal: Signal, output_path: Path) -> None:
    # Noise substitution would replace droplets and crackles with plain noise.
    codec_options = ["-c:a", "aac", "-b:a", BIT_RATE, "-aac_pns", "0", "-cutoff", "15000"]
    container_options = ["-movflags", "+faststart", "-bitexact"]
    _run_ffmpeg(signal, [*codec_options, *container_options, "-y", str(output_path)])


def _scale_to_target(signal: Signal) -> Signal:
    return signal * float(10 ** ((TARGET_LUFS - measure_loudness(signal)) / 20))


def _run_ffmpeg(signal: Signal, output_options: list[str]) -> str:
    """Pipe `signal` to ffmpeg and return its log."""
    command = [*_FFMPEG, *_PCM_INPUT, *output_options]
    pcm = signal.T.astype("<f8").tobytes()
    return subprocess.run(command, input=pcm, capture_output=True, check=True).stderr.decode()
