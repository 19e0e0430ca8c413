import { createTemporaryDatabase } from '@rowrose/dev/src/databases.ts';
import pg from 'pg';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import {
  createFloweringVineyard,
  createHttpClient,
  createRainyReply,
  signInGrower,
  spawnServer,
  startExternalServices,
  startServer,
  WAIT_OPTIONS,
} from './support/serverProcess.ts';

let smtp;
let weather;
let settings;

async function expectDownyAlarm(sendRequest) {
  weather.handleRequest = createRainyReply;
  await createFloweringVineyard(sendRequest);
  await expect
    .poll(
      async () => (await sendRequest('GET', '/alarms')).body.items.map(({ model }) => model),
      WAIT_OPTIONS,
    )
    .toContain('downy');
}

beforeEach(async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  ({ smtp, weather, settings } = await startExternalServices(database.url));
});

it.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM'])(
  'stops and names the missing setting %s',
  async (name) => {
    const server = spawnServer({ ...settings, [name]: undefined });
    expect(await server.exit).toEqual([1, null]);
    expect(server.output).toMatch(new RegExp(`^Setting ${name}: must be set`));
  },
);

it('migrates and serves from sign-in to a first alarm, and logs no secret', async () => {
  const server = await startServer({ ...settings, LOG_LEVEL: 'debug' });
  const { sendRequest, code, token } = await signInGrower(server, smtp);
  await expectDownyAlarm(sendRequest);
  expect(server.output).not.toContain(token);
  expect(server.output).not.toMatch(new RegExp(`(?<![\\d.])${code}(?!\\d)`));
});

it('runs two API processes and two workers that start at the same moment', async () => {
  const [firstApi, secondApi] = await Promise.all(
    ['api', 'api', 'worker', 'worker'].map((role) =>
      startServer({ ...settings, PROCESS_ROLE: role }),
    ),
  );
  const { token } = await signInGrower(firstApi, smtp);
  await expectDownyAlarm(createHttpClient(secondApi, token));
});

it('has no dev route and no sample account', async () => {
  const sendRequest = createHttpClient(await startServer(settings));
  const db = new pg.Pool({ connectionString: settings.DATABASE_URL });
  const { rows } = await db.query('SELECT email FROM users').finally(() => db.end());
  expect([(await sendRequest('GET', '/dev/state')).status, rows]).toEqual([404, []]);
});

it('serves its OpenAPI description', async () => {
  const { body } = await createHttpClient(await startServer(settings))('GET', '/openapi.json');
  expect(
    body.paths['/vineyards'].post.requestBody.content['application/json'].schema.required,
  ).toContain('area_ha');
});

it('exits with 0 on SIGTERM', async () => {
  const server = await startServer(settings);
  server.child.kill('SIGTERM');
  expect(await server.exit).toEqual([0, null]);
});
