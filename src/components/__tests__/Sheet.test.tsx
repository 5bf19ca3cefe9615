import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates, renderComponent } from '../../testing';
import { Sheet } from '../Sheet';

it.each([
  ['closes after a long swipe', 120, 1],
  ['stays open after a short swipe', 20, 0],
])('%s', async (_, translationY, expectedCloseCount) => {
  const onClose = jest.fn();
  await renderComponent(<Sheet title="Attach" onClose={onClose} />);
  fireGestureHandler(getByGestureTestId('sheet-dismissal'), [{ translationY }]);
  await flushUpdates();
  expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
});
