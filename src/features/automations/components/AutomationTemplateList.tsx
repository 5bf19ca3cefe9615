import { isEqual, pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createAutomation } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListSection } from '../../../components/ListSection';
import { useToast } from '../../../contexts/ToastContext';
import { useListMutation } from '../../../sync';
import { spacing, useIsLargeText } from '../../../theme';
import type { ProjectAutomations } from '../hooks/useAutomationsQuery';
import { buildAutomationDraft, type AutomationDefinition } from '../services/automationDraft';
import type { AutomationContext } from '../services/automationProperties';
import { buildAutomationTemplates, type AutomationTemplate } from '../services/automationTemplates';
import { buildSentenceParts } from '../services/sentenceParts';
import { AutomationSentence } from './AutomationSentence';

/** Offers the unused templates, until the project has an automation that is not one of them. */
export function AutomationTemplateList({ context }: { context: ProjectAutomations }): ReactNode {
  const { t } = useTranslation('automations');
  const definitions: AutomationDefinition[] = context.automations.map((automation) =>
    pick(automation, ['trigger', 'condition', 'action']),
  );
  const templates = buildAutomationTemplates(context.project);
  const unusedTemplates = templates.filter(
    (template) => !definitions.some((definition) => isEqual(definition, template.definition)),
  );
  const hasCustomAutomation = definitions.length > templates.length - unusedTemplates.length;
  if (hasCustomAutomation || unusedTemplates.length === 0) return null;

  return (
    <ListSection title={t('templates.title')}>
      {unusedTemplates.map((template) => (
        <TemplateRow key={template.icon} {...template} context={context} />
      ))}
    </ListSection>
  );
}

function TemplateRow({
  icon,
  definition,
  context,
}: AutomationTemplate & { context: AutomationContext }) {
  const { t } = useTranslation('automations');
  const isLargeText = useIsLargeText();
  const { showErrorToast } = useToast();
  const { mutate, isPending } = useListMutation('automations', () =>
    createAutomation({ body: { ...definition, projectId: context.project.id } }),
  );
  const parts = buildSentenceParts(buildAutomationDraft(definition), context);

  return (
    <View style={styles.row}>
      {!isLargeText && <IconTile icon={icon} />}
      <View style={styles.sentence}>
        <AutomationSentence parts={parts} />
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
