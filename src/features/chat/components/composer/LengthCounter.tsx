import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/AppText';
import { InlineError } from '../../../../components/InlineError';
import { ENCODED_MENTION_LENGTH } from '../../services/mentions';
import { MAX_MESSAGE_LENGTH } from '../../services/messageRules';

const COUNTDOWN_LENGTH = 200;

interface LengthCounterProps {
  remainingLength: number;
  hasMentions: boolean;
}

export function LengthCounter({ remainingLength, hasMentions }: LengthCounterProps): ReactNode {
  const { t } = useTranslation('chat');
  if (remainingLength > COUNTDOWN_LENGTH) return null;

  // The count differs from the visible text, because the limit applies to the stored form.
  const addMentionNote = (text: string) =>
    hasMentions ? t('composer.withMentionLength', { text, length: ENCODED_MENTION_LENGTH }) : text;
  if (remainingLength < 0) {
    const message = t('composer.tooLong', { count: -remainingLength, limit: MAX_MESSAGE_LENGTH });
    return <InlineError message={addMentionNote(message)} />;
  }
  return (
    <AppText variant="secondary" align="right">
      {addMentionNote(t('composer.remaining', { count: remainingLength }))}
    </AppText>
  );
}
