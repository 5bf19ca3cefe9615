import { i18n } from '../i18n';
import { countCodePoints } from './text';

/** A string property of a generated JSON schema. */
export interface TextSchema {
  readonly type?: string;
  readonly minLength?: number;
  readonly maxLength?: number;
}

/** Returns the user's error text, or undefined when `text` is within the limits of `schema`. */
export function getLengthError(text: string, schema: TextSchema): string | undefined {
  const { minLength = 0, maxLength = Infinity } = schema;
  const length = countCodePoints(text);
  if (length > maxLength) return i18n.t('input.tooLong', { limit: maxLength });
  if (length >= minLength) return undefined;
  return minLength === 1
    ? i18n.t('input.required')
    : i18n.t('input.tooShort', { limit: minLength });
}
