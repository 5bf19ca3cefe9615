import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/AppText';
import { InlineError } from '../../../../components/InlineError';
import { MAX_MESSAGE_LENGTH } from '../../services/messageRules';

const COUNTDOWN_LENGTH = 200;

export function LengthCounter({ remainingLength }: { remainingLength: number }): ReactNode {
  const { t } = useTranslation('chat');
  if (remainingLength > COUNTDOWN_LENGTH) return null;
  if (remainingLength < 0) {
    return (
      <InlineError
        message={t('composer.tooLong', { count: -remainingLength, limit: MAX_MESSAGE_LENGTH })}
      />
    );
  }
  return (
    <AppText variant="secondary" align="right">
      {t('composer.remaining', { count: remainingLength })}
    </AppText>
  );
}
