import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildMember, COLLEAGUE_ID, renderComponent } from '../../../testing';
import { useMemberLookup } from '../hooks/useMemberLookup';

function ColleagueName() {
  const getMember = useMemberLookup();
  return <Text>{getMember(COLLEAGUE_ID).displayName}</Text>;
}

it('returns the new name after the member list changes', async () => {
  const { socket, store } = await renderComponent(<ColleagueName />);
  store.members = [buildMember({ userId: COLLEAGUE_ID, displayName: 'Jonas Berg' })];

  await act(() => socket.emitEvent({ type: 'list.changed', list: 'members' }));

  expect(await screen.findByText('Jonas Berg')).toBeOnTheScreen();
});
