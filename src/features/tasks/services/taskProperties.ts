import type { FieldDef, FieldType, Status, Task, TaskPatch } from '../../../api/generated';
import { TaskPatchSchema } from '../../../api/generated/schemas.gen';
import type { IconName } from '../../../components/Icon';
import { i18n } from '../../../i18n';
import type { TextSchema } from '../../../utils/validation';

export type PropertyType = FieldType | 'status' | 'assignees' | 'priority';

/** Null is an empty value. Only assignees are a list. */
export type TaskValue = string | number | boolean | string[] | null;

/** Describes a built-in field and a custom field alike. */
export interface TaskProperty {
  /** The `Task` key of a built-in field, or a custom field's id. */
  id: string;
  projectId: string;
  name: string;
  type: PropertyType;
  /** The choices of a select field. */
  options: string[];
  /** The choices of the status field. */
  statuses: Status[];
}

const BUILT_IN_TYPES = {
  title: 'text',
  description: 'text',
  statusId: 'status',
  assigneeIds: 'assignees',
  dueDate: 'date',
  priority: 'priority',
} satisfies Partial<Record<keyof Task, PropertyType>>;

type BuiltInPropertyId = keyof typeof BUILT_IN_TYPES;

export const PROPERTY_ICONS: Record<PropertyType, IconName> = {
  text: 'text-outline',
  number: 'calculator-outline',
  date: 'calendar-outline',
  select: 'chevron-down-circle-outline',
  checkbox: 'checkbox-outline',
  person: 'person-outline',
  status: 'ellipse-outline',
  assignees: 'people-outline',
  priority: 'flag-outline',
};

function isBuiltInId(propertyId: string): propertyId is BuiltInPropertyId {
  return propertyId in BUILT_IN_TYPES;
}

export function buildBuiltInProperty(
  id: BuiltInPropertyId,
  projectId: string,
  statuses: Status[] = [],
): TaskProperty {
  const name = i18n.t(`properties.${id}`, { ns: 'tasks' });
  return { id, projectId, name, type: BUILT_IN_TYPES[id], options: [], statuses };
}

/** Returns every property but the title and the description, in display order. */
export function buildTaskProperties(
  projectId: string,
  statuses: Status[],
  fields: FieldDef[],
): TaskProperty[] {
  return [
    ...(['statusId', 'assigneeIds', 'dueDate', 'priority'] as const).map((id) =>
      buildBuiltInProperty(id, projectId, statuses),
    ),
    ...fields.map(({ id, name, type, options }) => ({
      id,
      projectId,
      name,
      type,
      options,
      statuses,
    })),
  ];
}

export function getPropertyValue(task: Task, propertyId: string): TaskValue {
  return isBuiltInId(propertyId) ? task[propertyId] : (task.customValues[propertyId] ?? null);
}

export function buildPropertyPatch(propertyId: string, value: TaskValue): TaskPatch {
  const values = { [propertyId]: value };
  return isBuiltInId(propertyId) ? values : { customValues: values as TaskPatch['customValues'] };
}

/** Zero is a value. An unticked checkbox and the priority `none` are empty. */
export function isValueEmpty(property: TaskProperty, value: TaskValue): boolean {
  if (Array.isArray(value)) {
    return value.length === 0;
  }
  return (
    value === null ||
    value === '' ||
    value === false ||
    (property.type === 'priority' && value === 'none')
  );
}

export function getTextSchema({ id }: TaskProperty): TextSchema {
  const { properties } = TaskPatchSchema;
  return id === 'title' || id === 'description'
    ? properties[id]
    : properties.customValues.additionalProperties.anyOf[0];
}

/** Returns a chosen value (status, option or people) as a list. */
export function getValueIds(value: TaskValue): string[] {
  if (Array.isArray(value)) {
    return value;
  }
  return value === null ? [] : [String(value)];
}
