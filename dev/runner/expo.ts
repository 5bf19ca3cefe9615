import type { Command } from './processes';

/** Runs the Expo CLI without npx, which would not forward a termination signal to it. */
export function buildExpoCommand(args: string[], env: Record<string, string> = {}): Command {
  return {
    executable: process.execPath,
    args: [require.resolve('expo/bin/cli'), ...args],
    // The project uses no Expo account or hosted service.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  };
}
