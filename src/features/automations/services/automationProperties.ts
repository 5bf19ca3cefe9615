import type {
  ActionType,
  ConditionOperator,
  FieldDef,
  Project,
  Status,
  TriggerType,
} from '../../../api/generated';
import { i18n } from '../../../i18n';
import {
  buildBuiltInProperty,
  buildTaskProperties,
  type TaskProperty,
} from '../../tasks/services/taskProperties';

/** The `assign` value that stands for the task's creator. */
export const TASK_CREATOR = 'creator';

const IMPLIED_PROPERTY_IDS: Partial<Record<TriggerType | ActionType, string>> = {
  status_changed: 'statusId',
  set_status: 'statusId',
  assign: 'assigneeIds',
};

const t = i18n.getFixedT(null, 'automations');

export interface AutomationContext {
  project: Project;
  properties: TaskProperty[];
  getMember: (userId: string) => { displayName: string };
}

export function buildAutomationProperties(
  projectId: string,
  statuses: Status[],
  fields: FieldDef[],
): TaskProperty[] {
  return [
    ...buildTaskProperties(projectId, statuses, fields),
    buildBuiltInProperty('title', projectId),
    buildBuiltInProperty('description', projectId),
  ];
}

/** Returns the property that a trigger, condition or action reads or writes, if it has one. */
export function findClauseProperty(
  clause: { type?: TriggerType | ActionType; fieldId: string | null },
  properties: readonly TaskProperty[],
): TaskProperty | undefined {
  const propertyId = (clause.type && IMPLIED_PROPERTY_IDS[clause.type]) ?? clause.fieldId;
  return properties.find(({ id }) => id === propertyId);
}

export function listOperators(property: TaskProperty): ConditionOperator[] {
  if (property.type === 'checkbox') return ['eq'];
  if (property.type === 'status' || property.id === 'title') return ['eq', 'neq'];
  const isOrdered = ['number', 'date', 'priority'].includes(property.type);
  return isOrdered ? ['eq', 'neq', 'gt', 'lt', 'empty'] : ['eq', 'neq', 'empty'];
}

export function getOperatorLabel(operator: ConditionOperator, property?: TaskProperty): string {
  const type = property?.type;
  if (operator === 'gt' || operator === 'lt') {
    return t(`comparisons.${type === 'date' || type === 'priority' ? type : 'number'}.${operator}`);
  }
  return t(`operators.${type === 'assignees' ? 'list' : 'scalar'}.${operator}`);
}
