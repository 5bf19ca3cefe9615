from collections.abc import Callable
from typing import ParamSpec, TypeVar, cast

import gevent

P = ParamSpec("P")
R = TypeVar("R")


def run_in_thread_pool(function: Callable[P, R], *args: P.args, **kwargs: P.kwargs) -> R:
    """Run CPU-bound `function` in a native thread, so that it does not block the event loop.

    `function` has no app context and no database session.
    """
    return cast(R, gevent.get_hub().threadpool.apply(function, args, kwargs))
