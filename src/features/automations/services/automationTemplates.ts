import type { Project } from '../../../api/generated';
import type { IconName } from '../../../components/Icon';
import { i18n } from '../../../i18n';
import type { AutomationDefinition } from './automationDraft';
import { TASK_CREATOR } from './automationProperties';

const t = i18n.getFixedT(null, 'automations');

export interface AutomationTemplate {
  icon: IconName;
  definition: AutomationDefinition;
}

export function buildAutomationTemplates(project: Project): AutomationTemplate[] {
  const completedStatusId = project.statuses.at(-1)?.id ?? null;
  const onCompleted = {
    type: 'status_changed',
    fieldId: null,
    toValue: completedStatusId,
  } as const;
  const onOverdue = { type: 'due_date_passed', fieldId: null, toValue: null } as const;

  return [
    buildTemplate('person-outline', onCompleted, {
      type: 'assign',
      fieldId: null,
      value: TASK_CREATOR,
    }),
    buildTemplate('checkmark-done', onCompleted, {
      type: 'post_to_chat',
      fieldId: null,
      value: t('templates.completedMessage'),
    }),
    buildTemplate('flag-outline', onOverdue, {
      type: 'set_field',
      fieldId: 'priority',
      value: 'high',
    }),
    buildTemplate('alarm-outline', onOverdue, {
      type: 'post_to_chat',
      fieldId: null,
      value: t('templates.overdueMessage'),
    }),
  ];
}

function buildTemplate(
  icon: IconName,
  trigger: AutomationDefinition['trigger'],
  action: AutomationDefinition['action'],
): AutomationTemplate {
  return { icon, definition: { trigger, condition: null, action } };
}
