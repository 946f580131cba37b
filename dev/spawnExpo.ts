import { spawn } from 'node:child_process';

/** Runs an Expo CLI command on the preview project, with no network access of its own. */
export function spawnExpo(command: string, options: string[], env: Record<string, string> = {}) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), command, ...options], {
    cwd: __dirname,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
  });
}
