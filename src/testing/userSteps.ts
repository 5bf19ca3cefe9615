import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions, Linking } from 'react-native';

import { getPlatformRole } from '../components/accessibility/getPlatformRole';
import { flushUpdates } from './prepareDevice';

export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(getPlatformRole(role), { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Types into a field that saves on blur, and leaves it. */
export async function fillAndBlurField(label: string, text: string) {
  await fillField(label, text);
  await fireEvent(screen.getByLabelText(label), 'blur');
  await flushUpdates();
}

/** Delivers `url` as the system does when a link is opened while the app runs. */
export async function receiveUrl(url: string) {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  await act(() => calls.forEach(([, listener]) => listener({ url })));
  await flushUpdates();
}

export async function resizeWindow(width: number, height: number) {
  await act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width, height } }));
}

/** Call before rendering. Returns a function that presses Android's back button. */
export function mockBackButton() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(() => [...listeners].reverse().some((listener) => listener()));
}
