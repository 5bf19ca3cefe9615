"""The order of tasks in a status column. The project's revision must be incremented first."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, update

from crewfox.extensions import db
from crewfox.tasks.models import Task
from crewfox.tasks.schemas import TaskPosition

ORDER_STEP = 1000.0
MIN_ORDER_GAP = 1e-6


def compute_order(task_id: UUID, status_id: UUID, position: TaskPosition, revision: int) -> float:
    """Return the order that puts a task at `position`. This may renumber the column."""
    is_sibling = _build_sibling_condition(task_id, status_id)
    lower_bound, upper_bound = _find_order_bounds(is_sibling, position)
    if upper_bound - lower_bound < MIN_ORDER_GAP:
        _renumber_tasks(is_sibling, status_id, 0, revision)
        lower_bound, upper_bound = _find_order_bounds(is_sibling, position)
    return (lower_bound + upper_bound) / 2


def compute_restored_order(task: Task, revision: int) -> float:
    """Return the order that the deleted `task` had, or the next free one if that is in use."""
    colliding_task_id = db.session.scalar(
        select(Task.id).where(
            _build_sibling_condition(task.id, task.status_id), Task.order == task.order
        )
    )
    if colliding_task_id is None:
        return task.order
    position = TaskPosition(previous_task_id=colliding_task_id)
    return compute_order(task.id, task.status_id, position, revision)


def append_column(source_status_id: UUID, target_status_id: UUID, revision: int) -> None:
    """Move all tasks of a status, deleted ones included, to the end of another status."""
    start_order = _get_last_order(Task.status_id == target_status_id)
    _renumber_tasks(Task.status_id == source_status_id, target_status_id, start_order, revision)


def _build_sibling_condition(task_id: UUID, status_id: UUID) -> ColumnElement[bool]:
    return and_(Task.status_id == status_id, Task.deleted_at.is_(None), Task.id != task_id)


def _find_order_bounds(
    is_sibling: ColumnElement[bool], position: TaskPosition
) -> tuple[float, float]:
    """Return the orders on both sides of `position`.

    Only one of the client's neighbors is used, because a filter or a concurrent move can put other
    tasks between them. At either end of the column, the midpoint is one `ORDER_STEP` further out.
    """
    sibling_orders = select(Task.order).where(is_sibling)

    def select_order(task_id: UUID) -> ColumnElement[float]:
        return sibling_orders.where(Task.id == task_id).correlate(None).scalar_subquery()

    if position.previous_task_id:
        statement = sibling_orders.where(Task.order >= select_order(position.previous_task_id))
        match db.session.scalars(statement.order_by(Task.order).limit(2)).all():
            case [previous_order, next_order]:
                return previous_order, next_order
            case [last_order]:
                return last_order, last_order + 2 * ORDER_STEP
    if position.next_task_id:
        statement = sibling_orders.where(Task.order <= select_order(position.next_task_id))
        match db.session.scalars(statement.order_by(Task.order.desc()).limit(2)).all():
            case [next_order, previous_order]:
                return previous_order, next_order
            case [first_order]:
                return first_order - 2 * ORDER_STEP, first_order
    last_order = _get_last_order(is_sibling)
    return last_order, last_order + 2 * ORDER_STEP


def _get_last_order(condition: ColumnElement[bool]) -> float:
    return db.session.scalar(select(func.max(Task.order)).where(condition)) or 0


def _renumber_tasks(
    condition: ColumnElement[bool], status_id: UUID, start_order: float, revision: int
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
        )
    )
