"""The order of tasks in a status column. The project's revision must be incremented first."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func, select, update

from crewfox.extensions import db
from crewfox.rows import execute_statement
from crewfox.tasks.models import Task
from crewfox.tasks.schemas import TaskPosition

ORDER_STEP = 1000.0
MIN_ORDER_GAP = 1e-6

# Each create and move runs one of these under the project's lock, so they are built once.
_IS_SIBLING = and_(
    Task.status_id == bindparam("column_id"),
    Task.deleted_at.is_(None),
    Task.id != bindparam("task_id"),
)
_SELECT_ORDERS = select(Task.order).where(_IS_SIBLING)
_NEIGHBOR_ORDER = (
    _SELECT_ORDERS.where(Task.id == bindparam("neighbor_id")).correlate(None).scalar_subquery()
)
_SELECT_FROM_NEIGHBOR = (
    _SELECT_ORDERS.where(Task.order >= _NEIGHBOR_ORDER).order_by(Task.order).limit(2)
)
_SELECT_UP_TO_NEIGHBOR = (
    _SELECT_ORDERS.where(Task.order <= _NEIGHBOR_ORDER).order_by(Task.order.desc()).limit(2)
)
_SELECT_LAST_ORDER = select(func.max(Task.order)).where(_IS_SIBLING)


def compute_order(task_id: UUID, status_id: UUID, position: TaskPosition, revision: int) -> float:
    """Return the order that puts a task at `position`. This may renumber the column."""
    parameters = {"task_id": task_id, "column_id": status_id}
    lower_bound, upper_bound = _find_order_bounds(parameters, position)
    if upper_bound - lower_bound < MIN_ORDER_GAP:
        _renumber_tasks(_IS_SIBLING, status_id, 0, revision, **parameters)
        lower_bound, upper_bound = _find_order_bounds(parameters, position)
    return (lower_bound + upper_bound) / 2


def compute_restored_order(task: Task, revision: int) -> float:
    """Return the order that the deleted `task` had, or the next free one if that is in use."""
    colliding_task_id = db.session.scalar(
        select(Task.id).where(_IS_SIBLING, Task.order == task.order),
        {"task_id": task.id, "column_id": task.status_id},
    )
    if colliding_task_id is None:
        return task.order
    position = TaskPosition(previous_task_id=colliding_task_id)
    return compute_order(task.id, task.status_id, position, revision)


def append_column(source_status_id: UUID, target_status_id: UUID, revision: int) -> None:
    """Move all tasks of a status, deleted ones included, to the end of another status."""
    statement = select(func.max(Task.order)).where(Task.status_id == target_status_id)
    start_order = db.session.scalar(statement) or 0
    _renumber_tasks(Task.status_id == source_status_id, target_status_id, start_order, revision)


def _find_order_bounds(parameters: dict[str, UUID], position: TaskPosition) -> tuple[float, float]:
    """Return the orders on both sides of `position`. `parameters` are those of `_IS_SIBLING`.

    Only one of the client's neighbors is used, because a filter or a concurrent move can put other
    tasks between them. At either end of the column, the midpoint is one `ORDER_STEP` further out.
    """
    if position.previous_task_id:
        neighbor = {"neighbor_id": position.previous_task_id}
        match execute_statement(_SELECT_FROM_NEIGHBOR, **parameters, **neighbor).scalars().all():
            case [previous_order, next_order]:
                return previous_order, next_order
            case [last_order]:
                return last_order, last_order + 2 * ORDER_STEP
    if position.next_task_id:
        neighbor = {"neighbor_id": position.next_task_id}
        match execute_statement(_SELECT_UP_TO_NEIGHBOR, **parameters, **neighbor).scalars().all():
            case [next_order, previous_order]:
                return previous_order, next_order
            case [first_order]:
                return first_order - 2 * ORDER_STEP, first_order
    last_order = execute_statement(_SELECT_LAST_ORDER, **parameters).scalar() or 0
    return last_order, last_order + 2 * ORDER_STEP


def _renumber_tasks(
    condition: ColumnElement[bool],
    status_id: UUID,
    start_order: float,
    revision: int,
    **condition_parameters: UUID,
) -> None:
    row_number = func.row_number().over(order_by=Task.order).label("row_number")
    numbered_tasks = select(Task.id, row_number).where(condition).subquery()
    db.session.execute(
        update(Task)
        .where(Task.id == numbered_tasks.c.id)
        .values(
            status_id=status_id,
            order=start_order + numbered_tasks.c.row_number * ORDER_STEP,
            revision=revision,
        ),
        condition_parameters,
    )
