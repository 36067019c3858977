from collections import Counter
from itertools import chain, combinations, pairwise
from uuid import UUID

import pytest
from hypothesis import given, settings, strategies

from wellmet.bookings.models import RotationSide
from wellmet.rotations.planner import Participant, plan_rounds

property_settings = settings(deadline=None, derandomize=True, database=None, max_examples=60)
side_sizes = strategies.integers(1, 10)
round_counts = strategies.integers(1, 12)


def create_participants(*, women=0, men=0, without_side=0):
    sides = [RotationSide.WOMEN] * women + [RotationSide.MEN] * men + [None] * without_side
    return [Participant(UUID(int=index), side) for index, side in enumerate(sides)]


two_sided_rooms = strategies.builds(create_participants, women=side_sizes, men=side_sizes).flatmap(
    strategies.permutations
)
open_rooms = strategies.builds(create_participants, without_side=strategies.integers(2, 16))
rooms = two_sided_rooms | open_rooms


@strategies.composite
def draw_replanned_rotation(draw):
    """Return a room, its blocked pairs, and rounds across which participants arrive and leave."""
    participants = draw(rooms)
    all_pairs = list(combinations((participant.id for participant in participants), 2))
    blocked_pairs = draw(strategies.lists(strategies.sampled_from(all_pairs), max_size=12))
    absences = strategies.sets(strategies.sampled_from(participants), max_size=3)
    rotation_rounds = []
    for absent_participants in draw(strategies.lists(absences, min_size=2, max_size=3)):
        rotation_rounds += plan_rounds(
            [participant for participant in participants if participant not in absent_participants],
            round_count=len(rotation_rounds) + draw(strategies.integers(1, 5)),
            blocked_pairs=blocked_pairs,
            started_rounds=rotation_rounds,
        )
    return participants, blocked_pairs, rotation_rounds


def list_pairs(rotation_rounds):
    return [frozenset(pairing.participant_ids) for pairing in chain(*rotation_rounds)]


def count_byes(participants, rotation_rounds):
    pairing_counts = Counter(chain(*list_pairs(rotation_rounds)))
    return [len(rotation_rounds) - pairing_counts[participant.id] for participant in participants]


def get_seats(pairings):
    return {
        (participant_id, pairing.table_number)
        for pairing in pairings
        for participant_id in pairing.participant_ids
    }


def test_12_women_and_12_men_get_all_144_pairings_in_12_rounds():
    rotation_rounds = plan_rounds(create_participants(women=12, men=12), round_count=12)

    assert len(set(list_pairs(rotation_rounds))) == 144


def test_14_women_and_18_men_get_168_pairings_in_12_rounds():
    rotation_rounds = plan_rounds(create_participants(women=14, men=18), round_count=12)

    assert len(set(list_pairs(rotation_rounds))) == 168


def test_14_women_and_18_men_have_at_most_3_byes_in_12_rounds():
    participants = create_participants(women=14, men=18)

    rotation_rounds = plan_rounds(participants, round_count=12)

    assert max(count_byes(participants, rotation_rounds)) == 3


@pytest.mark.parametrize(("participant_count", "round_count"), [(20, 12), (6, 5), (20, 19)])
def test_even_room_without_sides_has_no_byes(participant_count, round_count):
    participants = create_participants(without_side=participant_count)

    rotation_rounds = plan_rounds(participants, round_count=round_count)

    assert len(list_pairs(rotation_rounds)) == round_count * participant_count // 2


def test_latecomer_has_no_bye_while_behind_the_others():
    *participants, latecomer = create_participants(women=6, men=7)
    started_rounds = plan_rounds(participants, round_count=2)

    rotation_rounds = plan_rounds(
        [*participants, latecomer], round_count=6, started_rounds=started_rounds
    )

    assert count_byes([latecomer], rotation_rounds) == [0]


def test_room_with_one_side_has_no_rounds():
    assert plan_rounds(create_participants(women=4), round_count=3) == []


@property_settings
@given(draw_replanned_rotation())
def test_no_pair_meets_twice(rotation):
    _, _, rotation_rounds = rotation

    pairs = list_pairs(rotation_rounds)

    assert len(pairs) == len(set(pairs))


@property_settings
@given(draw_replanned_rotation())
def test_no_blocked_pair_meets(rotation):
    _, blocked_pairs, rotation_rounds = rotation

    assert set(list_pairs(rotation_rounds)).isdisjoint(map(frozenset, blocked_pairs))


@property_settings
@given(draw_replanned_rotation())
def test_no_participant_or_table_is_used_twice_in_a_round(rotation):
    _, _, rotation_rounds = rotation

    for pairings in rotation_rounds:
        assert len(set(chain(*list_pairs([pairings])))) == 2 * len(pairings)
        assert len({pairing.table_number for pairing in pairings}) == len(pairings)


@property_settings
@given(two_sided_rooms, round_counts)
def test_every_pair_has_one_of_each_side(participants, round_count):
    sides = {participant.id: participant.side for participant in participants}

    rotation_rounds = plan_rounds(participants, round_count=round_count)

    for pair in list_pairs(rotation_rounds):
        assert {sides[participant_id] for participant_id in pair} == set(RotationSide)


@property_settings
@given(side_sizes, side_sizes)
def test_all_pairs_meet_in_as_many_rounds_as_the_larger_side(women, men):
    rotation_rounds = plan_rounds(create_participants(women=women, men=men), round_count=30)

    assert len(list_pairs(rotation_rounds)) == women * men
    assert len(rotation_rounds) == max(women, men)


@property_settings
@given(rooms, round_counts)
def test_bye_counts_within_a_side_differ_by_at_most_one(participants, round_count):
    rotation_rounds = plan_rounds(participants, round_count=round_count)

    for side in {participant.side for participant in participants}:
        members = [participant for participant in participants if participant.side is side]
        bye_counts = count_byes(members, rotation_rounds)
        assert max(bye_counts) - min(bye_counts) <= 1


@property_settings
@given(rooms, round_counts)
def test_one_of_each_pair_stays_at_the_table(participants, round_count):
    rotation_rounds = plan_rounds(participants, round_count=round_count)

    for previous_round, pairings in pairwise(rotation_rounds):
        assert len(get_seats(previous_round) & get_seats(pairings)) == len(pairings)


def test_smaller_side_keeps_its_tables_throughout():
    participants = create_participants(women=7, men=5)

    rotation_rounds = plan_rounds(participants, round_count=7)

    kept_seats = set.intersection(*map(get_seats, rotation_rounds))
    assert set(dict(kept_seats)) == {participant.id for participant in participants[7:]}
