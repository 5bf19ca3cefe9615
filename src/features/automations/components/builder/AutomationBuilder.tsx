import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createAutomation, updateAutomation, type Automation } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { FormScrollView } from '../../../../components/FormScrollView';
import { PaneHeader } from '../../../../components/PaneHeader';
import { SubmitButton } from '../../../../components/SubmitButton';
import { spacing } from '../../../../theme';
import { useAutomationMutation } from '../../hooks/useAutomationMutation';
import { parseRuleDraft, type Rule, type RuleDraft } from '../../services/ruleDraft';
import type { RuleContext } from '../../services/ruleProperties';
import { buildSentenceParts } from '../../services/ruleSentence';
import { isDisabledByFailures } from '../../services/runStatus';
import { ActionStep } from './ActionStep';
import { ConditionStep } from './ConditionStep';
import { DeleteAutomationButton } from './DeleteAutomationButton';
import { TriggerStep } from './TriggerStep';

interface AutomationBuilderProps {
  context: RuleContext;
  /** Without one, saving creates an automation. */
  automation?: Automation;
  draft: RuleDraft;
  onChange: (draft: RuleDraft) => void;
  onCancel: () => void;
  /** Called after the automation is saved or deleted. */
  onComplete: () => void;
}

export function AutomationBuilder({
  context,
  automation,
  draft,
  onChange,
  onCancel,
  onComplete,
}: AutomationBuilderProps): ReactNode {
  const { t } = useTranslation('automations');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { mutate, isPending, error } = useAutomationMutation((rule: Rule) =>
    automation
      ? updateAutomation({
          path: { automationId: automation.id },
          // A repaired rule runs again, whereas one that a user disabled stays disabled.
          body: isDisabledByFailures(automation) ? { ...rule, enabled: true } : rule,
        })
      : createAutomation({ body: { ...rule, projectId: context.project.id } }),
  );
  const parsedDraft = parseRuleDraft(draft, context.properties);

  function saveRule() {
    setIsSubmitted(true);
    if (parsedDraft.rule) mutate(parsedDraft.rule, { onSuccess: onComplete });
  }

  const getStepProps = <Key extends keyof RuleDraft>(key: Key) => ({
    clause: draft[key],
    properties: context.properties,
    error: isSubmitted ? parsedDraft.errors[key] : undefined,
    onChange: (clause: RuleDraft[Key]) => onChange({ ...draft, [key]: clause }),
  });

  return (
    <>
      <PaneHeader
        title={t(automation ? 'editAutomation' : 'newAutomation')}
        titleVariant="section"
        actions={
          automation && (
            <DeleteAutomationButton automationId={automation.id} onDeleted={onComplete} />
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
          isLoading={isPending}
          error={error}
          onPress={saveRule}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, padding: spacing.lg },
  footer: { paddingTop: spacing.sm },
});
