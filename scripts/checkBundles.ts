import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENVIRONMENT } from '../dev/expoEnvironment';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const NON_APP_SOURCE = /^\/?(dev|test|__tests__|bench|scripts|server)\//;

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', ...platformArguments, '--source-maps'], {
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundlePath}.map`);
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundlePath));
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`,
  );

  if (!sources.includes('/app/createApp.tsx'))
    throw new Error(`The ${platform} source map does not list /app/createApp.tsx`);
  const forbiddenSources = sources.filter((source) => NON_APP_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
}

exportBundles();
const { fileMetadata } = readExportedJson<{ fileMetadata: Record<string, { bundle: string }> }>(
  'metadata.json',
);
for (const [platform, { bundle }] of Object.entries(fileMetadata)) checkBundle(platform, bundle);
console.log('The phone bundles contain no dev, test or server code.');
