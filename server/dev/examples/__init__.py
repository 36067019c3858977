"""A valid request for every route and socket event, and due work for every job.

The malformed-input tests, the query count tests and the scaling benchmark all start from these.
The benchmark's servers run their jobs meanwhile, so an example must tolerate a job at any step.
"""

from dev.examples import (
    accounts,
    bookings,
    check_ins,
    events,
    feedback,
    matching,
    moderation,
    notifications,
    payments,
    photos,
    public,
    rotations,
)
from dev.examples.catalogue import Catalogue

_FEATURES = [
    accounts,
    bookings,
    check_ins,
    events,
    feedback,
    matching,
    moderation,
    notifications,
    payments,
    photos,
    public,
    rotations,
]
CATALOGUE = Catalogue.from_parts([feature.catalogue for feature in _FEATURES])
