import { execFileSync } from 'node:child_process';

const OFFLINE_ENVIRONMENT = {
  CI: '1',
  EXPO_NO_GIT_STATUS: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
};

/** Runs an installed Expo command without network access or prompts, and returns its stdout. */
export function runExpoTool(command: string, args: readonly string[]): string {
  return execFileSync(`node_modules/.bin/${command}`, args, {
    encoding: 'utf8',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: 'pipe',
  });
}
