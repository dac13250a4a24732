import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Runs an executable from node_modules/.bin without network access and returns its stdout. */
export async function runExpoTool(name, args, workingDirectory = PROJECT_DIRECTORY) {
  const executable = path.join(PROJECT_DIRECTORY, 'node_modules/.bin', name);
  const { stdout } = await promisify(execFile)(executable, args, {
    cwd: workingDirectory,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  return stdout;
}

export async function runAutolinking(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(await runExpoTool('expo-modules-autolinking', args));
}
