import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Project } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { spacing } from '../../../theme';
import { MemberAvatar } from '../../members/components/MemberAvatar';
import { useMemberLookup } from '../../members/hooks/useMemberLookup';
import { useUpdateProject } from '../hooks/useUpdateProject';

interface PrivacyDialogProps {
  project: Project;
  /** The value to confirm. */
  isPrivate: boolean;
  onClose: () => void;
}

export function PrivacyDialog({ project, isPrivate, onClose }: PrivacyDialogProps): ReactNode {
  const { t } = useTranslation('projects');
  const getMember = useMemberLookup();
  const { mutateAsync: updateProject } = useUpdateProject(project.id);
  const key = isPrivate ? 'makePrivate' : 'makePublic';

  return (
    <ConfirmDialog
      title={t(`privacy.${key}Title`, { name: project.name })}
      message={t(`privacy.${key}Message`)}
      confirmLabel={t(`privacy.${key}`)}
      requiresConnection
      onConfirm={() => updateProject({ isPrivate })}
      onClose={onClose}
    >
      {isPrivate && (
        <View style={styles.members}>
          {project.memberIds.map((userId) => (
            <View key={userId} style={styles.member}>
              <MemberAvatar userId={userId} size={32} />
              <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
                {getMember(userId).displayName}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  members: { gap: spacing.md },
  member: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
