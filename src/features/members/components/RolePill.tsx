import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '../../../api/generated';
import { Pill } from '../../../components/Pill';
import type { Tone } from '../../../theme';

const ROLE_TONES: Record<Role, Tone> = {
  owner: 'orange',
  admin: 'blue',
  member: 'gray',
  guest: 'yellow',
};

export function RolePill({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation('members');
  return <Pill label={t(`roles.${role}`)} tone={ROLE_TONES[role]} />;
}
