import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Conversation } from '../../../../api/generated';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { spacing } from '../../../../theme';
import { ConversationFileList } from './ConversationFileList';
import { ConversationMemberList } from './ConversationMemberList';
import { ConversationSettings } from './ConversationSettings';
import { PinnedMessageList } from './PinnedMessageList';

const TAB_NAMES = ['about', 'pins', 'files'] as const;

interface ConversationDetailsProps {
  conversation: Conversation;
  /** Called after the user left or deleted the channel. */
  onRemoved: () => void;
}

export function ConversationDetails({
  conversation,
  onRemoved,
}: ConversationDetailsProps): ReactNode {
  const { t } = useTranslation('conversations');
  const navigation = useNavigation();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('about');
  const conversationId = conversation.id;

  function openMessage(messageId: string) {
    navigation.dispatch(StackActions.push('Conversation', { conversationId, messageId }));
  }

  return (
    <>
      <SegmentedControl
        label={t('details.title')}
        options={TAB_NAMES.map((value) => ({ value, label: t(`details.tabs.${value}`) }))}
        value={tabName}
        onChange={setTabName}
        style={styles.tabs}
      />
      {tabName === 'about' && (
        <ConversationMemberList
          conversation={conversation}
          header={<ConversationSettings conversation={conversation} onRemoved={onRemoved} />}
        />
      )}
      {tabName === 'pins' && (
        <PinnedMessageList conversationId={conversationId} onOpenMessage={openMessage} />
      )}
      {tabName === 'files' && (
        <ConversationFileList conversationId={conversationId} onOpenMessage={openMessage} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
});
