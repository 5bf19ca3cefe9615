import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Message } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { spacing } from '../../../theme';
import { useMessagePreviewText } from '../hooks/useMessagePreviewText';
import { MessageAvatar } from './message/MessageAvatar';
import { MessageHeader } from './message/MessageHeader';

interface MessagePreviewProps {
  message: Message;
  style?: StyleProp<ViewStyle>;
}

/** A message's sender, time and first two lines, with no controls. */
export function MessagePreview({ message, style }: MessagePreviewProps): ReactNode {
  const { t } = useTranslation('chat');
  const getPreviewText = useMessagePreviewText();
  const fileNames = message.attachments.map((attachment) => attachment.name).join(', ');
  return (
    <View style={[styles.preview, style]}>
      <MessageAvatar message={message} />
      <View style={styles.content}>
        <MessageHeader message={{ ...message, pinnedAt: null }} hasDate />
        <AppText numberOfLines={2}>
          {getPreviewText(message.text) || fileNames || t('reference.task')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1 },
});
