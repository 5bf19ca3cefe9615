import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listRestrictedChannels, type RestrictedChannel } from '../../../api/generated';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { MenuButton } from '../../../components/MenuButton';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { getRestrictedChannelsQueryKey } from '../queryKeys';
import { DeleteChannelDialog } from './dialogs/DeleteChannelDialog';
import { EditChannelDialog } from './dialogs/EditChannelDialog';

interface RestrictedChannelListProps {
  isMatch: (channel: RestrictedChannel) => boolean;
}

/** The private channels that an admin may manage but not read. */
export function RestrictedChannelList({ isMatch }: RestrictedChannelListProps): ReactNode {
  const { t } = useTranslation('conversations');
  const workspaceId = useWorkspace().id;
  const { data: channels = [] } = useQuery({
    queryKey: getRestrictedChannelsQueryKey(workspaceId),
    queryFn: async ({ signal }) =>
      (await listRestrictedChannels({ query: { workspaceId }, signal })).data.items,
  });
  const matches = channels.filter(isMatch);

  if (matches.length === 0) return null;
  return (
    <ListSection title={t('browser.restrictedSection')}>
      {matches.map((channel) => (
        <RestrictedChannelRow key={channel.id} channel={channel} />
      ))}
    </ListSection>
  );
}

function RestrictedChannelRow({ channel }: { channel: RestrictedChannel }) {
  const { t } = useTranslation('conversations');
  const [dialogName, setDialogName] = useState<'edit' | 'delete' | null>(null);
  const closeDialog = () => setDialogName(null);
  return (
    <>
      <ListRow
        icon="lock-closed"
        title={channel.name}
        subtitle={channel.topic}
        trailing={
          <MenuButton
            label={t('browser.restrictedActions', { name: channel.name })}
            items={[
              {
                icon: 'create-outline',
                label: t('channelForm.editTitle'),
                onPress: () => setDialogName('edit'),
              },
              {
                icon: 'trash-outline',
                label: t('details.delete'),
                isDestructive: true,
                onPress: () => setDialogName('delete'),
              },
            ]}
          />
        }
      />
      {dialogName === 'edit' && <EditChannelDialog channel={channel} onClose={closeDialog} />}
      {dialogName === 'delete' && <DeleteChannelDialog channel={channel} onClose={closeDialog} />}
    </>
  );
}
