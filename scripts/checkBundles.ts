import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const outputDirectory = '.cache/phone-export';
const platforms = ['ios', 'android'];
const nonProductionSource = /^\/?(dev|test|e2e)\//;

function readBundledSources(platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap: { sources: string[] } = JSON.parse(
        readFileSync(path.join(bundleDirectory, fileName), 'utf8'),
      );
      return sourceMap.sources;
    });
}

execFileSync(
  'expo',
  [
    'export',
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...['--source-maps', '--output-dir', outputDirectory],
    // The Hermes compiler that React Native ships for Linux runs on x64 only.
    ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
  ],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);

for (const platform of platforms) {
  const sources = readBundledSources(platform);
  if (!sources.some((source) => source.endsWith('src/App.tsx'))) {
    throw new Error(`The ${platform} source map does not list src/App.tsx.`);
  }
  const violations = sources.filter((source) => nonProductionSource.test(source));
  if (violations.length > 0) {
    throw new Error(`The ${platform} bundle contains dev or test files: ${violations.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or e2e/`);
}
