import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Project } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { radius, sizes, spacing, useLayout, useTheme } from '../../../theme';
import { useSetProjectArchived } from '../../projects/hooks/useSetProjectArchived';

export function ArchivedNotice({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation('views');
  const { tones } = useTheme();
  const { gutter } = useLayout();
  const setArchived = useSetProjectArchived(project.id);

  return (
    <View style={[styles.notice, { marginHorizontal: gutter, backgroundColor: tones.gray.tint }]}>
      <Icon name="archive-outline" size={18} />
      <AppText variant="callout" style={styles.text}>
        {t('archived.notice')}
      </AppText>
      {project.permissions.canManage && (
        <Button
          variant="link"
          requiresConnection
          label={t('archived.restore')}
          onPress={() => setArchived(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
});
