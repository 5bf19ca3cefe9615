import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { Message } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { ListRow } from '../../../../components/ListRow';
import { Sheet } from '../../../../components/Sheet';
import { spacing } from '../../../../theme';
import { MemberAvatar } from '../../../members/components/MemberAvatar';
import { useMemberName } from '../../hooks/useMemberName';

interface ReactionDetailsProps {
  message: Message;
  onClose: () => void;
}

export function ReactionDetails({ message, onClose }: ReactionDetailsProps): ReactNode {
  const { t } = useTranslation('chat');
  const getName = useMemberName();
  const reactions = Object.entries(message.reactions).flatMap(([emoji, userIds]) =>
    userIds.map((userId) => ({ emoji, userId })),
  );
  return (
    <Sheet title={t('reactions.title')} onClose={onClose}>
      <FlatList
        data={reactions}
        keyExtractor={({ emoji, userId }) => emoji + userId}
        alwaysBounceVertical={false}
        style={styles.list}
        renderItem={({ item: { emoji, userId } }) => (
          <ListRow
            title={getName(userId)}
            leading={<MemberAvatar userId={userId} />}
            trailing={<AppText variant="heading">{emoji}</AppText>}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: 440, paddingHorizontal: spacing.xl },
});
