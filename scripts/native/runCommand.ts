import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const EXPO_ENVIRONMENT = { CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Returns the standard output. If the command fails, throws an error that contains its output. */
export function runCommand(command: string, commandArguments: string[]): string {
  const { error, status, stdout, stderr } = spawnSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
  if (error) throw new Error(`Could not run ${command}, which must be on PATH: ${error.message}`);
  if (status !== 0) throw new Error(`${command} exited with status ${status}:\n${stdout}${stderr}`);
  return stdout;
}
