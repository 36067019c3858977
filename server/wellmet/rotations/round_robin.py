"""Ideal schedules for a room with no blocks, arrivals or departures.

Each pairs everyone in the fewest rounds, with bye counts that never differ by more than one.
"""

from collections.abc import Sequence
from math import gcd


def list_circle_pairs[T](members: Sequence[T], round_index: int) -> list[tuple[T, T]]:
    """Return one round of the circle method, in which every member meets every other."""
    circle_size = len(members) if len(members) % 2 else len(members) - 1
    circle = [members[(round_index + offset) % circle_size] for offset in range(circle_size)]
    pairs = [(circle[offset], circle[-offset]) for offset in range(1, circle_size // 2 + 1)]
    # With an odd member count there is nobody outside the circle, and circle[0] has the bye.
    return pairs + [(circle[0], member) for member in members[circle_size:]]


def list_two_sided_pairs[T](
    smaller_side: Sequence[T], larger_side: Sequence[T], round_index: int
) -> list[tuple[T, T]]:
    """Return one round in which smaller_side meets the next members in larger_side's queue."""
    # The queue returns to its starting position after cycle_length rounds, and then shifts by one.
    cycle_length = len(larger_side) // gcd(len(smaller_side), len(larger_side))
    offset = round_index * len(smaller_side) + round_index // cycle_length
    return [
        (member, larger_side[(offset + index) % len(larger_side)])
        for index, member in enumerate(smaller_side)
    ]
