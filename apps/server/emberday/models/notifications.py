"""Coach notifications and their delivery."""
