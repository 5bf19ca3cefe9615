import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { updateAutomation, type Automation } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Toggle } from '../../../components/Toggle';
import { Touchable } from '../../../components/Touchable';
import { useToast } from '../../../contexts/ToastContext';
import { useIsOnline, useListMutation } from '../../../sync';
import { spacing, useIsLargeText, useTheme, type ColorName } from '../../../theme';
import { canConfigureProject } from '../../projects/services/canConfigureProject';
import { buildAutomationDraft } from '../services/automationDraft';
import type { AutomationContext } from '../services/automationProperties';
import { describeLastError, describeLastRun } from '../services/runStatus';
import { buildSentenceParts } from '../services/sentenceParts';
import { AutomationSentence } from './AutomationSentence';

interface AutomationListItemProps {
  automation: Automation;
  context: AutomationContext;
  isSelected: boolean;
  onEdit: () => void;
}

export function AutomationListItem({
  automation,
  context,
  isSelected,
  onEdit,
}: AutomationListItemProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { showErrorToast } = useToast();
  const canEdit = useIsOnline() && canConfigureProject(context.project);
  const { mutate, isPending, variables } = useListMutation('automations', (enabled: boolean) =>
    updateAutomation({ path: { automationId: automation.id }, body: { enabled } }),
  );
  const isEnabled = isPending ? variables : automation.enabled;
  const { deletedNames } = automation;
  const parts = buildSentenceParts(buildAutomationDraft(automation), { ...context, deletedNames });
  const errorText = describeLastError(automation);

  const summary = (
    <>
      {!isLargeText && (
        <IconTile
          icon={isEnabled ? 'flash' : 'flash-off-outline'}
          tone={isEnabled ? 'orange' : undefined}
          size={44}
        />
      )}
      <View style={styles.texts}>
        <AutomationSentence parts={parts} />
        <StatusLine
          icon={automation.lastRunAt && !errorText ? 'checkmark-circle' : 'time-outline'}
          color="textMuted"
          text={describeLastRun(automation)}
        />
        {errorText !== null && <StatusLine icon="alert-circle" color="danger" text={errorText} />}
      </View>
    </>
  );

  return (
    <Card style={[styles.card, isSelected && { borderColor: colors.accent }]}>
      {canEdit ? (
        <Touchable onPress={onEdit} style={styles.summary}>
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      <Toggle
        label={parts.join('')}
        value={isEnabled}
        isDisabled={!canEdit}
        onChange={(enabled) => mutate(enabled, { onError: showErrorToast })}
      />
    </Card>
  );
}

function StatusLine({ icon, color, text }: { icon: IconName; color: ColorName; text: string }) {
  return (
    <View style={styles.statusLine}>
      <Icon name={icon} size={14} color={color} style={styles.statusIcon} />
      <AppText variant="secondary" color={color} style={styles.statusText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 0 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  texts: { flex: 1, gap: spacing.xs },
  statusLine: { flexDirection: 'row', gap: spacing.xs },
  statusIcon: { marginTop: 2 },
  statusText: { flex: 1 },
});
