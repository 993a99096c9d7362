// Compiles the production bundles to Hermes bytecode in dist/, then checks their content and size.
import { readFileSync } from 'node:fs';

import { runCommand } from './runCommand';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTE_COUNT = 8_000_000;
const EXAMPLE_API_URL = 'https://api.siteslip.example';

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function checkBundle(platform: string): string[] {
  const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>('dist/metadata.json');
  const bundlePath = `dist/${fileMetadata[platform]!.bundle}`;
  const bytecode = readFileSync(bundlePath);
  const byteCount = bytecode.length;
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`);

  const problems = sources.filter((source) => source.startsWith('/dev/')).map((source) => `contains ${source}`);
  // Guards the check above against a change in how source maps spell paths.
  if (!sources.includes('/index.ts')) problems.push('has a source map that does not list /index.ts');
  if (!bytecode.includes(process.env.EXPO_PUBLIC_API_URL!)) {
    problems.push("has another API address from Metro's cache; run `npm run export -- --clear`");
  }
  if (byteCount > MAX_BUNDLE_BYTE_COUNT) problems.push(`has ${byteCount} bytes, over ${MAX_BUNDLE_BYTE_COUNT}`);
  return problems.map((problem) => `The ${platform} bundle ${problem}`);
}

process.env.EXPO_PUBLIC_API_URL ??= EXAMPLE_API_URL;
console.log(`EXPO_PUBLIC_API_URL is ${process.env.EXPO_PUBLIC_API_URL}`);
const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
runCommand('expo', ['export', '--source-maps', ...platformOptions, ...process.argv.slice(2)]);

const problems = PLATFORMS.flatMap(checkBundle);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
