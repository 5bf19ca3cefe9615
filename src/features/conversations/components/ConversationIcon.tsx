import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { LockIcon } from '../../../components/LockIcon';
import { useUser } from '../../../contexts/SessionContext';
import { radius, useTheme, type ColorName } from '../../../theme';
import { MemberAvatar } from '../../members/components/MemberAvatar';

const SYMBOL_SIZE = 18;

interface ConversationIconProps {
  conversation: Conversation;
  size?: number;
  color?: ColorName;
  hasBackground?: boolean;
}

/** The other person's avatar in a one-to-one conversation, and otherwise a symbol of the kind. */
export function ConversationIcon({
  conversation,
  size = 36,
  color = 'textBody',
  hasBackground = true,
}: ConversationIconProps): ReactNode {
  const { colors } = useTheme();
  const currentUserId = useUser().id;
  const { kind, memberIds } = conversation;
  const isDirect = kind === 'direct';

  if (isDirect && memberIds.length === 2) {
    return <MemberAvatar userId={memberIds.find((id) => id !== currentUserId)} size={size} />;
  }
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: isDirect ? radius.full : radius.control },
        (hasBackground || isDirect) && { backgroundColor: colors.fill },
      ]}
    >
      <KindSymbol conversation={conversation} color={color} />
    </View>
  );
}

function KindSymbol({ conversation, color }: { conversation: Conversation; color: ColorName }) {
  if (conversation.kind === 'direct') return <Icon name="people" size={15} color={color} />;
  if (conversation.kind === 'project') {
    return <Icon name="briefcase-outline" size={SYMBOL_SIZE} color={color} />;
  }
  if (conversation.isPrivate) return <LockIcon color={color} />;
  return (
    <AppText aria-hidden allowFontScaling={false} variant="page" color={color}>
      #
    </AppText>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
