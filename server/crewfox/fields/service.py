from collections.abc import Mapping
from uuid import UUID

from pydantic import MISSING

from crewfox.errors import ValidationFailedError
from crewfox.extensions import db
from crewfox.fields import signals
from crewfox.fields.models import FieldDef, FieldType
from crewfox.fields.schemas import FieldCreate, FieldPatch
from crewfox.projects.models import Project
from crewfox.projects.named_items import move_item, renumber_items, require_unique_names
from crewfox.projects.revisions import increment_project_revision

MAX_FIELD_COUNT = 30


def get_field(project: Project, field_id: UUID | str) -> FieldDef:
    """Return the field that a request refers to, or raise `ValidationFailedError`."""
    field = project.find_field(field_id)
    if field is None:
        raise ValidationFailedError(
            f"Field {field_id} does not exist in project {project.id}.", code="field_not_found"
        )
    return field


def create_field(project: Project, values: FieldCreate) -> FieldDef:
    increment_project_revision(project)
    if len(project.fields) >= MAX_FIELD_COUNT:
        raise ValidationFailedError(
            f"A project has at most {MAX_FIELD_COUNT} custom fields.", code="field_limit_reached"
        )
    _validate_options(values.type, values.options)
    field = FieldDef(
        name=values.name, type=values.type, options=values.options, order=len(project.fields)
    )
    project.fields.append(field)
    require_unique_names(project.fields, "field_name_taken")
    db.session.flush()
    return field


def update_field(project: Project, field_id: UUID, patch: FieldPatch) -> None:
    increment_project_revision(project)
    field = get_field(project, field_id)
    if patch.name is not MISSING:
        field.name = patch.name
        require_unique_names(project.fields, "field_name_taken")
    if patch.order is not MISSING:
        project.fields = move_item(project.fields, field, patch.order)
    if patch.options is not MISSING:
        _replace_options(project, field, patch.options, patch.renamed_options)


def delete_field(project: Project, field_id: UUID) -> None:
    increment_project_revision(project)
    field = get_field(project, field_id)
    signals.field_deleting.send(project, field=field)
    project.fields.remove(field)
    renumber_items(project.fields)


def _validate_options(field_type: FieldType, options: list[str]) -> None:
    if bool(options) != (field_type is FieldType.SELECT):
        raise ValidationFailedError.for_field(
            "options", "must have an item for a select field, and be empty for any other"
        )


def _replace_options(
    project: Project, field: FieldDef, options: list[str], renamed_options: Mapping[str, str]
) -> None:
    _validate_options(field.type, options)
    previous_options = set(field.options)
    rename_targets = set(renamed_options.values())
    if not (previous_options.issuperset(renamed_options) and rename_targets.issubset(options)):
        raise ValidationFailedError(
            "renamedOptions must map existing options to entries of options.",
            code="option_not_found",
        )
    unchanged_options = set(options) - rename_targets
    field.options = options
    signals.field_options_changed.send(
        project,
        field=field,
        renamed_options=renamed_options,
        deleted_options=previous_options.difference(unchanged_options, renamed_options),
    )
