import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from typing import ParamSpec, TypeVar

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")

# Bounds the memory of concurrent image decodes and password hashes.
MAX_WORKER_COUNT = 2

executor = ThreadPoolExecutor(MAX_WORKER_COUNT, thread_name_prefix="cpu")


async def run_in_cpu_pool(
    function: Callable[ParametersT, ResultT], *args: ParametersT.args, **kwargs: ParametersT.kwargs
) -> ResultT:
    """Run a CPU-bound `function` off the event loop. Hold no database connection meanwhile."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(executor, partial(function, *args, **kwargs))
