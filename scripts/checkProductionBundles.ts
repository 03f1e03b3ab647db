import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/**
 * Fails if an exported iOS or Android bundle contains a module from dev/ or test/, or a test file.
 * Usage: tsx scripts/checkProductionBundles.ts EXPORT_DIRECTORY (exported with --source-maps)
 */

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^(dev|test)\/|\.test\.tsx?$/;

function listProjectSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map((source) => source.replace(process.cwd(), '').replace(/^\//, ''))
    .filter((source) => !source.includes('node_modules/'));
}

function checkBundle(exportDirectory: string, platform: string) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const filePaths = readdirSync(bundleDirectory).map((name) => path.join(bundleDirectory, name));
  const sources = filePaths.filter((file) => file.endsWith('.map')).flatMap(listProjectSources);

  // Guards against a change in the source map's path format, which would make every check pass.
  if (!sources.includes('src/App.tsx')) {
    throw new Error(`No source map in ${bundleDirectory} lists src/App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }

  const byteCount = filePaths
    .filter((file) => !file.endsWith('.map'))
    .reduce((total, file) => total + statSync(file).size, 0);
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(1)} MB, ${sources.length} project modules, none from dev/ or test/`,
  );
}

for (const platform of PLATFORMS) checkBundle(process.argv[2] ?? 'dist/production', platform);
