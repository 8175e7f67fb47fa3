import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.join(__dirname, '..');

/** Settings that pass the release validation. No check contacts these addresses or uses these keys. */
export const EXAMPLE_SETTINGS = {
  API_URL: 'https://api.example.org',
  OPERATOR_EMAIL: 'operator@example.org',
  GOOGLE_MAPS_IOS_KEY: 'example-ios-key',
  GOOGLE_MAPS_ANDROID_KEY: 'example-android-key',
};

/** Runs one of the `expo` package's executables offline in `workspace`, and returns its standard output. */
export function runExpoCommand(
  workspace: string,
  executable: 'cli' | 'autolinking',
  commandArguments: string[],
): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${executable}`), ...commandArguments], {
    cwd: path.join(REPOSITORY_ROOT, workspace),
    env: { ...process.env, ...EXAMPLE_SETTINGS, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
