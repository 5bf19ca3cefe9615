import type { Priority } from '../../../api/generated';
import { i18n } from '../../../i18n';
import { formatDueDate, formatShortDate } from '../../../utils/dates';
import { getLengthError } from '../../../utils/validation';
import { formatNumber, formatNumberInput, parseNumber } from './numberText';
import {
  getTextSchema,
  getValueIds,
  isValueEmpty,
  type TaskProperty,
  type TaskValue,
} from './taskProperties';

/** A double holds this many decimal digits exactly. */
const MAX_DIGIT_COUNT = 15;

const t = i18n.getFixedT(null, 'tasks');

type ParseResult = { value: TaskValue; error?: undefined } | { error: string };

/** Converts what was typed into a text or number property's value, or into the user's error. */
export function parsePropertyInput(property: TaskProperty, text: string): ParseResult {
  const trimmedText = text.trim();
  if (property.type === 'number') {
    return parseNumberInput(trimmedText);
  }
  const value = property.id === 'title' ? trimmedText.replace(/\s*\n\s*/g, ' ') : trimmedText;
  const error = getLengthError(value, getTextSchema(property));
  return error ? { error } : { value };
}

function parseNumberInput(text: string): ParseResult {
  if (text === '') {
    return { value: null };
  }
  const value = parseNumber(text);
  if (value === null) {
    return { error: t('value.notANumber') };
  }
  return Math.abs(value) < 10 ** MAX_DIGIT_COUNT
    ? { value }
    : { error: t('value.numberTooLong', { limit: MAX_DIGIT_COUNT }) };
}

export function formatPropertyInput(value: TaskValue): string {
  return typeof value === 'number' ? formatNumberInput(value) : String(value ?? '');
}

/** Returns the value in words, or an empty string for an empty value. */
export function formatPropertyValue(
  property: TaskProperty,
  value: TaskValue,
  getMember: (userId: string) => { displayName: string },
): string {
  if (isValueEmpty(property, value)) {
    return '';
  }
  switch (property.type) {
    case 'status':
      return property.statuses.find(({ id }) => id === value)?.name ?? '';
    case 'priority':
      return t(`priorities.${value as Priority}`);
    case 'assignees':
    case 'person':
      return getValueIds(value)
        .map((userId) => getMember(userId).displayName)
        .join(', ');
    case 'date':
      return (property.id === 'dueDate' ? formatDueDate : formatShortDate)(String(value));
    case 'number':
      return formatNumber(Number(value));
    case 'checkbox':
      return t('value.checked');
    case 'select':
    case 'text':
      return String(value);
  }
}
