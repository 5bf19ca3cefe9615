import { compact } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../../api/generated';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Pill } from '../../../components/Pill';
import { ConversationIcon } from './ConversationIcon';
import { JoinChannelButton } from './JoinChannelButton';

interface ChannelCardProps {
  channel: Conversation;
  onPress: (conversationId: string) => void;
}

export const ChannelCard = memo(function ChannelCard({
  channel,
  onPress,
}: ChannelCardProps): ReactNode {
  const { t } = useTranslation('conversations');
  const memberCountText = t('memberCount', { count: channel.memberIds.length });
  return (
    <ListSection>
      <ListRow
        title={channel.name ?? ''}
        subtitle={compact([memberCountText, channel.topic]).join(' · ')}
        leading={<ConversationIcon conversation={channel} />}
        trailing={
          channel.isMember ? (
            <Pill label={t('browser.joined')} tone="green" icon="checkmark" />
          ) : (
            <JoinChannelButton channel={channel} />
          )
        }
        onPress={() => onPress(channel.id)}
      />
    </ListSection>
  );
});
