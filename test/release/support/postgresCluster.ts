import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function getProcessIdentity() {
  if (process.getuid?.() !== 0) return {};
  const [uid, gid] = ['-u', '-g'].map((option) => Number(execFileSync('id', [option, 'nobody'])));
  return { uid, gid };
}

/** Null if the PostgreSQL server's programs are not installed on this machine. */
export function findServerBinDirectory() {
  try {
    const directory = String(execFileSync('pg_config', ['--bindir'])).trim();
    execFileSync(join(directory, 'initdb'), ['--version']);
    return directory;
  } catch {
    return null;
  }
}

/** Starts a throwaway server that a test may crash. */
export async function startPostgresCluster() {
  const directory = await mkdtemp(join(tmpdir(), 'rowrose-postgres-'));
  const identity = getProcessIdentity();
  if (identity.uid) await chown(directory, identity.uid, identity.gid);
  const runProgram = (name, ...args) =>
    promisify(execFile)(join(findServerBinDirectory(), name), ['-D', 'data', ...args], {
      ...identity,
      cwd: directory,
    });
  const port = await findFreePort();
  const startCluster = () =>
    runProgram('pg_ctl', 'start', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${directory}`);
  const crashCluster = () => runProgram('pg_ctl', 'stop', '-m', 'immediate');

  await runProgram(
    'initdb',
    '--username=rowrose',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await startCluster();
  onTestFinished(() => crashCluster().finally(() => rm(directory, { recursive: true })));
  return { url: `postgres://rowrose@127.0.0.1:${port}/postgres`, startCluster, crashCluster };
}
