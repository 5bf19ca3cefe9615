import type {
  ActionType,
  Automation,
  AutomationCondition,
  TriggerType,
} from '../../../api/generated';
import { AutomationActionSchema } from '../../../api/generated/schemas.gen';
import { i18n } from '../../../i18n';
import { getLengthError } from '../../../utils/validation';
import { formatPropertyInput, parsePropertyInput } from '../../tasks/services/propertyText';
import type { TaskProperty } from '../../tasks/services/taskProperties';
import { findClauseProperty, TASK_CREATOR } from './automationProperties';

export type AutomationDefinition = Pick<Automation, 'trigger' | 'condition' | 'action'>;

export type ClauseValue = AutomationCondition['value'];

export interface ClauseDraft {
  fieldId: string | null;
  /** While a number is being edited, this is the typed text. */
  value: ClauseValue;
}

/** An automation that may be incomplete. */
export interface AutomationDraft {
  trigger: ClauseDraft & { type: TriggerType };
  condition: AutomationCondition | null;
  action: ClauseDraft & { type: ActionType };
}

interface ParsedDraft {
  /** Undefined when there is an error. */
  definition?: AutomationDefinition;
  errors: Partial<Record<keyof AutomationDefinition, string>>;
}

interface ParsedValue {
  value: ClauseValue;
  error?: string;
}

export const NEW_AUTOMATION_DRAFT: AutomationDraft = {
  trigger: { type: 'status_changed', fieldId: null, value: null },
  condition: null,
  action: { type: 'assign', fieldId: null, value: TASK_CREATOR },
};

const MESSAGE_SCHEMA = { ...AutomationActionSchema.properties.value.anyOf[0], minLength: 1 };
const NO_VALUE: ParsedValue = { value: null };

const t = i18n.getFixedT(null, 'automations');

export function buildAutomationDraft({
  trigger,
  condition,
  action,
}: AutomationDefinition): AutomationDraft {
  const { type, fieldId, toValue } = trigger;
  return { trigger: { type, fieldId, value: toValue }, condition, action };
}

export function parseAutomationDraft(
  draft: AutomationDraft,
  properties: TaskProperty[],
): ParsedDraft {
  const trigger = ['status_changed', 'field_changed'].includes(draft.trigger.type)
    ? parseClauseValue(draft.trigger, properties)
    : NO_VALUE;
  const condition =
    draft.condition && draft.condition.op !== 'empty'
      ? requireValue(parseClauseValue(draft.condition, properties))
      : NO_VALUE;
  const action =
    draft.action.type === 'post_to_chat'
      ? parseMessage(draft.action)
      : requireValue(parseClauseValue(draft.action, properties));

  const errors = { trigger: trigger.error, condition: condition.error, action: action.error };
  if (action.value === null || Object.values(errors).some(Boolean)) return { errors };
  const definition = {
    trigger: { type: draft.trigger.type, fieldId: draft.trigger.fieldId, toValue: trigger.value },
    condition: draft.condition && { ...draft.condition, value: condition.value },
    action: { ...draft.action, value: action.value },
  };
  return { definition, errors };
}

function parseClauseValue(clause: ClauseDraft, properties: TaskProperty[]): ParsedValue {
  const property = findClauseProperty(clause, properties);
  if (!property) return { value: null, error: t('builder.fieldRequired') };
  if (isDeletedChoice(property, clause.value)) {
    return { value: null, error: t('builder.valueDeleted') };
  }
  if (property.type !== 'text' && property.type !== 'number') return { value: clause.value };

  const text = formatPropertyInput(clause.value);
  if (text.trim() === '') return NO_VALUE;
  const result = parsePropertyInput(property, text);
  // Only assignees are a list, and they are not typed.
  return result.error === undefined
    ? { value: result.value as ClauseValue }
    : { value: null, error: result.error };
}

function isDeletedChoice({ type, statuses, options }: TaskProperty, value: ClauseValue): boolean {
  if (typeof value !== 'string') return false;
  if (type === 'status') return !statuses.some(({ id }) => id === value);
  return type === 'select' && !options.includes(value);
}

function parseMessage(clause: ClauseDraft): ParsedValue {
  const value = formatPropertyInput(clause.value).trim();
  return { value, error: getLengthError(value, MESSAGE_SCHEMA) };
}

function requireValue({ value, error }: ParsedValue): ParsedValue {
  return { value, error: error ?? (value === null ? t('builder.valueRequired') : undefined) };
}
