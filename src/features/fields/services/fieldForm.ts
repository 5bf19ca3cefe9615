import type { FieldDef, FieldPatch, FieldType, Task } from '../../../api/generated';

export interface OptionDraft {
  text: string;
  /** The saved option that this one edits, or null for a new option. */
  originalText: string | null;
}

export interface FieldFormValues {
  name: string;
  type: FieldType;
  options: OptionDraft[];
}

export const NEW_OPTION: OptionDraft = { text: '', originalText: null };

export function buildFormValues(field: FieldDef | undefined): FieldFormValues {
  return {
    name: field?.name ?? '',
    type: field?.type ?? 'text',
    options: field?.options.map((text) => ({ text, originalText: text })) ?? [NEW_OPTION],
  };
}

/** A new option that was left blank is dropped. */
export function getOptionTexts({ type, options }: FieldFormValues): string[] {
  return type === 'select' ? options.map(({ text }) => text.trim()).filter(Boolean) : [];
}

export function buildOptionsPatch(values: FieldFormValues): FieldPatch {
  const renamedEntries = values.options.flatMap(({ text, originalText }) =>
    originalText === null || originalText === text.trim()
      ? []
      : [[originalText, text.trim()] as const],
  );
  return { options: getOptionTexts(values), renamedOptions: Object.fromEntries(renamedEntries) };
}

/** Counts the tasks whose value is an option that `options` no longer keeps. */
export function countTasksLosingOption(
  tasks: readonly Task[],
  fieldId: string,
  options: readonly OptionDraft[],
): number {
  const keptTexts = new Set<unknown>(options.map(({ originalText }) => originalText));
  return tasks.filter(
    ({ customValues }) => fieldId in customValues && !keptTexts.has(customValues[fieldId]),
  ).length;
}
