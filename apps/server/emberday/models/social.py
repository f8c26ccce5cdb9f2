"""Friendships, challenges and reports."""
