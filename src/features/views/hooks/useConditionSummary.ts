import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { parseNumber } from '../../tasks/services/numberText';
import { isConditionActive, type ActiveCondition } from '../services/taskFilter';
import { useFilterChoices } from './useFilterChoices';

/** Returns the condition in words, or an empty string when it is blank. */
export function useConditionSummary({ property, condition }: ActiveCondition): string {
  const { t } = useTranslation('views');
  const options = useFilterChoices(property);
  if (!isConditionActive(condition)) return '';

  switch (condition.type) {
    case 'text':
      return t('filter.quotedText', { text: condition.text.trim() });
    case 'range':
      return compact([
        parseNumber(condition.min) !== null && t('filter.minSummary', { min: condition.min }),
        parseNumber(condition.max) !== null && t('filter.maxSummary', { max: condition.max }),
      ]).join(', ');
    case 'choices':
      return condition.choices
        .map(
          (choice) =>
            options.find(({ value }) => value === choice)?.label ?? t('filter.removedChoice'),
        )
        .join(', ');
  }
}
