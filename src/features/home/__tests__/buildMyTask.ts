import { addDays } from 'date-fns';

import { buildTask, USER_ID } from '../../../testing';
import { formatCalendarDate } from '../../../utils/dates';

export function buildMyTask(title, dueDayOffset, overrides = {}) {
  const dueDate =
    dueDayOffset === null ? null : formatCalendarDate(addDays(new Date(), dueDayOffset));
  return buildTask({ title, dueDate, assigneeIds: [USER_ID], ...overrides });
}
