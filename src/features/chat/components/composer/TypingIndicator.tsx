import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { MAX_BAR_FONT_SCALE, spacing } from '../../../../theme';
import { useMemberName } from '../../hooks/useMemberName';
import { useTypingUserIds } from '../../hooks/useTyping';

const NO_BREAK_SPACE = '\u00A0';

interface TypingIndicatorProps {
  conversationId: string;
  parentId: string | null;
}

/** Keeps its line while nobody types, so that the messages above it do not move. */
export function TypingIndicator({ conversationId, parentId }: TypingIndicatorProps): ReactNode {
  const { t } = useTranslation('chat');
  const getName = useMemberName();
  const names = useTypingUserIds(conversationId, parentId).map(getName);
  const [first, second] = names;

  function getText() {
    if (first === undefined) return NO_BREAK_SPACE;
    if (second === undefined) return t('typing.single', { first });
    return names.length === 2 ? t('typing.pair', { first, second }) : t('typing.several');
  }

  return (
    <AppText
      variant="secondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      aria-hidden={names.length === 0}
      style={styles.text}
    >
      {getText()}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.xs },
});
