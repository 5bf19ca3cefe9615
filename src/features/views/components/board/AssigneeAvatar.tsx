import type { ReactNode } from 'react';

import { IconTile } from '../../../../components/IconTile';
import { MemberAvatar } from '../../../members/components/MemberAvatar';
import { UNASSIGNED_COLUMN_ID } from '../../services/boardColumns';

export function AssigneeAvatar({ columnId, size }: { columnId: string; size: number }): ReactNode {
  if (columnId === UNASSIGNED_COLUMN_ID) return <IconTile icon="person-outline" size={size} />;
  return <MemberAvatar userId={columnId} size={size} />;
}
