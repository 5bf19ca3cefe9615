import { ApiError } from '../../../api/ApiError';
import { getErrorText } from '../../../i18n';

/** Returns the user's text for a server error that concerns a form's `name`. */
export function getNameErrorText(error: unknown): string | undefined {
  return error instanceof ApiError && error.fieldErrors.name ? getErrorText(error) : undefined;
}
