import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { exportBundle, runExpo } from '../support/expoExport.ts';

const BUILD_SETTINGS = {
  ROWROSE_API_URL: 'https://rowrose.example',
  GOOGLE_MAPS_API_KEY: 'example-map-key',
};
let outputDirectory;

beforeAll(async () => {
  // The Hermes compiler has no Linux Arm build, and the module list does not depend on it.
  outputDirectory = await exportBundle(
    'app',
    ['--platform', 'ios', '--platform', 'android', '--source-maps', '--no-bytecode'],
    BUILD_SETTINGS,
  );
});

afterAll(() => rm(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let ownSources;

  beforeAll(async () => {
    const directory = join(outputDirectory, '_expo/static/js', platform);
    const mapName = (await readdir(directory)).find((name) => name.endsWith('.map'));
    ownSources = JSON.parse(await readFile(join(directory, mapName))).sources.filter(
      (path) => !path.includes('node_modules'),
    );
  });

  it('contains the real device adapters', () => {
    expect(ownSources).toContain('/app/src/device/expoDevice.ts');
  });

  it('contains nothing from dev, test or the server', () => {
    expect(ownSources.filter((path) => /^\/(dev|test|server|agronomy)\//.test(path))).toEqual([]);
  });
});

it('puts the API address, map key and permission text into the native configuration', async () => {
  const config = JSON.parse(
    await runExpo('app', ['config', '--type', 'introspect', '--json'], BUILD_SETTINGS),
  );
  expect(config.extra.apiUrl).toBe(BUILD_SETTINGS.ROWROSE_API_URL);
  expect(config.ios.infoPlist.NSLocationWhenInUseUsageDescription).toContain('vineyard');
  expect(JSON.stringify(config._internal.modResults.android.manifest)).toContain(
    BUILD_SETTINGS.GOOGLE_MAPS_API_KEY,
  );
});
