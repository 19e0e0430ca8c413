import { OFFLINE_EXPO_ENVIRONMENT } from '@rowrose/dev/src/expoEnvironment.ts';
import { execFile } from 'node:child_process';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_ROOT = join(import.meta.dirname, '../..');

/** Runs the Expo CLI in `workspace`, without the variables that Vitest sets, and returns its output. */
export async function runExpo(workspace, args, environment = {}) {
  const { NODE_ENV, VITEST, ...inherited } = process.env;
  const options = {
    cwd: join(REPOSITORY_ROOT, workspace),
    env: { ...inherited, ...OFFLINE_EXPO_ENVIRONMENT, ...environment },
  };
  return (await promisify(execFile)('npx', ['expo', ...args], options)).stdout;
}

/** Returns the temporary output directory, which the caller removes. */
export async function exportBundle(workspace, args, environment) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'rowrose-bundle-'));
  await runExpo(workspace, ['export', '--output-dir', outputDirectory, ...args], environment);
  return outputDirectory;
}
