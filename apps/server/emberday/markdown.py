"""Embeds user text in the markdown that the server writes."""

import re

# Inline syntax anywhere, and the markers that open a list or underline a heading at the start.
_SYNTAX_PATTERN = re.compile(r"[\\`*_\[\]<>~|&#]|^[-+=]")
_LIST_NUMBER_PATTERN = re.compile(r"^(\d+)([.)])")
_REDUNDANT_FULL_STOP_PATTERN = re.compile(r"(?<=[.!?…]\*\*)\.")


def escape_markdown(text: str) -> str:
    """Return `text` as one line that a markdown renderer shows literally."""
    escaped = _SYNTAX_PATTERN.sub(r"\\\g<0>", " ".join(text.split()))
    return _LIST_NUMBER_PATTERN.sub(r"\1\\\2", escaped)


def format_bold(text: str) -> str:
    return f"**{escape_markdown(text)}**"


def remove_redundant_full_stops(markdown: str) -> str:
    """Remove the full stop after bold text whose own punctuation ends the sentence."""
    return _REDUNDANT_FULL_STOP_PATTERN.sub("", markdown)
