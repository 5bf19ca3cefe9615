import { screen } from '@testing-library/react-native';

import { COLLEAGUE_ID, renderComponent } from '../../../testing';
import { MemberAvatar } from '../components/MemberAvatar';

it('shows initials only for a current member', async () => {
  await renderComponent(
    <>
      <MemberAvatar userId={COLLEAGUE_ID} />
      <MemberAvatar userId={null} />
    </>,
  );

  expect(screen.getByText(/^[A-Z]+$/, { includeHiddenElements: true })).toHaveTextContent('JL');
});
