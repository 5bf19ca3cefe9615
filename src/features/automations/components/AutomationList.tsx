import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Automation } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { EmptyView } from '../../../components/EmptyView';
import { spacing } from '../../../theme';
import { canConfigureProject } from '../../projects/services/canConfigureProject';
import { MAX_AUTOMATION_COUNT } from '../../projects/services/projectLimits';
import type { ProjectAutomations } from '../hooks/useAutomationsQuery';
import { AutomationListItem } from './AutomationListItem';
import { AutomationTemplateList } from './AutomationTemplateList';

interface AutomationListProps {
  context: ProjectAutomations;
  selectedId?: string;
  onCreate: () => void;
  onEdit: (automation: Automation) => void;
}

export function AutomationList({
  context,
  selectedId,
  onCreate,
  onEdit,
}: AutomationListProps): ReactNode {
  const { t } = useTranslation('automations');
  const { automations } = context;
  const canConfigure = canConfigureProject(context.project);
  const emptyAction = { label: t('createFirst'), requiresConnection: true, onPress: onCreate };

  return (
    <>
      <View style={styles.list}>
        {automations.map((automation) => (
          <AutomationListItem
            key={automation.id}
            automation={automation}
            context={context}
            isSelected={automation.id === selectedId}
            onEdit={() => onEdit(automation)}
          />
        ))}
        {automations.length > 0 ? (
          <AppText variant="secondary">
            {t('hint', { count: automations.length, limit: MAX_AUTOMATION_COUNT })}
          </AppText>
        ) : (
          <EmptyView
            illustration="automations"
            size={canConfigure ? 'small' : 'regular'}
            title={t('emptyTitle')}
            hint={t('emptyHint')}
            action={canConfigure ? { ...emptyAction, variant: 'secondary' } : undefined}
          />
        )}
      </View>
      {canConfigure && <AutomationTemplateList context={context} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
