import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { buildServerUrl } from '../api/httpClient';

const OFFLINE_POLL_INTERVAL_MS = 3_000;
const HEALTH_CHECK_TIMEOUT_MS = 8_000;

/**
 * Feeds TanStack Query's online and focus state from the device. "Online" means that our own
 * server answers, so a captive portal or a stopped server counts as offline.
 */
export function startConnectivityMonitor(): void {
  NetInfo.configure({
    reachabilityUrl: buildServerUrl('/health'),
    reachabilityTest: async ({ status }) => status === 204,
    reachabilityShortTimeout: OFFLINE_POLL_INTERVAL_MS,
    reachabilityRequestTimeout: HEALTH_CHECK_TIMEOUT_MS,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // The value is null while a health check is in flight.
      if (typeof isInternetReachable === 'boolean') {
        setOnline(isInternetReachable);
      }
    }),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      setFocused(appState === 'active');
      if (appState === 'active') {
        checkReachability();
      }
    });
    return () => subscription.remove();
  });
}

/** Runs the health check now, ahead of its polling interval. */
export function checkReachability(): void {
  void NetInfo.refresh();
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
