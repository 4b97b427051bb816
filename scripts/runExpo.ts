import { appDir } from './paths';
import { runTool } from './runCommand';

/** Runs Expo's command line in the app's folder, with no account and no calls to Expo's servers. */
export function runExpo(
  args: string[],
  env: Record<string, string> = {},
): Promise<void> {
  return runTool('expo', args, {
    cwd: appDir,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}
