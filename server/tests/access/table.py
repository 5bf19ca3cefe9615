"""The access table. Each module in rows/ adds the rows of one feature."""

from collections.abc import Callable
from dataclasses import dataclass
from importlib import import_module
from pathlib import Path

from pydantic.alias_generators import to_camel

# Sets of callers. Each name but "anonymous" is an attribute of `Scenario`.
OWNER = {"owner"}
ADMINS = OWNER | {"admin"}
PROJECT_MANAGERS = ADMINS | {"member"}
PROJECT_READERS = PROJECT_MANAGERS | {"guest"}
NON_GUESTS = PROJECT_MANAGERS | {"unlisted_member"}
WORKSPACE_MEMBERS = NON_GUESTS | {"guest"}
SIGNED_IN = WORKSPACE_MEMBERS | {"outsider"}
EVERYONE = SIGNED_IN | {"anonymous"}


@dataclass(frozen=True)
class Row:
    allowed_callers: set[str]
    run: Callable


operation_rows = {}
event_rows = {}


def allow_operation(allowed_callers):
    """Add a row for the operation that is named like the decorated function.

    The function takes a `Scenario` and returns the response to a valid request by its `client`.
    """

    def decorate(send_request):
        operation_rows[to_camel(send_request.__name__)] = Row(allowed_callers, send_request)
        return send_request

    return decorate


def allow_event(event_type, allowed_callers):
    """Add a row for a client event. The function takes a `Scenario` and returns a valid event."""

    def decorate(build_event):
        event_rows[event_type] = Row(allowed_callers, build_event)
        return build_event

    return decorate


def load_rows():
    for path in sorted((Path(__file__).parent / "rows").glob("*.py")):
        import_module(f"tests.access.rows.{path.stem}")
