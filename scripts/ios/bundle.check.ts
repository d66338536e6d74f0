import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import { runExpoTool } from './runExpoTool';

const OUTPUT_DIRECTORY = 'dist/ios';
const MAX_BUNDLE_BYTES = 5_500_000;

describe('production bundle', () => {
  // The Hermes compiler has no build for Arm Linux.
  const isArmLinux = process.platform === 'linux' && process.arch === 'arm64';
  const options = ['--source-maps', 'true', ...(isArmLinux ? ['--no-bytecode'] : [])];
  runExpoTool('expo', [
    'export',
    '--platform',
    'ios',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...options,
  ]);

  const metadata = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bundlePath = join(OUTPUT_DIRECTORY, metadata.fileMetadata.ios.bundle);
  const sourcePaths: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;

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
