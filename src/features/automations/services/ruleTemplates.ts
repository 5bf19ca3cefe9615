import type { Project } from '../../../api/generated';
import type { IconName } from '../../../components/Icon';
import { i18n } from '../../../i18n';
import type { Rule } from './ruleDraft';
import { TASK_CREATOR } from './ruleProperties';

const t = i18n.getFixedT(null, 'automations');

export interface RuleTemplate {
  icon: IconName;
  rule: Rule;
}

export function buildRuleTemplates(project: Project): RuleTemplate[] {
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
  trigger: Rule['trigger'],
  action: Rule['action'],
): RuleTemplate {
  return { icon, rule: { trigger, condition: null, action } };
}
