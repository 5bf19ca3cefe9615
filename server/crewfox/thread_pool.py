from collections.abc import Callable
from typing import ParamSpec, TypeVar, cast

import gevent
from gevent.util import wrap_errors

P = ParamSpec("P")
R = TypeVar("R")


def run_in_thread_pool(function: Callable[P, R], *args: P.args, **kwargs: P.kwargs) -> R:
    """Run CPU-bound `function` in a native thread, so that it does not block the event loop.

    `function` has no app context and no database session.
    """
    # gevent would print an exception that leaves the thread, even one that the caller handles.
    result = gevent.get_hub().threadpool.apply(wrap_errors(Exception, function), args, kwargs)
    if isinstance(result, Exception):
        raise result
    return cast(R, result)
