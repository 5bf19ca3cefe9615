import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Automation } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { FormScrollView } from '../../../../components/FormScrollView';
import { PaneHeader } from '../../../../components/PaneHeader';
import { SubmitButton } from '../../../../components/SubmitButton';
import { spacing } from '../../../../theme';
import {
  parseAutomationDraft,
  type AutomationDefinition,
  type AutomationDraft,
} from '../../services/automationDraft';
import type { AutomationContext } from '../../services/automationProperties';
import { buildSentenceParts } from '../../services/sentenceParts';
import { ActionStep } from './ActionStep';
import { ConditionStep } from './ConditionStep';
import { DeleteAutomationButton } from './DeleteAutomationButton';
import { TriggerStep } from './TriggerStep';

interface AutomationBuilderProps {
  context: AutomationContext;
  /** Without one, saving creates an automation. */
  automation?: Automation;
  draft: AutomationDraft;
  isSaving: boolean;
  saveError: Error | null;
  onChange: (draft: AutomationDraft) => void;
  onSave: (definition: AutomationDefinition) => void;
  onCancel: () => void;
  onDeleted: () => void;
}

export function AutomationBuilder({
  context,
  automation,
  draft,
  isSaving,
  saveError,
  onChange,
  onSave,
  onCancel,
  onDeleted,
}: AutomationBuilderProps): ReactNode {
  const { t } = useTranslation('automations');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsedDraft = parseAutomationDraft(draft, context.properties);

  function saveAutomation() {
    setIsSubmitted(true);
    if (parsedDraft.definition) onSave(parsedDraft.definition);
  }

  const getStepProps = <Key extends keyof AutomationDraft>(key: Key) => ({
    clause: draft[key],
    properties: context.properties,
    error: isSubmitted ? parsedDraft.errors[key] : undefined,
    onChange: (clause: AutomationDraft[Key]) => onChange({ ...draft, [key]: clause }),
  });

  return (
    <>
      <PaneHeader
        title={t(automation ? 'editAutomation' : 'newAutomation')}
        titleVariant="section"
        actions={
          automation && (
            <DeleteAutomationButton automationId={automation.id} onDeleted={onDeleted} />
          )
        }
        onClose={onCancel}
      />
      <FormScrollView contentContainerStyle={styles.section}>
        <TriggerStep {...getStepProps('trigger')} />
        <ConditionStep {...getStepProps('condition')} />
        <ActionStep {...getStepProps('action')} />
      </FormScrollView>
      <View style={[styles.section, styles.footer]}>
        <AppText variant="callout" color="textMuted" numberOfLines={3}>
          {t('builder.preview', { sentence: buildSentenceParts(draft, context).join('') })}
        </AppText>
        <SubmitButton
          label={t('builder.save')}
          size="regular"
          isLoading={isSaving}
          error={saveError}
          onPress={saveAutomation}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, padding: spacing.lg },
  footer: { paddingTop: spacing.sm },
});
