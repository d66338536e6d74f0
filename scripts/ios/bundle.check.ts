import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import { runExpoTool } from './runExpoTool';

const MAX_BUNDLE_BYTES = 5_500_000;

/** Returns the path of the exported bundle. */
function exportBundle(outputDirectory: string, options: readonly string[]): string {
  runExpoTool('expo', ['export', '--platform', 'ios', '--output-dir', outputDirectory, ...options]);
  const metadata = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  return join(outputDirectory, metadata.fileMetadata.ios.bundle);
}

describe('production bundle', () => {
  // The Hermes compiler has no build for Arm Linux.
  const isArmLinux = process.platform === 'linux' && process.arch === 'arm64';
  const bundlePath = exportBundle('dist/ios', isArmLinux ? ['--no-bytecode'] : []);
  // A separate export: with a source map, Hermes omits debug data that a release build includes.
  const mappedBundlePath = exportBundle('dist/ios-mapped', [
    '--no-bytecode',
    '--source-maps',
    'true',
  ]);
  const sourcePaths: string[] = JSON.parse(readFileSync(`${mappedBundlePath}.map`, 'utf8')).sources;

  it(`has at most ${MAX_BUNDLE_BYTES} bytes`, (context) => {
    const bundleBytes = statSync(bundlePath).size;

    context.diagnostic(`${bundleBytes} bytes`);
    assert.ok(bundleBytes <= MAX_BUNDLE_BYTES, `${bundlePath} has ${bundleBytes} bytes`);
  });

  it('contains the native services', () => {
    assert.ok(sourcePaths.includes('/src/services/native/nativeServices.ts'));
  });

  it('contains no development or test code', () => {
    assert.deepEqual(
      sourcePaths.filter((path) => /^\/(bench|dev|scripts|test)\//.test(path)),
      [],
    );
  });
});
