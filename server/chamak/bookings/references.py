"""Converts between a booking's sequence number and its reference, such as BK-7Q4M2."""

import re

# Crockford's base 32 omits I, L, O and U, which are easily misread.
ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
BASE = len(ALPHABET)
MIN_LENGTH = 5
BLOCK_SIZE: int = BASE**MIN_LENGTH
# An odd multiplier permutes each block, so consecutive bookings get dissimilar references.
MULTIPLIER = 20_737_779
INVERSE_MULTIPLIER = pow(MULTIPLIER, -1, BLOCK_SIZE)
REFERENCE_PATTERN = re.compile(rf"(?:BK[- ]?)?([{ALPHABET}]{{{MIN_LENGTH},8}})")
MISREAD_LETTERS = str.maketrans("ILO", "110")


def permute_number(number: int, multiplier: int) -> int:
    block_index, offset = divmod(number, BLOCK_SIZE)
    return block_index * BLOCK_SIZE + offset * multiplier % BLOCK_SIZE


def encode_reference(number: int) -> str:
    value = permute_number(number, MULTIPLIER)
    digits = ""
    while value:
        value, digit = divmod(value, BASE)
        digits = ALPHABET[digit] + digits
    return f"BK-{digits:0>{MIN_LENGTH}}"


def decode_reference(text: str) -> int | None:
    """Return the sequence number of a typed reference, or None if `text` is not one."""
    match = REFERENCE_PATTERN.fullmatch(text.strip().upper().translate(MISREAD_LETTERS))
    if match is None:
        return None
    value = 0
    for digit in match[1]:
        value = value * BASE + ALPHABET.index(digit)
    return permute_number(value, INVERSE_MULTIPLIER)
