import type { Automation } from '../../../api/generated';
import { i18n } from '../../../i18n';
import { formatRelativeTime } from '../../../utils/dates';

/** The server disables an automation after this many failures in a row. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

const t = i18n.getFixedT(null, 'automations');

export function isDisabledByFailures(automation: Automation): boolean {
  return automation.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT;
}

export function describeLastRun({ lastRunAt, runCount }: Automation): string {
  if (lastRunAt === null) return t('status.neverRan');
  return t('status.lastRan', { time: formatRelativeTime(lastRunAt), count: runCount });
}

export function describeLastError(automation: Automation): string | null {
  const { lastError: reason, consecutiveFailureCount: count } = automation;
  if (reason === null) return null;
  if (isDisabledByFailures(automation)) return t('status.disabled', { count, reason });
  return t(count > 0 ? 'status.failed' : 'status.invalid', { reason });
}
