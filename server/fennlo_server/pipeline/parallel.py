import multiprocessing
import signal
from collections.abc import Callable, Iterable, Sequence
from typing import TypeVar

from tqdm import tqdm

Input = TypeVar("Input")
Output = TypeVar("Output")

# Below this, starting the processes takes longer than the work.
MIN_PARALLEL_INPUT_COUNT = 12


def map_in_parallel(
    function: Callable[[Input], Output], inputs: Sequence[Input], description: str
) -> list[Output]:
    """Apply `function` to each of `inputs` on all cores, in order.

    A progress bar is drawn only when stderr is a terminal.
    """

    def collect_outputs(outputs: Iterable[Output]) -> list[Output]:
        return list(tqdm(outputs, description, len(inputs), unit="clip", disable=None))

    if not inputs:
        return []
    if len(inputs) < MIN_PARALLEL_INPUT_COUNT:
        return collect_outputs(map(function, inputs))
    # A forked process would inherit the publish lock and the database connection.
    with multiprocessing.get_context("spawn").Pool(initializer=ignore_interrupts) as pool:
        return collect_outputs(pool.imap(function, inputs))


def ignore_interrupts() -> None:
    """Leave Ctrl-C to the parent process, which terminates the pool."""
    signal.signal(signal.SIGINT, signal.SIG_IGN)
