import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY, runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|e2e|bench|scripts)\//;
const PRODUCTION_MAP_MODULE = '/src/platform/map/GoogleMap.tsx';

/** The modules of a bundle, as paths that start at the project's root. */
function readModulePaths(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);
}

/** Exports the production entry into `outputDirectory` and checks that it contains no development code. */
export function checkBundles(outputDirectory: string): void {
  const args = ['export', '--source-maps', '--output-dir', outputDirectory];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  runExpo(args, PROJECT_DIRECTORY);

  for (const platform of PLATFORMS) {
    const modulePaths = readModulePaths(path.join(outputDirectory, '_expo/static/js', platform));
    // Also proves that the paths have the form that DEVELOPMENT_MODULE_PATTERN expects.
    assert.ok(modulePaths.includes(PRODUCTION_MAP_MODULE), `The ${platform} bundle lacks ${PRODUCTION_MAP_MODULE}`);
    const developmentModules = modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath));
    assert.deepEqual(developmentModules, [], `The ${platform} bundle contains ${developmentModules.join(', ')}`);
  }
}
