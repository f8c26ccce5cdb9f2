"""Importing this package registers every table in `Base.metadata`."""

from emberday.models import accounts, coach, habits, notifications, progress, social, tools

__all__ = ["accounts", "coach", "habits", "notifications", "progress", "social", "tools"]
