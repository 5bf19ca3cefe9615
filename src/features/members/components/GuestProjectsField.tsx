import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { useActiveProjects } from '../../../contexts/useActiveProjects';
import { ChipField } from './ChipField';

interface GuestProjectsFieldProps {
  projectIds: string[];
  error?: string;
  onChange: (projectIds: string[]) => void;
}

export function GuestProjectsField({
  projectIds,
  error,
  onChange,
}: GuestProjectsFieldProps): ReactNode {
  const { t } = useTranslation('members');
  const projects = useActiveProjects();
  return (
    <ChipField
      role="group"
      label={t('invite.projects')}
      hint={projects.length === 0 ? t('invite.noProjects') : undefined}
      error={error}
    >
      {projects.map(({ id, name, isPrivate }) => (
        <Chip
          key={id}
          label={name}
          trailingIcon={isPrivate ? 'lock-closed' : undefined}
          isSelected={projectIds.includes(id)}
          onPress={() => onChange(xor(projectIds, [id]))}
        />
      ))}
    </ChipField>
  );
}
