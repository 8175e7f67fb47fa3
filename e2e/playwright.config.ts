import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { REGULAR_DISPLAY } from './support/display';
import {
  apiUrl,
  findChromiumPath,
  previewUrl,
  rootDirectory,
  serverDataDirectory,
  usesOwnServers,
} from './support/environment';
import type { TestOptions } from './support/fixtures';

// The tests share the phones' time zone, so the reports that they arrange have the phones' UTC offset.
process.env.TZ = 'Europe/Berlin';

/** The filter ignores SIGTERM, so that the pipe stays open until the server has shut down. */
const OMIT_INFO_LOGS = `2>&1 | (trap '' TERM; grep --line-buffered -v -e INFO -e '^E-mail to') >&2`;

const apiServer = {
  name: 'API',
  cwd: path.join(rootDirectory, 'dev/server'),
  command: `poetry -P ../../server run python -m sightline_dev --temporary-database --port ${apiUrl.port} --data-directory "${serverDataDirectory}" ${OMIT_INFO_LOGS}`,
  url: `${apiUrl.origin}/health`,
  // The server drops its database on SIGTERM.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
} as const;

const previewServer = {
  name: 'Preview',
  cwd: path.join(rootDirectory, 'dev/preview'),
  command: `npx expo export --platform web && npx expo serve --port ${previewUrl.port}`,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl.origin },
  url: previewUrl.origin,
  timeout: 600_000,
};

const screenshotVariants = {
  screenshots: { directory: 'en', options: {} },
  'screenshots-de': { directory: 'de', options: { locale: 'de-DE' } },
  'screenshots-large-text': { directory: 'large-text', options: { fontScale: 2 } },
};

export default defineConfig<TestOptions>({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  webServer: usesOwnServers ? [apiServer, previewServer] : [],
  use: {
    baseURL: previewUrl.origin,
    viewport: REGULAR_DISPLAY.viewport,
    locale: 'en-GB',
    timezoneId: process.env.TZ,
    permissions: ['clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--disable-background-networking', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'flows', testMatch: 'flows/*.spec.ts' },
    { name: 'accessibility', testMatch: 'screens/*.screens.ts' },
    { name: 'benchmark', default: false, testMatch: 'benchmarks/*.benchmark.ts', timeout: 300_000, workers: 1 },
    ...Object.entries(screenshotVariants).map(([name, { directory, options }]) => ({
      name,
      default: false,
      testMatch: 'screens/*.screens.ts',
      timeout: 300_000,
      metadata: { screenshotDirectory: path.join(rootDirectory, 'screenshots', directory) },
      use: { deviceScaleFactor: 2, ...options },
    })),
  ],
});
