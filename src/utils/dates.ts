import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';

import { i18n } from '../i18n';

// Every `isoDate` is a timestamp or a calendar date (YYYY-MM-DD). `parseISO` reads a calendar date
// as local midnight, whereas `new Date` reads it as UTC and shifts the day west of Greenwich.

const DAYS_PER_WEEK = 7;
const TIME_PATTERN = getCalendars()[0].uses24hourClock === false ? 'h:mm a' : 'HH:mm';

/** Returns the calendar days from `now` to `isoDate`; negative in the past. */
export function getDayOffset(isoDate: string, now = new Date()): number {
  return differenceInCalendarDays(parseISO(isoDate), now);
}

function getAdjacentDayName(dayOffset: number): string | undefined {
  if (dayOffset === 0) return i18n.t('dates.today');
  if (dayOffset === 1) return i18n.t('dates.tomorrow');
  if (dayOffset === -1) return i18n.t('dates.yesterday');
  return undefined;
}

/** "2027-01-18", in the device's time zone. */
export function formatCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** "18 Jan", or "18 Jan 2028" in another year. */
export function formatShortDate(isoDate: string, now = new Date()): string {
  const date = parseISO(isoDate);
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "Yesterday", "Today", "Tomorrow", a weekday within the next six days, else "18 Jan". */
export function formatDueDate(isoDate: string, now = new Date()): string {
  const dayOffset = getDayOffset(isoDate, now);
  if (dayOffset > 1 && dayOffset < DAYS_PER_WEEK) return format(parseISO(isoDate), 'EEEE');
  return getAdjacentDayName(dayOffset) ?? formatShortDate(isoDate, now);
}

/** "Today", "Yesterday", else "Friday 8 January". */
export function formatDayLabel(isoDate: string, now = new Date()): string {
  const date = parseISO(isoDate);
  const pattern = isSameYear(date, now) ? 'EEEE d MMMM' : 'd MMMM yyyy';
  return getAdjacentDayName(getDayOffset(isoDate, now)) ?? format(date, pattern);
}

/** "09:12" or "9:12 AM", as the device's clock is set. */
export function formatTime(isoDate: string): string {
  return format(parseISO(isoDate), TIME_PATTERN);
}

/** "Today at 09:12", "4 Jan at 09:12". */
export function formatDateTime(isoDate: string, now = new Date()): string {
  const day = getAdjacentDayName(getDayOffset(isoDate, now)) ?? formatShortDate(isoDate, now);
  return i18n.t('dates.dayAndTime', { day, time: formatTime(isoDate) });
}

/** "just now", "12 minutes ago", "in 5 days". */
export function formatRelativeTime(isoDate: string, now = new Date()): string {
  const date = parseISO(isoDate);
  if (differenceInMinutes(now, date) === 0) return i18n.t('dates.justNow');
  return formatDistanceStrict(date, now, { addSuffix: true });
}

/** "now", "5 min", "2 h", "Tue", else "4 Jan". */
export function formatShortRelativeTime(isoDate: string, now = new Date()): string {
  const date = parseISO(isoDate);
  const minuteCount = differenceInMinutes(now, date);
  const hourCount = differenceInHours(now, date);
  if (minuteCount < 1) return i18n.t('dates.now');
  if (hourCount < 1) return i18n.t('dates.minutes', { count: minuteCount });
  if (hourCount < 24) return i18n.t('dates.hours', { count: hourCount });
  if (getDayOffset(isoDate, now) > -DAYS_PER_WEEK) return format(date, 'EEE');
  return formatShortDate(isoDate, now);
}
