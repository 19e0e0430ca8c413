import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { REPOSITORY_ROOT } from '../../support/expoExport.ts';
import {
  createOpenMeteoReply,
  startHttpServer,
  startSmtpServer,
} from '../../support/loopbackServers.ts';

export const WAIT_OPTIONS = { timeout: 120_000, interval: 100 };

/** Starts loopback mail and weather servers, and returns the settings that point to them. */
export async function startExternalServices(databaseUrl) {
  const smtp = await startSmtpServer();
  const weather = await startHttpServer(createOpenMeteoReply);
  onTestFinished(smtp.close);
  onTestFinished(weather.close);
  const settings = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Rowrose <rowrose@example.com>',
    OPEN_METEO_FORECAST_URL: weather.url,
    OPEN_METEO_HISTORY_URL: weather.url,
    EXPO_BASE_URL: weather.url,
    WEATHER_PULLS_PER_MINUTE: '1000000',
    PORT: '0',
  };
  return { smtp, weather, settings };
}

/** Runs the production entry point outside the repository, so that no `.env` applies. */
export function spawnServer(settings) {
  const args = [
    '--import',
    import.meta.resolve('tsx'),
    join(REPOSITORY_ROOT, 'server/src/main.ts'),
  ];
  const child = spawn(process.execPath, args, {
    cwd: tmpdir(),
    env: { PATH: process.env.PATH, ...settings },
  });
  const server = { child, output: '', exit: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (server.output += chunk));
  onTestFinished(() => child.kill('SIGKILL'));
  return server;
}

export async function startServer(settings) {
  const server = spawnServer(settings);
  await vi.waitUntil(
    () => server.output.includes('Rowrose started') || server.child.exitCode !== null,
    WAIT_OPTIONS,
  );
  if (server.child.exitCode !== null) throw new Error(`The server exited: ${server.output}`);
  server.url = /listening at (http[^"]+)/.exec(server.output)?.[1];
  return server;
}

export function createHttpClient(server, token) {
  return async function sendRequest(method, path, body) {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    const response = await fetch(server.url + path, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  };
}

export async function signInGrower(server, smtp) {
  const email = 'anna@example.com';
  await createHttpClient(server)('POST', '/auth/code', { email });
  const [code] = /\d{6}/.exec(smtp.mails.at(-1).text);
  const { token } = (await createHttpClient(server)('POST', '/auth/session', { email, code })).body;
  const sendRequest = createHttpClient(server, token);
  await sendRequest('POST', '/auth/role', { role: 'grower', display_name: 'Anna Berg' });
  return { sendRequest, code, token };
}

/** Rain in every hour. */
export function createRainyReply(request) {
  return createOpenMeteoReply(request, () => ({ precipitation: 1 }));
}

/** A flowering vineyard, in the hemisphere that is before its harvest on the real date. */
export async function createFloweringVineyard(sendRequest) {
  const monthIndex = new Date().getUTCMonth();
  const lat = monthIndex >= 2 && monthIndex <= 7 ? 45 : -34;
  const { body: vineyard } = await sendRequest('POST', '/vineyards', {
    name: 'River Terrace',
    lat,
    lon: 19,
    area_ha: 5,
    variety_id: 'merlot',
    soil: 'loam',
  });
  await sendRequest('POST', `/vineyards/${vineyard.id}/observations`, {
    kind: 'stage',
    bbch: 65,
    date: new Date().toISOString().slice(0, 10),
  });
  return vineyard;
}
