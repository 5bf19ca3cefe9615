import { useTranslation } from 'react-i18next';

import { AnonymousAvatar } from '../../../components/Avatar';
import type { Option } from '../../../components/OptionList';
import { usePropertyOptions } from '../../tasks/hooks/usePropertyOptions';
import type { TaskProperty } from '../../tasks/services/taskProperties';
import { DATE_RANGES, EMPTY_CHOICE } from '../services/taskFilter';

/** Returns what a `choices` condition on `property` can select. */
export function useFilterChoices(property: TaskProperty): Option[] {
  const { t } = useTranslation('views');
  const options = usePropertyOptions(property);

  switch (property.type) {
    case 'status':
      return options;
    case 'priority':
      return options.map((option) =>
        option.value === 'none' ? { ...option, value: EMPTY_CHOICE } : option,
      );
    case 'assignees':
      return [
        {
          value: EMPTY_CHOICE,
          label: t('board.unassigned'),
          leading: <AnonymousAvatar size={28} />,
        },
        ...options,
      ];
    case 'checkbox':
      return [
        { value: String(true), label: t('filter.checked') },
        { value: EMPTY_CHOICE, label: t('filter.unchecked') },
      ];
    case 'date':
      return [
        ...DATE_RANGES.map((range) => ({
          value: range,
          label:
            range === 'past' && property.id === 'dueDate'
              ? t('filter.overdue')
              : t(`filter.dateRanges.${range}`),
        })),
        { value: EMPTY_CHOICE, label: t('filter.noDate') },
      ];
    default:
      return [...options, { value: EMPTY_CHOICE, label: t('filter.emptyValue') }];
  }
}
