import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { spacing } from '../../../../theme';
import { useConversationLabels } from '../../hooks/useConversationLabels';
import { ConversationIcon } from '../ConversationIcon';

function getKindLabelKey({ kind, isPrivate }: Conversation) {
  if (kind === 'direct') return 'directMessage';
  if (kind === 'project') return 'details.projectChat';
  return isPrivate ? 'details.privateChannel' : 'details.publicChannel';
}

export function ConversationSummary({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('conversations');
  const { label } = useConversationLabels(conversation);
  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <ConversationIcon conversation={conversation} size={48} />
        <View style={styles.texts}>
          <AppText variant="section" numberOfLines={3}>
            {label}
          </AppText>
          <AppText variant="secondary">{t(getKindLabelKey(conversation))}</AppText>
        </View>
      </View>
      {conversation.topic !== '' && <AppText selectable>{conversation.topic}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
