import { getBackoffDelay } from '../backoff';

const MAX_ATTEMPT_COUNT = 6;

/** Counts each outbox entry's consecutive transient failures and times its next attempt. */
export class RetrySchedule {
  private readonly failureCounts = new Map<string, number>();
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(private readonly onRetryDue: () => void) {}

  isWaiting(entryId: string): boolean {
    return this.timers.has(entryId);
  }

  /** Records a failure. Returns false when the entry has used all its attempts. */
  scheduleRetry(entryId: string): boolean {
    const failureCount = (this.failureCounts.get(entryId) ?? 0) + 1;
    if (failureCount >= MAX_ATTEMPT_COUNT) {
      this.failureCounts.delete(entryId);
      return false;
    }
    this.failureCounts.set(entryId, failureCount);
    const timer = setTimeout(() => {
      this.timers.delete(entryId);
      this.onRetryDue();
    }, getBackoffDelay(failureCount));
    this.timers.set(entryId, timer);
    return true;
  }

  recordSuccess(entryId: string): void {
    this.failureCounts.delete(entryId);
  }

  reset(): void {
    this.timers.forEach((timer) => clearTimeout(timer));
    this.timers.clear();
    this.failureCounts.clear();
  }
}
