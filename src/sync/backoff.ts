import { random } from 'es-toolkit';

const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff. The jitter spreads out clients that failed at the same moment. */
export function getBackoffDelay(failureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS) * random(0.5, 1);
}
