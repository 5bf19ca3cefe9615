import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { Message } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { ListRow } from '../../../../components/ListRow';
import { Popover, type PopoverProps } from '../../../../components/Popover';
import { spacing } from '../../../../theme';
import { MemberAvatar } from '../../../members/components/MemberAvatar';
import { useMemberName } from '../../hooks/useMemberName';

interface ReactionDetailsProps extends Pick<PopoverProps, 'anchorRef' | 'onClose'> {
  message: Message;
}

export function ReactionDetails({ message, ...popoverProps }: ReactionDetailsProps): ReactNode {
  const { t } = useTranslation('chat');
  const getName = useMemberName();
  const reactions = Object.entries(message.reactions).flatMap(([emoji, userIds]) =>
    userIds.map((userId) => ({ emoji, userId })),
  );
  return (
    <Popover title={t('reactions.title')} {...popoverProps}>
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
    </Popover>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: 440, paddingHorizontal: spacing.xl },
});
