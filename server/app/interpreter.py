import gc
import sys

GC_ALLOCATION_THRESHOLD = 20_000
GIL_SWITCH_INTERVAL_SECONDS = 0.0005


def tune_interpreter() -> None:
    """Shorten the pauses of the event loop. Call it once the application is loaded."""
    # Otherwise, each full collection traverses every module, schema and mapper.
    gc.freeze()
    # With the default of 700, one large pull is interrupted by dozens of collections.
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    # A request releases the GIL dozens of times. While a thread renders a report, the request
    # then waits a whole interval each time, which is 5 ms by default.
    sys.setswitchinterval(GIL_SWITCH_INTERVAL_SECONDS)
