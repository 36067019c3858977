"""The 8-character codes on tickets."""

import secrets

# Without the look-alikes 0, O, 1, I, L, S, B, Z and U.
CODE_ALPHABET = "23456789ACDEFGHJKMNPQRTVWXY"
CODE_LENGTH = 8


def generate_booking_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
