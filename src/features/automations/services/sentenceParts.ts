import type { AutomationCondition } from '../../../api/generated';
import { i18n } from '../../../i18n';
import { formatShortDate } from '../../../utils/dates';
import { formatPropertyValue } from '../../tasks/services/propertyText';
import type { ClauseDraft, AutomationDraft } from './automationDraft';
import {
  findClauseProperty,
  getOperatorLabel,
  TASK_CREATOR,
  type AutomationContext,
} from './automationProperties';

/** Surrounds emphasized text. The server rejects this character, so no name contains it. */
const EMPHASIS_DELIMITER = '\u0000';
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

const t = i18n.getFixedT(null, 'automations');

interface SentenceContext extends AutomationContext {
  /** The names of deleted statuses and fields, by id. */
  deletedNames?: Record<string, string>;
}

/** Returns the parts of the sentence that describes `draft`. Those at odd indexes are emphasized. */
export function buildSentenceParts(draft: AutomationDraft, context: SentenceContext): string[] {
  const trigger = describeTrigger(draft.trigger, context);
  const action = describeAction(draft.action, context);
  const sentence = draft.condition
    ? t('sentence.withCondition', {
        trigger,
        condition: describeCondition(draft.condition, context),
        action,
      })
    : t('sentence.withoutCondition', { trigger, action });
  return sentence.split(EMPHASIS_DELIMITER);
}

function describeTrigger(trigger: AutomationDraft['trigger'], context: SentenceContext): string {
  if (trigger.type === 'task_created' || trigger.type === 'due_date_passed') {
    return emphasizeText(t(`sentence.${trigger.type}`));
  }
  const property = findClauseProperty(trigger, context.properties);
  const field = getFieldName(trigger, context);
  const value = emphasizeText(formatClauseValue(trigger, context));
  const isAnyValue = trigger.value === null || trigger.value === '';
  if (property?.type === 'assignees') {
    return isAnyValue
      ? emphasizeText(t('sentence.assigneesChange'))
      : t('sentence.assigned', { value });
  }
  if (isAnyValue) return emphasizeText(t('sentence.changes', { field }));
  return t(property?.type === 'checkbox' ? 'sentence.becomes' : 'sentence.changesTo', {
    field,
    value,
  });
}

function describeCondition(condition: AutomationCondition, context: SentenceContext): string {
  const property = findClauseProperty(condition, context.properties);
  const field = getFieldName(condition, context);
  const operator = getOperatorLabel(condition.op, property);
  if (condition.op === 'empty') return `${field} ${emphasizeText(operator)}`;
  return `${field} ${operator} ${emphasizeText(formatClauseValue(condition, context))}`;
}

function describeAction(action: AutomationDraft['action'], context: SentenceContext): string {
  return t(`sentence.${action.type}`, {
    field: emphasizeText(getFieldName(action, context)),
    value: emphasizeText(formatClauseValue(action, context)),
    chat: emphasizeText(t('sentence.chat', { name: context.project.name })),
  });
}

function getFieldName(clause: ClauseDraft, { properties, deletedNames }: SentenceContext): string {
  const property = findClauseProperty(clause, properties);
  if (!property) return deletedNames?.[clause.fieldId ?? ''] ?? t('sentence.blank');
  const builtInNames: Record<string, string> = t('sentence.properties', { returnObjects: true });
  return builtInNames[property.id] ?? property.name;
}

function formatClauseValue(clause: ClauseDraft, context: SentenceContext): string {
  const { value } = clause;
  const property = findClauseProperty(clause, context.properties);
  if (value === null || value === '') return t('sentence.blank');
  if (typeof value === 'boolean') return t(value ? 'values.checked' : 'values.unchecked');

  const text = String(value);
  if (!property) {
    // The type of a deleted field is unknown, but only a person's value is a UUID.
    return UUID_PATTERN.test(text) ? context.getMember(text).displayName : text;
  }
  if (property.type === 'assignees' && value === TASK_CREATOR) return t('sentence.creator');
  if (property.type === 'priority' && value === 'none') return t('values.noPriority');
  // An automation's date is fixed, so a relative name such as "Tomorrow" would mislead.
  if (property.type === 'date') return formatShortDate(text);
  if (property.type === 'number' && typeof value === 'string') return text;
  const formattedValue = formatPropertyValue(property, value, context.getMember);
  return formattedValue || (context.deletedNames?.[text] ?? t('sentence.blank'));
}

function emphasizeText(text: string): string {
  return EMPHASIS_DELIMITER + text + EMPHASIS_DELIMITER;
}
