import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '../../../api/generated';
import { Chip } from '../../../components/Chip';
import { ChipField } from './ChipField';

export type AssignableRole = Exclude<Role, 'owner'>;

const ASSIGNABLE_ROLES: AssignableRole[] = ['member', 'admin', 'guest'];

interface RoleFieldProps {
  value: AssignableRole;
  onChange: (role: AssignableRole) => void;
}

export function RoleField({ value, onChange }: RoleFieldProps): ReactNode {
  const { t } = useTranslation('members');
  return (
    <ChipField role="radiogroup" label={t('role')} hint={t(`roleDescriptions.${value}`)}>
      {ASSIGNABLE_ROLES.map((role) => (
        <Chip
          key={role}
          role="radio"
          label={t(`roles.${role}`)}
          isSelected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </ChipField>
  );
}
