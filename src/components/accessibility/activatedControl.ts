import type { HostInstance } from 'react-native';

/** React Native documents `isConnected`, but its types omit it. */
type Control = HostInstance & { isConnected?: boolean };

let activatedControl: Control | undefined;

/** React Native does not report the screen reader's focus, so the last activation stands for it. */
export function setActivatedControl(control: Control): void {
  activatedControl = control;
}

export function getActivatedControl(): Control | undefined {
  return activatedControl;
}
