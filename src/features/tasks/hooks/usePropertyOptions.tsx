import { useTranslation } from 'react-i18next';

import type { Option } from '../../../components/OptionList';
import { MemberAvatar } from '../../members/components/MemberAvatar';
import { useAssignableMembers } from '../../projects/hooks/useAssignableMembers';
import { PriorityPill } from '../components/PriorityPill';
import { buildStatusOptions } from '../../projects/components/StatusPill';
import { PRIORITIES } from '../services/priorities';
import type { TaskProperty } from '../services/taskProperties';

/** Returns the choices of a property, or none when its values are typed. */
export function usePropertyOptions(property: TaskProperty): Option[] {
  const { t } = useTranslation('tasks');
  const members = useAssignableMembers(property.projectId);
  switch (property.type) {
    case 'status':
      return buildStatusOptions(property.statuses);
    case 'priority':
      return PRIORITIES.map((priority) => ({
        value: priority,
        label: t(`priorities.${priority}`),
        content: priority === 'none' ? undefined : <PriorityPill priority={priority} />,
      }));
    case 'assignees':
    case 'person':
      return members.map(({ userId, displayName }) => ({
        value: userId,
        label: displayName,
        leading: <MemberAvatar userId={userId} size={28} />,
      }));
    default:
      return property.options.map((option) => ({ value: option, label: option }));
  }
}
