import pytest

from crewfox.automations.matching import is_condition_met, is_triggered_by_changes
from crewfox.automations.schemas import AutomationCondition, AutomationTrigger
from crewfox.tasks.properties import PropertyChange


@pytest.mark.parametrize(
    ("field_id", "task_value", "operator", "rule_value", "expected"),
    [
        ("number", 13, "gt", 8, True),
        ("number", 8, "gt", 8, False),
        ("number", 0, "lt", 8, True),
        ("number", None, "lt", 8, False),
        ("number", 0, "eq", 0, True),
        ("number", None, "eq", 0, False),
        ("number", 0, "empty", None, False),
        ("number", None, "empty", None, True),
        ("title", "Invoice", "eq", "INVOICE", True),
        ("priority", "high", "gt", "medium", True),
        ("priority", "low", "neq", "low", False),
        ("priority", None, "neq", "low", True),
        ("priority", None, "eq", "none", True),
        ("dueDate", "2027-03-02", "lt", "2027-03-12", True),
        ("assigneeIds", ["ana", "ben"], "eq", "ben", True),
        ("assigneeIds", ["ana", "ben"], "neq", "ben", False),
        ("checkbox", None, "eq", False, True),
        ("checkbox", True, "eq", False, False),
    ],
)
def test_condition_compares_task_value(field_id, task_value, operator, rule_value, expected):
    condition = AutomationCondition(field_id=field_id, op=operator, value=rule_value)

    assert is_condition_met(condition, {field_id: task_value}) is expected


@pytest.mark.parametrize(
    ("field_id", "to_value", "change", "expected"),
    [
        ("priority", None, ("priority", "low", "high"), True),
        ("priority", None, ("title", "A", "B"), False),
        ("priority", "high", ("priority", "low", "medium"), False),
        ("assigneeIds", "ben", ("assigneeIds", ["ana"], ["ana", "ben"]), True),
        ("assigneeIds", "ana", ("assigneeIds", ["ana"], ["ana", "ben"]), False),
        ("checkbox", False, ("checkbox", True, None), True),
    ],
)
def test_field_trigger_matches_change(field_id, to_value, change, expected):
    trigger = AutomationTrigger(type="field_changed", field_id=field_id, value=to_value)

    assert is_triggered_by_changes(trigger, [PropertyChange(*change)]) is expected
