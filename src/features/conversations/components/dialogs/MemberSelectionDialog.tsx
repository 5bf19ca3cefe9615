import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { Chip } from '../../../../components/Chip';
import { Dialog } from '../../../../components/Dialog';
import { OptionList } from '../../../../components/OptionList';
import { SubmitButton } from '../../../../components/SubmitButton';
import { useWorkspace, useWorkspaceList } from '../../../../contexts/WorkspaceContext';
import { spacing } from '../../../../theme';
import { MemberAvatar } from '../../../members/components/MemberAvatar';

interface MemberSelectionDialogProps {
  title: string;
  hint: string;
  submitLabel: string;
  excludedUserIds: string[];
  maxCount: number;
  request: { isPending: boolean; error: unknown };
  onSubmit: (userIds: string[]) => void;
  onClose: () => void;
}

/** Selects among the workspace's members, without its guests. */
export function MemberSelectionDialog({
  title,
  hint,
  submitLabel,
  excludedUserIds,
  maxCount,
  request,
  onSubmit,
  onClose,
}: MemberSelectionDialogProps): ReactNode {
  const { t } = useTranslation('conversations');
  const { data: members = [] } = useWorkspaceList('members');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const toggleMember = (userId: string) => setSelectedIds(xor(selectedIds, [userId]));

  const options = members
    .filter(({ userId, role }) => role !== 'guest' && !excludedUserIds.includes(userId))
    .map(({ userId, displayName, email }) => ({
      value: userId,
      label: displayName,
      description: email,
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
          label={submitLabel}
          isDisabled={selectedOptions.length === 0}
          isLoading={request.isPending}
          error={request.error}
          onPress={() => onSubmit(selectedOptions.map(({ value }) => value))}
        />
      }
    >
      <AppText color="textMuted">{hint}</AppText>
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
              aria-label={t('memberPicker.remove', { name: label })}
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
  const { t } = useTranslation('conversations');
  const navigation = useNavigation();
  const { canManageMembers } = useWorkspace().permissions;

  function openInviteForm() {
    onClose();
    navigation.navigate('Members', { isInviting: true });
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        canManageMembers && (
          <Button size="large" label={t('memberPicker.invite')} onPress={openInviteForm} />
        )
      }
    >
      <AppText color="textMuted">{t('memberPicker.noCandidates')}</AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Cancels the inset that OptionList has for a popover.
  options: { flexShrink: 1, margin: -spacing.md },
  selection: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm },
});
