import { useCallback, useEffect, useEffectEvent } from 'react';

import type { ClientEvent, ServerEvent } from '../../api/generated';
import { useSyncClient } from './SyncContext';

export function useSocketEvent<Type extends ServerEvent['type']>(
  type: Type,
  onEvent: (event: ServerEvent & { type: Type }) => void,
): void {
  const { socket } = useSyncClient();
  const handleEvent = useEffectEvent((event: ServerEvent) => {
    if (event.type === type) {
      onEvent(event as ServerEvent & { type: Type });
    }
  });
  useEffect(() => socket.subscribe((event) => handleEvent(event)), [socket]);
}

/** For events that may be lost, such as `typing`. Everything else goes through the outbox. */
export function useSendSocketEvent(): (event: ClientEvent) => void {
  const { socket } = useSyncClient();
  return useCallback((event) => socket.sendEvent(event), [socket]);
}
