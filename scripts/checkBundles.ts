/** Bundles the production entry for iOS and Android, and checks each bundle's sources and size. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT, runExpoCommand } from './expoCli';

const MAX_BUNDLE_SIZE_MB = 5.5;
const MAX_ASSET_SIZE_MB = 2.5;
const DEV_SOURCE_PATTERN = /^\/dev\/|\/node_modules\/(@sightline\/fakes|expo-dev-[a-z-]+|react-native-web)\//;
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'mobile/dist');

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string; assets: { path: string }[] }>;
}

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function measureSizeMb(relativePaths: string[]): number {
  const byteCounts = [...new Set(relativePaths)].map((file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size);
  return byteCounts.reduce((sum, byteCount) => sum + byteCount, 0) / 1_000_000;
}

runExpoCommand('mobile', 'cli', ['export', '--platform', 'ios', '--platform', 'android', '--source-maps']);
const { fileMetadata } = readOutputJson('metadata.json') as ExportMetadata;

for (const platform of ['ios', 'android'] as const) {
  const { bundle, assets } = fileMetadata[platform];
  const bundleSizeMb = measureSizeMb([bundle]);
  const assetSizeMb = measureSizeMb(assets.map((asset) => asset.path));
  console.log(`${platform}: Hermes bundle ${bundleSizeMb.toFixed(2)} MB, assets ${assetSizeMb.toFixed(2)} MB`);

  const { sources } = readOutputJson(`${bundle}.map`) as { sources: string[] };
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  assert(sources.includes('/mobile/index.ts'), `${platform}: source map paths are not relative to the repository root`);
  assert(devSources.length === 0, `${platform}: the bundle contains development code: ${devSources.join(', ')}`);
  assert(bundle.endsWith('.hbc'), `${platform}: ${bundle} is not Hermes bytecode`);
  assert(bundleSizeMb <= MAX_BUNDLE_SIZE_MB, `${platform}: the bundle exceeds ${MAX_BUNDLE_SIZE_MB} MB`);
  assert(assetSizeMb <= MAX_ASSET_SIZE_MB, `${platform}: the assets exceed ${MAX_ASSET_SIZE_MB} MB`);
}
