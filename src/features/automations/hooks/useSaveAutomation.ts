import type { UseMutationResult } from '@tanstack/react-query';

import { createAutomation, updateAutomation, type Automation } from '../../../api/generated';
import { useListMutation } from '../../../sync';
import type { AutomationDefinition } from '../services/automationDraft';
import { isDisabledByFailures } from '../services/runStatus';

/** Updates `automation`, or creates one in the project when it is undefined. */
export function useSaveAutomation(
  projectId: string,
  automation: Automation | undefined,
): UseMutationResult<unknown, Error, AutomationDefinition> {
  return useListMutation('automations', (definition: AutomationDefinition) =>
    automation
      ? updateAutomation({
          path: { automationId: automation.id },
          // A repaired automation runs again, whereas one that a user disabled stays disabled.
          body: isDisabledByFailures(automation) ? { ...definition, enabled: true } : definition,
        })
      : createAutomation({ body: { ...definition, projectId } }),
  );
}
