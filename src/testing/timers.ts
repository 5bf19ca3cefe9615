import { act } from '@testing-library/react-native';

/**
 * A real timer, such as a debounce or a list's batching, can fire between two `act` scopes. A fake
 * one fires only inside `advanceTimers`, `findBy` or `waitFor`.
 */
export function installFakeTimers() {
  // React's `act` settles through these functions.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
