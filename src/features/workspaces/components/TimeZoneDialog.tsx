import { useMutation, useQuery } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { getCalendars } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listTimeZones } from '../../../api/generated';
import { Dialog } from '../../../components/Dialog';
import { OptionList } from '../../../components/OptionList';
import { QueryView } from '../../../components/QueryView';
import { SubmitButton } from '../../../components/SubmitButton';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { useWorkspaceActions } from '../hooks/useWorkspaceActions';
import { TIME_ZONES_QUERY_KEY } from '../queryKeys';
import { buildTimeZoneOptions } from '../timeZones';

export function TimeZoneDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('workspaces');
  const workspace = useWorkspace();
  const { updateWorkspace } = useWorkspaceActions();
  const [timeZone, setTimeZone] = useState(workspace.timeZone);
  const update = useMutation({ mutationFn: updateWorkspace, onSuccess: onClose });
  const timeZonesQuery = useQuery({
    queryKey: TIME_ZONES_QUERY_KEY,
    queryFn: async () => (await listTimeZones()).data.items,
    staleTime: Infinity,
  });
  const suggestedTimeZones = compact([workspace.timeZone, getCalendars()[0].timeZone]);

  return (
    <Dialog
      title={t('settings.timeZone')}
      isScrollable={false}
      onClose={onClose}
      footer={
        timeZonesQuery.data && (
          <SubmitButton
            label={t('save')}
            isLoading={update.isPending}
            error={update.error}
            onPress={() => update.mutate({ timeZone })}
          />
        )
      }
    >
      <QueryView query={timeZonesQuery} size="small">
        {(timeZones) => (
          <OptionList
            isFlush
            isSearchable
            options={buildTimeZoneOptions(timeZones, suggestedTimeZones)}
            selectedValues={[timeZone]}
            onSelect={setTimeZone}
          />
        )}
      </QueryView>
    </Dialog>
  );
}
