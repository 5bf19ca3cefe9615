import type { Priority } from '../../../api/generated';

/** Highest first. */
export const PRIORITIES: Priority[] = ['high', 'medium', 'low', 'none'];
