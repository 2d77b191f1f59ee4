import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

// Exports the production bundles, and checks their sources and their size.

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 7_000_000;
const MAX_IOS_ASSET_BYTES = 2_000_000;
/** On Android, expo-router always includes the 1 MB Material Symbols font. */
const MAX_ANDROID_ASSET_BYTES = 3_000_000;
const DEV_ONLY_SOURCE =
  /^\/(dev|e2e|__tests__|benchmarks)\/|\.test\.tsx?$|\/node_modules\/(sql\.js|react-native-web)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readOutputJson(filePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

function getOutputSize(filePath: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, filePath)).size;
}

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = readOutputJson('metadata.json') as ExportMetadata;
assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readOutputJson(`${bundle}.map`) as { sources: string[] };
  const bundleBytes = getOutputSize(bundle);
  const assetBytes = assets.reduce((total, asset) => total + getOutputSize(asset.path), 0);
  const maxAssetBytes = platform === 'ios' ? MAX_IOS_ASSET_BYTES : MAX_ANDROID_ASSET_BYTES;
  console.log(`${platform}: bundle ${bundleBytes} bytes, assets ${assetBytes} bytes`);

  assert.ok(sources.includes('/index.ts'), `${platform} source map does not list /index.ts`);
  assert.deepEqual(
    sources.filter((source) => DEV_ONLY_SOURCE.test(source)),
    [],
  );
  assert.ok(
    bundleBytes <= MAX_BUNDLE_BYTES,
    `${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`,
  );
  assert.ok(assetBytes < maxAssetBytes, `${platform} assets exceed ${maxAssetBytes} bytes`);
}
