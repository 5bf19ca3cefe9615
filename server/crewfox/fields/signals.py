"""Each sender is a `Project` whose revision is incremented. Comments give keyword parameters."""

from blinker import Signal

# (field: FieldDef), before `field` is deleted.
field_deleting = Signal()

# (field: FieldDef, renamed_options: Mapping[str, str], deleted_options: Set[str]). The keys of
# `renamed_options` and the items of `deleted_options` are texts from before the change.
field_options_changed = Signal()
