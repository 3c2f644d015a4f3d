import gc
import sys

GIL_SWITCH_INTERVAL_SECONDS = 0.0005


def tune_interpreter() -> None:
    """Shorten the pauses of the event loop. Call it once the application is loaded."""
    # Otherwise, each full collection traverses every module, schema and mapper.
    gc.freeze()
    # A request releases the GIL dozens of times. While a thread renders a report, the request
    # then waits a whole interval each time, which is 5 ms by default.
    sys.setswitchinterval(GIL_SWITCH_INTERVAL_SECONDS)
