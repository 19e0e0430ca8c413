import { scheduleHourlyRound } from '@rowrose/server/runs/hourlyRound.ts';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startHttpServer } from '../support/loopbackServers.ts';
import {
  createHours,
  createSprayInput,
  STORM_HOURS,
  setUpTestBackend,
} from '../support/testBackend.ts';

const PUSH_TOKEN = 'ExponentPushToken[phone-1]';
const NIGHT_TIME = '2024-06-13T21:00Z';
const backend = setUpTestBackend();
let expoServer;
let grower;
let vineyard;

function acceptMessages({ body }) {
  return { body: { data: body.ids ? {} : body.map(() => ({ status: 'ok', id: randomUUID() })) } };
}

function listSentMessages() {
  return expoServer.requests
    .filter(({ url }) => url.pathname.endsWith('/send'))
    .flatMap(({ body }) => body);
}

async function runRound(now) {
  if (now) await backend.setClock(now);
  await scheduleHourlyRound(backend.services, Infinity);
  await backend.runJobs();
}

async function forecastStorm(now) {
  await backend.services.weather.overrideHours(vineyard, STORM_HOURS);
  await runRound(now);
}

beforeAll(async () => {
  expoServer = await startHttpServer(acceptMessages);
  // expo-server-sdk reads its base URL on import.
  process.env.EXPO_BASE_URL = expoServer.url;
  const { createExpoPushSender } = await import('@rowrose/server/push/expoPushSender.ts');
  Object.assign(backend.services.push, createExpoPushSender({ timeoutMs: 2_000 }));
});

beforeEach(async () => {
  await backend.queryRows('DELETE FROM users');
  ({ grower, vineyard } = await backend.createGrowerWithVineyard());
  await grower.put('/push-token', { token: PUSH_TOKEN });
  expoServer.handleRequest = acceptMessages;
  await backend.runJobs();
  expoServer.requests = [];
});

afterAll(() => expoServer.close());

describe('a spray order', () => {
  it('is pushed with its deadline and target screen', async () => {
    await forecastStorm();
    expect(listSentMessages()).toMatchObject([
      {
        to: PUSH_TOKEN,
        title: 'River Terrace: Spray by tomorrow 16:00',
        channelId: 'diseases',
        data: { kind: 'alarm', vineyard_id: vineyard.id, model: 'downy' },
      },
    ]);
  });

  it('is not pushed again by the next round', async () => {
    await forecastStorm();
    await runRound('2024-06-13T09:00Z');
    expect(listSentMessages()).toHaveLength(1);
  });

  it('is grouped with those of the other vineyards in the round', async () => {
    const otherVineyards = [
      await backend.createVineyard(grower),
      await backend.createVineyard(grower),
    ];
    await backend.runJobs();
    for (const other of otherVineyards)
      await backend.services.weather.overrideHours(other, STORM_HOURS);
    await forecastStorm();
    expect(listSentMessages()).toMatchObject([
      { title: '3 vineyards need attention', data: { kind: 'alarm_list' } },
    ]);
  });

  it('is not pushed if its family is switched off', async () => {
    await grower.patch('/account', { notifications: { diseases: false } });
    await forecastStorm();
    expect(listSentMessages()).toEqual([]);
  });

  it('is not pushed after sign-out', async () => {
    await grower.delete('/auth/session');
    await forecastStorm();
    expect(listSentMessages()).toEqual([]);
  });

  it('is not pushed to a phone that another account has registered since', async () => {
    await (await backend.createUser()).put('/push-token', { token: PUSH_TOKEN });
    await forecastStorm();
    expect(listSentMessages()).toEqual([]);
  });
});

describe('at night', () => {
  it('a spray order waits until 06:00', async () => {
    await forecastStorm(NIGHT_TIME);
    await runRound('2024-06-14T03:00Z');
    expect(listSentMessages()).toEqual([]);
    await runRound('2024-06-14T04:00Z');
    await backend.runJobs();
    expect(listSentMessages()).toMatchObject([{ title: 'River Terrace: Spray by today 16:00' }]);
  });

  it('a held notification is dropped if it no longer holds', async () => {
    await forecastStorm(NIGHT_TIME);
    await grower.post(
      '/operations',
      createSprayInput(vineyard, {
        products: [{ product_id: 'generic-azoxystrobin-folpet', dose: 2, unit: 'l_ha' }],
      }),
    );
    await runRound('2024-06-14T04:00Z');
    await backend.runJobs();
    expect(listSentMessages()).toEqual([]);
  });

  it('frost gets through', async () => {
    await backend.services.weather.overrideHours(
      vineyard,
      createHours('2024-06-14T03:00Z', 2, { temp_c: -2 }),
    );
    await runRound(NIGHT_TIME);
    expect(listSentMessages()).toMatchObject([
      { title: 'River Terrace: Frost from tomorrow 05:00', priority: 'high' },
    ]);
  });
});

describe('the push service', () => {
  const unregisteredError = {
    status: 'error',
    message: 'Not registered',
    details: { error: 'DeviceNotRegistered' },
  };

  it.each([
    ['fails', { status: 503, body: 'Unavailable' }],
    ['answers with invalid JSON', { body: '<html>' }],
    [
      'rate-limits the message',
      { body: { data: [{ status: 'error', details: { error: 'MessageRateExceeded' } }] } },
    ],
    ['hangs', null],
  ])('is retried after it %s', async (_, reply) => {
    expoServer.handleRequest = () => reply;
    await forecastStorm();
    Object.assign(expoServer, { handleRequest: acceptMessages, requests: [] });
    await backend.runJobs();
    expect(listSentMessages()).toHaveLength(1);
  });

  it('removes a token through a ticket', async () => {
    expoServer.handleRequest = () => ({ body: { data: [unregisteredError] } });
    await forecastStorm();
    expect(await backend.queryRows('SELECT token FROM push_tokens')).toEqual([]);
  });

  it('removes a token through a receipt', async () => {
    await forecastStorm();
    expoServer.handleRequest = ({ body }) => ({
      body: { data: { [body.ids[0]]: unregisteredError } },
    });
    await backend.runJobs();
    expect(await backend.queryRows('SELECT token FROM push_tokens')).toEqual([]);
  });
});

it.each([
  [false, ['Your export is ready']],
  [true, []],
])(
  'for a finished export that the app has polled (%s) pushes %j',
  async (isPolled, expectedTitles) => {
    const { body: job } = await grower.post('/exports', {
      kind: 'register',
      format: 'csv',
      from: '2024-01-01',
      to: '2024-12-31',
    });
    await backend.runJobs();
    if (isPolled) await grower.get(`/exports/${job.id}`);
    await backend.runJobs();
    expect(listSentMessages().map(({ title }) => title)).toEqual(expectedTitles);
  },
);
