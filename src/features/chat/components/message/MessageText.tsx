import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { useUser } from '../../../../contexts/SessionContext';
import { fontFamilies, radius, spacing, useTheme } from '../../../../theme';
import { useMemberName } from '../../hooks/useMemberName';
import { isEmojiOnly } from '../../services/emoji';
import { parseMessageText, type SpanStyle, type TextSpan } from '../../services/parseMessageText';
import { MessageLink } from './MessageLink';

interface MessageTextProps {
  text: string;
  isEdited?: boolean;
  isMuted?: boolean;
}

export function MessageText({ text, isEdited, isMuted }: MessageTextProps): ReactNode {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const editedMark = isEdited && <AppText variant="secondary"> {t('message.edited')}</AppText>;

  if (isEmojiOnly(text)) {
    return (
      <View style={styles.emojiRow}>
        <AppText style={styles.largeEmoji}>{text}</AppText>
        {editedMark}
      </View>
    );
  }

  const codeBlockStyle = [
    styles.code,
    styles.codeBlock,
    { backgroundColor: colors.card, borderColor: colors.border },
  ];
  return parseMessageText(text).map((block, blockIndex, blocks) => (
    <AppText
      key={blockIndex}
      color={isMuted ? 'textMuted' : 'textBody'}
      style={block.kind === 'code' && codeBlockStyle}
    >
      {block.kind === 'code'
        ? block.text
        : block.spans.map((span, spanIndex) => <Span key={spanIndex} span={span} />)}
      {blockIndex === blocks.length - 1 && editedMark}
    </AppText>
  ));
}

function Span({ span }: { span: TextSpan }) {
  const { colors } = useTheme();
  const style = [{ fontFamily: getFontFamily(span) }, span.isStruck && styles.struck];
  switch (span.kind) {
    case 'mention':
      return <Mention userId={span.userId} />;
    case 'link':
      return <MessageLink url={span.url} text={span.text} />;
    case 'code':
      return (
        <Text style={[style, styles.code, { backgroundColor: colors.fill }]}>{span.text}</Text>
      );
    case 'text':
      return <Text style={style}>{span.text}</Text>;
  }
}

function Mention({ userId }: { userId: string }) {
  const { colors } = useTheme();
  const getName = useMemberName();
  const isOwn = useUser().id === userId;
  return (
    <AppText
      weight="semibold"
      color="accentText"
      style={isOwn && { backgroundColor: colors.accentTint }}
    >
      @{getName(userId)}
    </AppText>
  );
}

function getFontFamily({ isBold, isItalic }: SpanStyle): string {
  if (isBold) return isItalic ? fontFamilies.boldItalic : fontFamilies.bold;
  return isItalic ? fontFamilies.italic : fontFamilies.regular;
}

const styles = StyleSheet.create({
  emojiRow: { flexDirection: 'row', alignItems: 'baseline' },
  largeEmoji: { flexShrink: 1, fontSize: 36, lineHeight: 46 },
  struck: { textDecorationLine: 'line-through' },
  code: { fontFamily: fontFamilies.monospace, fontSize: 13.5 },
  codeBlock: {
    marginVertical: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
