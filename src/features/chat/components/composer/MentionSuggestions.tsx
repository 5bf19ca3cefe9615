import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Member } from '../../../../api/generated';
import { MenuRow } from '../../../../components/MenuRow';
import { radius, sizes, useTheme } from '../../../../theme';
import { MemberAvatar } from '../../../members/components/MemberAvatar';

interface MentionSuggestionsProps {
  members: Member[];
  onSelect: (member: Member) => void;
}

export function MentionSuggestions({ members, onSelect }: MentionSuggestionsProps): ReactNode {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  if (members.length === 0) return null;
  return (
    <ScrollView
      role="menu"
      aria-label={t('composer.suggestions')}
      keyboardShouldPersistTaps="always"
      alwaysBounceVertical={false}
      style={[styles.list, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      {members.map((member) => (
        <MenuRow
          key={member.userId}
          item={{
            label: member.displayName,
            description: member.email,
            leading: <MemberAvatar userId={member.userId} size={28} />,
          }}
          onPress={() => onSelect(member)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    maxHeight: 4 * sizes.touchTarget,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
