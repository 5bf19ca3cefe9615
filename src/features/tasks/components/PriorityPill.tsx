import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Priority } from '../../../api/generated';
import { Pill } from '../../../components/Pill';

const PRIORITY_TONES = { low: 'gray', medium: 'yellow', high: 'red' } as const;

/** Renders nothing for the priority `none`. */
export function PriorityPill({ priority }: { priority: Priority }): ReactNode {
  const { t } = useTranslation('tasks');
  if (priority === 'none') {
    return null;
  }
  return <Pill label={t(`priorities.${priority}`)} tone={PRIORITY_TONES[priority]} icon="flag" />;
}
