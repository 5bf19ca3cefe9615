import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Project } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useIsOnline } from '../../../sync';
import { spacing } from '../../../theme';
import { canConfigureProject } from '../services/canConfigureProject';

/** Says why a project cannot be configured. Renders nothing when it can. */
export function ReadOnlyNotice({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation('projects');
  const isOnline = useIsOnline();
  const canConfigure = canConfigureProject(project);
  if (canConfigure && isOnline) return null;
  const denialReason = project.permissions.canManage ? 'archived' : 'notManager';

  return (
    <View style={styles.notice}>
      <Icon name="information-circle-outline" size={18} color="textMuted" />
      <AppText variant="callout" color="textMuted" style={styles.text}>
        {t(canConfigure ? 'readOnly.offline' : `readOnly.${denialReason}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
