import type { PermissionStatus } from './DeviceServices';

interface PermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
}

/** Android prompts again after a first refusal, so only a final refusal maps to `denied`. */
export function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.granted) {
    return 'granted';
  }
  return response.canAskAgain ? 'undetermined' : 'denied';
}
