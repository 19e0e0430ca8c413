import { setTimeout } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { createSprayInput } from '../support/testBackend.ts';
import { findServerBinDirectory, startPostgresCluster } from './support/postgresCluster.ts';
import {
  createFloweringVineyard,
  signInGrower,
  startExternalServices,
  startServer,
  WAIT_OPTIONS,
} from './support/serverProcess.ts';

const OUTAGE_MS = 30_000;
const WRITER_COUNT = 4;

it.runIf(findServerBinDirectory())(
  'loses and doubles no record when PostgreSQL crashes under writes, and recovers',
  async () => {
    const cluster = await startPostgresCluster();
    const { smtp, settings } = await startExternalServices(cluster.url);
    const { sendRequest } = await signInGrower(await startServer(settings), smtp);
    const vineyard = await createFloweringVineyard(sendRequest);
    const unsentSprays = Array.from({ length: 120 }, () => createSprayInput(vineyard));
    const expectedIds = unsentSprays.map(({ id }) => id).sort();
    const statuses = new Set();

    /** Repeats each write until it is acknowledged, as the phone's queue does. */
    async function sendSprays() {
      while (unsentSprays.length > 0) {
        const spray = unsentSprays.pop();
        await vi.waitUntil(async () => {
          const { status } = await sendRequest('POST', '/operations', spray);
          statuses.add(status);
          return status === 200;
        }, WAIT_OPTIONS);
      }
    }
    const writers = Promise.all(Array.from({ length: WRITER_COUNT }, sendSprays));
    await vi.waitUntil(() => unsentSprays.length < 100, { ...WAIT_OPTIONS, interval: 5 });
    await cluster.crashCluster();
    await setTimeout(OUTAGE_MS);
    await cluster.startCluster();
    await writers;

    const { items } = (await sendRequest('GET', '/operations?limit=1000')).body;
    expect([...statuses].sort()).toEqual([200, 500]);
    expect(items.map(({ id }) => id).sort()).toEqual(expectedIds);
    const { id: laterVineyardId } = await createFloweringVineyard(sendRequest);
    await expect
      .poll(
        async () => (await sendRequest('GET', `/vineyards/${laterVineyardId}`)).body.bbch,
        WAIT_OPTIONS,
      )
      .toBe(65);
  },
);
