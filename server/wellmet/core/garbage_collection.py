"""Garbage collector settings for a long-running server."""

import gc

# With Python's default of 700, the objects of requests in flight survive into the old generation
# and cause full collections, each of which pauses every request and socket.
YOUNG_GENERATION_THRESHOLD = 50_000


def configure_garbage_collector() -> None:
    """Call once the application is built. Its permanent objects are then never scanned again."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD)
