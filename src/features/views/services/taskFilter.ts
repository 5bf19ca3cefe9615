import { compact, omit } from 'es-toolkit';

import type { Task } from '../../../api/generated';
import { getDayOffset } from '../../../utils/dates';
import { matchesSearchQuery, normalizeSearchText } from '../../../utils/text';
import { parseNumber } from '../../tasks/services/numberText';
import {
  getPropertyValue,
  getValueIds,
  isValueEmpty,
  type TaskProperty,
} from '../../tasks/services/taskProperties';

/** The choice that matches an empty value. No option, status id or user id is empty. */
export const EMPTY_CHOICE = '';
export const DATE_RANGES = ['past', 'today', 'nextSevenDays', 'later'] as const;
const UPCOMING_DAY_COUNT = 7;

export type PropertyCondition =
  /** Matches any of `choices`: ids, options, date ranges or `EMPTY_CHOICE`. */
  | { type: 'choices'; choices: string[] }
  | { type: 'text'; text: string }
  /** The inclusive bounds as typed. One that is not a number does not restrict. */
  | { type: 'range'; min: string; max: string };

/** A task passes when it contains every word of `text` and meets every condition. */
export interface TaskFilter {
  text: string;
  conditionsByPropertyId: Record<string, PropertyCondition>;
}

export interface ActiveCondition {
  property: TaskProperty;
  condition: PropertyCondition;
}

export const EMPTY_FILTER: TaskFilter = { text: '', conditionsByPropertyId: {} };

export function getCondition(filter: TaskFilter, property: TaskProperty): PropertyCondition {
  const condition = filter.conditionsByPropertyId[property.id];
  if (condition) return condition;
  if (property.type === 'text') return { type: 'text', text: '' };
  if (property.type === 'number') return { type: 'range', min: '', max: '' };
  return { type: 'choices', choices: [] };
}

/** A null `condition` removes the property's condition. */
export function replaceCondition(
  filter: TaskFilter,
  propertyId: string,
  condition: PropertyCondition | null,
): TaskFilter {
  const conditionsByPropertyId = condition
    ? { ...filter.conditionsByPropertyId, [propertyId]: condition }
    : omit(filter.conditionsByPropertyId, [propertyId]);
  return { ...filter, conditionsByPropertyId };
}

/** Omits blank conditions, and those on a field that has since been deleted. */
export function getActiveConditions(
  filter: TaskFilter,
  properties: TaskProperty[],
): ActiveCondition[] {
  return properties
    .map((property) => ({ property, condition: getCondition(filter, property) }))
    .filter(({ condition }) => isConditionActive(condition));
}

export function isConditionActive(condition: PropertyCondition): boolean {
  switch (condition.type) {
    case 'choices':
      return condition.choices.length > 0;
    case 'text':
      return condition.text.trim() !== '';
    case 'range':
      return parseNumber(condition.min) !== null || parseNumber(condition.max) !== null;
  }
}

export function countActiveCriteria(filter: TaskFilter, properties: TaskProperty[]): number {
  return getActiveConditions(filter, properties).length + (filter.text.trim() === '' ? 0 : 1);
}

export function filterTasks<Row extends Task>(
  tasks: Row[],
  filter: TaskFilter,
  properties: TaskProperty[],
): Row[] {
  const words = compact(normalizeSearchText(filter.text).split(/\s+/));
  const predicates = [
    ...getActiveConditions(filter, properties).map(createPredicate),
    ...words.map((word) => (task: Task) => getSearchText(task).includes(word)),
  ];
  return tasks.filter((task) => predicates.every((predicate) => predicate(task)));
}

function createPredicate({ property, condition }: ActiveCondition): (task: Task) => boolean {
  switch (condition.type) {
    case 'choices':
      return (task) =>
        getTaskChoices(task, property).some((choice) => condition.choices.includes(choice));
    case 'text':
      return (task) =>
        matchesSearchQuery(String(getPropertyValue(task, property.id) ?? ''), condition.text);
    case 'range': {
      const min = parseNumber(condition.min) ?? -Infinity;
      const max = parseNumber(condition.max) ?? Infinity;
      return (task) => {
        const value = getPropertyValue(task, property.id);
        return typeof value === 'number' && value >= min && value <= max;
      };
    }
  }
}

function getTaskChoices(task: Task, property: TaskProperty): string[] {
  const value = getPropertyValue(task, property.id);
  if (isValueEmpty(property, value)) return [EMPTY_CHOICE];
  if (property.type !== 'date') return getValueIds(value);

  const dayOffset = getDayOffset(String(value));
  // For the due date, `past` means overdue, which a completed task is not.
  if (dayOffset < 0) return property.id === 'dueDate' && task.completedAt ? [] : ['past'];
  if (dayOffset === 0) return ['today', 'nextSevenDays'];
  return dayOffset <= UPCOMING_DAY_COUNT ? ['nextSevenDays'] : ['later'];
}

// Normalizing every description on each keystroke would block typing in a large project.
const searchTextCache = new WeakMap<Task, string>();

function getSearchText(task: Task): string {
  const text =
    searchTextCache.get(task) ?? normalizeSearchText(`${task.title} ${task.description}`);
  searchTextCache.set(task, text);
  return text;
}
