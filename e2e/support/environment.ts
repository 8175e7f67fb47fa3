import { execSync } from 'node:child_process';
import path from 'node:path';

export const rootDirectory = path.join(__dirname, '../..');

const ownServers = {
  previewUrl: 'http://localhost:8182',
  apiUrl: 'http://127.0.0.1:8100',
  dataDirectory: 'e2e/test-results/server',
};

/** With `E2E_PREVIEW_URL`, the tests use servers that are already running. The defaults match `npm run dev`. */
const runningServers = process.env.E2E_PREVIEW_URL && {
  previewUrl: process.env.E2E_PREVIEW_URL,
  apiUrl: process.env.E2E_API_URL ?? 'http://127.0.0.1:8000',
  dataDirectory: process.env.E2E_DATA_DIRECTORY ?? 'dev/server/.data',
};

const servers = runningServers || ownServers;

export const usesOwnServers = servers === ownServers;
export const previewUrl = new URL(servers.previewUrl);
export const apiUrl = new URL(servers.apiUrl);
export const serverDataDirectory = path.resolve(rootDirectory, servers.dataDirectory);

export function findChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser || true', { encoding: 'utf8' }).trim();
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
