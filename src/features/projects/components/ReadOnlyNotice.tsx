import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Project } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { spacing } from '../../../theme';
import { canConfigureProject } from '../services/canConfigureProject';

/** Says why a project cannot be configured. Renders nothing when it can. */
export function ReadOnlyNotice({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation('projects');
  if (canConfigureProject(project)) return <OfflineNotice />;

  return (
    <View style={styles.notice}>
      <Icon name="information-circle-outline" size={18} color="textMuted" />
      <AppText variant="callout" color="textMuted" style={styles.text}>
        {t(project.permissions.canManage ? 'readOnly.archived' : 'readOnly.notManager')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
