import { act, renderHook } from '@testing-library/react-native';

import { useCurrentHour } from '../hooks/useCurrentHour';

afterEach(() => jest.useRealTimers());

it('advances at midnight while mounted', async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 12, 23, 59) });
  const { result } = await renderHook(useCurrentHour);

  await act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toEqual(new Date(2027, 2, 13));
});
