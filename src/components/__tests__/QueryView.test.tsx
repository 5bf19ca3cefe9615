import { screen } from '@testing-library/react-native';

import { ApiError } from '../../api/ApiError';
import { renderComponent, setOnline } from '../../testing';
import { pressButton } from '../../testing/userSteps';
import { AppText } from '../AppText';
import { QueryView } from '../QueryView';

const SERVER_ERROR = new ApiError(500, { code: 'internal_error', message: 'failure' });

function renderQuery(query) {
  return renderComponent(
    <QueryView query={query}>{(text) => <AppText>{text}</AppText>}</QueryView>,
  );
}

it('shows a skeleton while nothing is cached', async () => {
  await renderQuery({});
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('keeps cached data after a failed refetch', async () => {
  await renderQuery({ data: 'Launch', error: SERVER_ERROR });
  expect(screen.getByText('Launch')).toBeOnTheScreen();
});

it('replaces cached data with "No access" after a 403 response', async () => {
  await renderQuery({
    data: 'Launch',
    error: new ApiError(403, { code: 'forbidden', message: 'denied' }),
  });
  expect(screen.getByText('No access')).toBeOnTheScreen();
});

it('refetches on Retry', async () => {
  const refetch = jest.fn();
  await renderQuery({ error: SERVER_ERROR, refetch });
  await pressButton('Retry');
  expect(refetch).toHaveBeenCalledTimes(1);
});

it('explains missing data while offline', async () => {
  await renderQuery({});
  await setOnline(false);
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});
