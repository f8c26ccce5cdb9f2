"""Friend codes and challenge invite codes."""

import secrets
import string

CODE_ALPHABET = string.ascii_uppercase + "23456789"
CODE_LENGTH = 6


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
