import { isEqual, pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createAutomation } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListSection } from '../../../components/ListSection';
import { useToast } from '../../../contexts/ToastContext';
import { spacing } from '../../../theme';
import { useAutomationMutation } from '../hooks/useAutomationMutation';
import type { ProjectAutomations } from '../hooks/useAutomationsQuery';
import { buildRuleDraft, type Rule } from '../services/ruleDraft';
import type { RuleContext } from '../services/ruleProperties';
import { buildSentenceParts } from '../services/ruleSentence';
import { buildRuleTemplates, type RuleTemplate } from '../services/ruleTemplates';
import { RuleSentence } from './RuleSentence';

/** Offers the unused templates, until the project has a rule that is not one of them. */
export function RuleTemplateList({ context }: { context: ProjectAutomations }): ReactNode {
  const { t } = useTranslation('automations');
  const rules: Rule[] = context.automations.map((automation) =>
    pick(automation, ['trigger', 'condition', 'action']),
  );
  const templates = buildRuleTemplates(context.project);
  const unusedTemplates = templates.filter(
    (template) => !rules.some((rule) => isEqual(rule, template.rule)),
  );
  const hasCustomRule = rules.length > templates.length - unusedTemplates.length;
  if (hasCustomRule || unusedTemplates.length === 0) return null;

  return (
    <ListSection title={t('templates.title')}>
      {unusedTemplates.map((template) => (
        <TemplateRow key={template.icon} {...template} context={context} />
      ))}
    </ListSection>
  );
}

function TemplateRow({ icon, rule, context }: RuleTemplate & { context: RuleContext }) {
  const { t } = useTranslation('automations');
  const { showErrorToast } = useToast();
  const { mutate, isPending } = useAutomationMutation(() =>
    createAutomation({ body: { ...rule, projectId: context.project.id } }),
  );
  const parts = buildSentenceParts(buildRuleDraft(rule), context);

  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.sentence}>
        <RuleSentence parts={parts} />
      </View>
      <Button
        variant="tinted"
        label={t('add')}
        aria-label={t('templates.add', { sentence: parts.join('') })}
        isLoading={isPending}
        requiresConnection
        onPress={() => mutate(undefined, { onError: showErrorToast })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  sentence: { flex: 1 },
});
