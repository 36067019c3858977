"""Pairing and seating for speed dating, as one maximum matching per rotation round.

This module is pure and CPU-bound: call it off the event loop.
"""

from collections import Counter
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from itertools import chain, combinations, count
from uuid import UUID

import networkx

from wellmet.bookings.models import RotationSide
from wellmet.rotations.round_robin import list_circle_pairs, list_two_sided_pairs

type Pair = tuple[UUID, UUID]


@dataclass(frozen=True)
class Participant:
    id: UUID
    # None when everyone meets everyone.
    side: RotationSide | None


@dataclass(frozen=True, order=True)
class Pairing:
    table_number: int
    participant_ids: Pair


def plan_rounds(
    participants: Sequence[Participant],
    *,
    round_count: int,
    blocked_pairs: Iterable[Pair] = (),
    started_rounds: Sequence[Sequence[Pairing]] = (),
) -> list[list[Pairing]]:
    """Return the rounds that follow started_rounds, up to round_count rounds in total.

    The result is shorter when every permitted pair has met before then.
    """
    started_pairs = [pairing.participant_ids for pairing in chain(*started_rounds)]
    graph = _build_pair_graph(participants)
    graph.remove_edges_from([*blocked_pairs, *started_pairs])
    pairing_counts = Counter(chain(*started_pairs))
    # The smaller side has no byes, so it can keep its tables throughout.
    stationary_ids, _ = _split_sides(participants)
    previous_round = started_rounds[-1] if started_rounds else []

    planned_rounds = []
    for round_index in range(len(started_rounds), round_count):
        preferred_pairs = _list_round_robin_pairs(participants, round_index)
        pairs = _match_participants(graph, pairing_counts, preferred_pairs)
        if not pairs:
            break
        graph.remove_edges_from(pairs)
        pairing_counts.update(chain(*pairs))
        previous_round = _assign_tables(pairs, previous_round, stationary_ids)
        planned_rounds.append(previous_round)
    return planned_rounds


def _build_pair_graph(participants: Sequence[Participant]) -> networkx.Graph:
    """Return a graph with an edge between every two participants whom the format pairs."""
    graph = networkx.Graph()
    graph.add_nodes_from(participant.id for participant in participants)
    graph.add_edges_from(
        (first.id, second.id)
        for first, second in combinations(participants, 2)
        if first.side is None or first.side != second.side
    )
    return graph


def _split_sides(participants: Sequence[Participant]) -> list[list[UUID]]:
    """Return the participant ids of each side, the smaller side first."""
    ids_by_side = (
        [participant.id for participant in participants if participant.side is side]
        for side in RotationSide
    )
    return sorted(ids_by_side, key=len)


def _list_round_robin_pairs(participants: Sequence[Participant], round_index: int) -> list[Pair]:
    smaller_side, larger_side = _split_sides(participants)
    if larger_side:
        return list_two_sided_pairs(smaller_side, larger_side, round_index)
    return list_circle_pairs([participant.id for participant in participants], round_index)


def _match_participants(
    graph: networkx.Graph, pairing_counts: Counter[UUID], preferred_pairs: Iterable[Pair]
) -> list[Pair]:
    """Return as many pairs as possible, leaving out the participants with the most pairings.

    Ties go to preferred_pairs, because arbitrary choices in early rounds can leave the last rounds
    without a perfect matching.
    """
    highest_count = max(pairing_counts.values(), default=0)
    for first_id, second_id, edge in graph.edges(data=True):
        deficit = 2 * highest_count - pairing_counts[first_id] - pairing_counts[second_id]
        # A deficit of one outweighs all the tie-breaks of a matching together.
        edge["weight"] = deficit * len(graph)
    for pair in preferred_pairs:
        if graph.has_edge(*pair):
            graph.edges[pair]["weight"] += 1

    matching = networkx.max_weight_matching(graph, maxcardinality=True)
    # The matching is a set. Listing it in the graph's order makes the plan deterministic.
    return [pair for pair in graph.edges if pair in matching or pair[::-1] in matching]


def _assign_tables(
    pairs: Sequence[Pair], previous_round: Sequence[Pairing], stationary_ids: Collection[UUID]
) -> list[Pairing]:
    """Seat as many pairs as possible at a table that one of the two had in previous_round."""
    previous_tables = {
        participant_id: pairing.table_number
        for pairing in previous_round
        for participant_id in pairing.participant_ids
    }
    graph = networkx.Graph()
    for pair in pairs:
        for participant_id in pair:
            if participant_id in previous_tables:
                weight = 2 if participant_id in stationary_ids else 1
                graph.add_edge(pair, previous_tables[participant_id], weight=weight)

    matching = networkx.max_weight_matching(graph, maxcardinality=True)
    kept_tables: dict[Pair, int] = dict(
        edge if edge[0] in pairs else edge[::-1] for edge in matching
    )
    free_tables = (number for number in count(1) if number not in kept_tables.values())
    return sorted(Pairing(kept_tables.get(pair) or next(free_tables), pair) for pair in pairs)
