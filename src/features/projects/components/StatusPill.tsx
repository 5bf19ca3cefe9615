import type { ReactNode } from 'react';

import type { Status } from '../../../api/generated';
import type { Option } from '../../../components/OptionList';
import { Pill } from '../../../components/Pill';

export function StatusPill({ status }: { status: Status }): ReactNode {
  return <Pill label={status.name} tone={status.color} />;
}

export function buildStatusOptions(statuses: Status[]): Option[] {
  return statuses.map((status) => ({
    value: status.id,
    label: status.name,
    content: <StatusPill status={status} />,
  }));
}
