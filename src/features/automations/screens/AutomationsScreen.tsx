import type { StaticScreenProps } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Automation } from '../../../api/generated';
import { SidePane } from '../../../components/SidePane';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { ProjectSubscreen } from '../../projects/components/ProjectSubscreen';
import { MAX_AUTOMATION_COUNT } from '../../projects/services/projectLimits';
import { AutomationList } from '../components/AutomationList';
import { AutomationBuilder } from '../components/builder/AutomationBuilder';
import { useAutomationsQuery } from '../hooks/useAutomationsQuery';
import { useSaveAutomation } from '../hooks/useSaveAutomation';
import {
  buildAutomationDraft,
  NEW_AUTOMATION_DRAFT,
  type AutomationDraft,
} from '../services/automationDraft';

const BUILDER_WIDTH = 420;

interface BuilderState {
  automation?: Automation;
  initialDraft: AutomationDraft;
  draft: AutomationDraft;
}

export function AutomationsScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { t } = useTranslation('automations');
  const query = useAutomationsQuery(route.params.projectId);
  const [builder, setBuilder] = useState<BuilderState | null>(null);
  const isDirty = builder !== null && !isEqual(builder.draft, builder.initialDraft);
  const saveMutation = useSaveAutomation(route.params.projectId, builder?.automation);
  const isSaving = saveMutation.isPending;
  const { confirmDiscard, discardDialog } = useDiscardConfirmation({ isDirty, isSaving });

  function openBuilder(automation?: Automation) {
    const draft = automation ? buildAutomationDraft(automation) : NEW_AUTOMATION_DRAFT;
    confirmDiscard(() => {
      saveMutation.reset();
      setBuilder({ automation, initialDraft: draft, draft });
    });
  }

  const closeBuilder = () => setBuilder(null);
  const cancelBuilder = () => confirmDiscard(closeBuilder);
  const addButton = {
    label: t('newAutomation'),
    isDisabled: query.data?.automations.length === MAX_AUTOMATION_COUNT,
    onPress: () => openBuilder(),
  };
  const pane = builder && query.data && (
    <SidePane width={BUILDER_WIDTH} onClose={cancelBuilder}>
      <AutomationBuilder
        key={builder.automation?.id}
        context={query.data}
        automation={builder.automation}
        draft={builder.draft}
        isSaving={isSaving}
        saveError={saveMutation.error}
        onChange={(draft) => setBuilder({ ...builder, draft })}
        onSave={(definition) => saveMutation.mutate(definition, { onSuccess: closeBuilder })}
        onCancel={cancelBuilder}
        onDeleted={closeBuilder}
      />
    </SidePane>
  );

  return (
    <>
      <ProjectSubscreen
        routeName="Automations"
        query={query}
        addButton={builder ? undefined : addButton}
        pane={pane}
      >
        {(context) => (
          <AutomationList
            context={context}
            selectedId={builder?.automation?.id}
            onCreate={() => openBuilder()}
            onEdit={openBuilder}
          />
        )}
      </ProjectSubscreen>
      {discardDialog}
    </>
  );
}
