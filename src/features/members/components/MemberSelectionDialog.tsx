import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Member } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Dialog } from '../../../components/Dialog';
import { EmptyView } from '../../../components/EmptyView';
import { OptionList } from '../../../components/OptionList';
import { SubmitButton } from '../../../components/SubmitButton';
import { useWorkspace, useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { spacing } from '../../../theme';
import { MemberAvatar } from './MemberAvatar';

interface MemberSelectionDialogProps {
  title: string;
  hint?: string;
  getSubmitLabel: (selectedCount: number) => string;
  isCandidate: (member: Member) => boolean;
  maxCount: number;
  request: { isPending: boolean; error: unknown };
  onSubmit: (userIds: string[]) => void;
  onClose: () => void;
}

export function MemberSelectionDialog({
  title,
  hint,
  getSubmitLabel,
  isCandidate,
  maxCount,
  request,
  onSubmit,
  onClose,
}: MemberSelectionDialogProps): ReactNode {
  const { t } = useTranslation('members');
  const { data: members = [] } = useWorkspaceList('members');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const toggleMember = (userId: string) => setSelectedIds(xor(selectedIds, [userId]));

  // A submitted member stops being a candidate before the dialog closes.
  const options = members
    .filter((member) => isCandidate(member) || selectedIds.includes(member.userId))
    .map(({ userId, displayName, email, role }) => ({
      value: userId,
      label: displayName,
      description: role === 'guest' ? t('roles.guest') : email,
      leading: <MemberAvatar userId={userId} size={32} />,
      isDisabled: selectedIds.length >= maxCount && !selectedIds.includes(userId),
    }));
  const selectedOptions = options.filter(({ value }) => selectedIds.includes(value));

  if (options.length === 0) return <NoCandidatesDialog title={title} onClose={onClose} />;
  return (
    <Dialog
      title={title}
      isScrollable={false}
      onClose={onClose}
      footer={
        <SubmitButton
          label={getSubmitLabel(selectedOptions.length)}
          isDisabled={selectedOptions.length === 0}
          isLoading={request.isPending}
          error={request.error}
          onPress={() => onSubmit(selectedOptions.map(({ value }) => value))}
        />
      }
    >
      {hint !== undefined && <AppText color="textMuted">{hint}</AppText>}
      <View style={styles.options}>
        <OptionList
          options={options}
          selectedValues={selectedIds}
          isMultiple
          isSearchable
          onSelect={toggleMember}
        />
      </View>
      {selectedOptions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.selection}
          contentContainerStyle={styles.chips}
        >
          {selectedOptions.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              aria-label={t('selection.remove', { name: label })}
              trailingIcon="close"
              onPress={() => toggleMember(value)}
            />
          ))}
        </ScrollView>
      )}
    </Dialog>
  );
}

function NoCandidatesDialog({ title, onClose }: { title: string; onClose: () => void }) {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const { canManageMembers } = useWorkspace().permissions;

  function openInviteForm() {
    onClose();
    navigation.navigate('Members', { isInviting: true });
  }

  const inviteAction = { label: t('invite.title'), onPress: openInviteForm };

  return (
    <Dialog title={title} isScrollable={false} onClose={onClose}>
      <EmptyView
        illustration="members"
        size="small"
        title={t('selection.emptyTitle')}
        hint={t('selection.emptyHint')}
        action={canManageMembers ? inviteAction : undefined}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Cancels the inset that OptionList has for a popover.
  options: { flexShrink: 1, margin: -spacing.md },
  selection: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm },
});
