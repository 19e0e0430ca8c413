import { createTemporaryDatabase } from '@rowrose/dev/src/databases.ts';
import { parse } from 'csv-parse/sync';
import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createSprayInput } from '../support/testBackend.ts';
import {
  createFloweringVineyard,
  createRainyReply,
  signInGrower,
  startExternalServices,
  startServer,
  WAIT_OPTIONS,
} from './support/serverProcess.ts';

const VINEYARD_COUNT = 12;

it('finishes a round and an export after their worker is killed', async () => {
  const database = await createTemporaryDatabase();
  const db = new pg.Pool({ connectionString: database.url });
  onTestFinished(() => db.end().then(database.drop));
  const { smtp, weather, settings } = await startExternalServices(database.url);
  const { sendRequest } = await signInGrower(
    await startServer({ ...settings, PROCESS_ROLE: 'api' }),
    smtp,
  );
  const firstWorker = await startServer({ ...settings, PROCESS_ROLE: 'worker' });
  const listItems = async (path) => (await sendRequest('GET', path)).body.items;
  for (let count = 0; count < VINEYARD_COUNT; count++) {
    await sendRequest(
      'POST',
      '/operations',
      createSprayInput(await createFloweringVineyard(sendRequest)),
    );
  }
  await vi.waitUntil(
    async () => (await listItems('/vineyards')).every(({ verdict }) => verdict),
    WAIT_OPTIONS,
  );

  // The export stalls on a table lock, and the round on unanswered weather requests.
  const lockClient = await db.connect();
  await lockClient.query('BEGIN; LOCK export_chunks');
  const { body: job } = await sendRequest('POST', '/exports', {
    kind: 'register',
    format: 'csv',
    from: '2024-01-01',
    to: '2024-12-31',
  });
  const getExportState = async () => (await sendRequest('GET', `/exports/${job.id}`)).body.state;
  await expect.poll(getExportState, WAIT_OPTIONS).toBe('running');
  Object.assign(weather, {
    requests: [],
    handleRequest: (request) => (weather.requests.length <= 4 ? createRainyReply(request) : null),
  });
  await db.query("SELECT graphile_worker.add_job('start_hourly_round')");
  await vi.waitUntil(() => weather.requests.length >= 7, WAIT_OPTIONS);

  firstWorker.child.kill('SIGKILL');
  lockClient.release(true);
  weather.handleRequest = createRainyReply;
  await startServer({ ...settings, PROCESS_ROLE: 'worker' });

  await expect
    .poll(
      async () => (await listItems('/alarms')).filter(({ model }) => model === 'downy'),
      WAIT_OPTIONS,
    )
    .toHaveLength(VINEYARD_COUNT);
  await expect.poll(getExportState, WAIT_OPTIONS).toBe('done');
  expect(
    parse((await sendRequest('GET', `/exports/${job.id}/file`)).body, { columns: true }),
  ).toHaveLength(VINEYARD_COUNT);
});
