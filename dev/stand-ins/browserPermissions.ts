import type { FileSource, PermissionStatus } from '../../src/device/DeviceServices';

/** A permission is granted unless localStorage has `permission:<name>` set to `denied`. */
export async function getPermissionStatus(
  name: FileSource | 'notifications',
): Promise<PermissionStatus> {
  return localStorage.getItem(`permission:${name}`) === 'denied' ? 'denied' : 'granted';
}
