import type { ReactNode } from 'react';

import type { Status } from '../../../api/generated';
import { Pill } from '../../../components/Pill';

export function StatusPill({ status }: { status: Status }): ReactNode {
  return <Pill label={status.name} tone={status.color} />;
}
