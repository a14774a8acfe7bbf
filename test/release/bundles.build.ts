import { globSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import readAppConfig from '../../apps/mobile/app.config.ts';

const bundlePatterns = {
  browser: 'apps/mobile/dist/web/**/*.js',
  android: 'apps/mobile/dist/native/**/android/*.hbc',
  ios: 'apps/mobile/dist/native/**/ios/*.hbc',
};

/** For each dev module that a bundler could include, a string literal that only it has. */
const devMarkers = {
  'dev/mobile/push-stand-in.ts': '/dev/messages',
  'dev/mobile/push-browser.ts': 'Allow notifications in the site settings',
  'dev/sample-supplier.ts': 'www.onnuri-gas.example',
};

/** Hermes bytecode stores ASCII string literals as they are. */
function readBundle(pattern: string): string {
  const filePaths = globSync(pattern);
  if (filePaths.length === 0) throw new Error(`No file matches ${pattern}. Run npm run build.`);
  return filePaths.map((filePath) => readFileSync(filePath, 'latin1')).join('');
}

test.each(Object.entries(devMarkers))('%s still contains its marker', (filePath, marker) => {
  expect(readFileSync(filePath, 'utf8')).toContain(marker);
});

describe.each(Object.entries(bundlePatterns))('the %s bundle', (_platform, pattern) => {
  test('contains the app', () => {
    expect(readBundle(pattern).includes('POST /auth/login')).toBe(true);
  });

  test('contains no dev code', () => {
    const bundle = readBundle(pattern);

    expect(Object.values(devMarkers).filter((marker) => bundle.includes(marker))).toEqual([]);
  });
});

test('the browser bundle contains the EMERGENCY_PHONE of this build', () => {
  const { emergencyPhone } = readAppConfig({ projectRoot: 'apps/mobile' }).extra;

  expect(readBundle(bundlePatterns.browser).includes(emergencyPhone)).toBe(true);
});
