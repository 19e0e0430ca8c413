import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { SMTPServer } from 'smtp-server';

/**
 * Starts an HTTP server on loopback. Its replaceable `handleRequest` returns `{ status?, body }`,
 * or null to leave the request unanswered.
 */
export async function startHttpServer(handleRequest) {
  const fake = { handleRequest, requests: [] };
  const server = createServer(async (incoming, response) => {
    const bytes = await buffer(incoming);
    const text = String(
      incoming.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes,
    );
    const request = {
      url: new URL(incoming.url, fake.url),
      headers: incoming.headers,
      body: text && JSON.parse(text),
    };
    fake.requests.push(request);
    const reply = await fake.handleRequest(request);
    if (!reply) return;
    const isRaw = typeof reply.body === 'string' || reply.body instanceof Uint8Array;
    response
      .writeHead(reply.status ?? 200, reply.headers)
      .end(isRaw ? reply.body : JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  fake.url = `http://127.0.0.1:${server.address().port}`;
  fake.close = () => server.close().closeAllConnections();
  return fake;
}

/** Builds Open-Meteo's reply to `request`. `getHour(epochMs)` overrides the values at a timestamp. */
export function createOpenMeteoReply({ url }, getHour = () => ({})) {
  const startMs = Date.parse(url.searchParams.get('start_date'));
  const hourCount = (Date.parse(url.searchParams.get('end_date')) - startMs) / 3_600_000 + 24;
  const hours = Array.from({ length: hourCount }, (_, index) => startMs + index * 3_600_000).map(
    (epochMs) => ({
      time: epochMs / 1_000,
      temperature_2m: 14,
      relative_humidity_2m: 50,
      precipitation: 0,
      wind_speed_10m: 1,
      ...getHour(epochMs),
    }),
  );
  const units = {
    time: 'unixtime',
    temperature_2m: '°C',
    relative_humidity_2m: '%',
    precipitation: 'mm',
    wind_speed_10m: 'm/s',
  };
  const hourly = Object.fromEntries(
    Object.keys(units).map((name) => [name, hours.map((hour) => hour[name])]),
  );
  return { body: { hourly_units: units, hourly } };
}

/** `mode` is `accept`, `reject` or `hang`. */
export async function startSmtpServer() {
  const fake = { mode: 'accept', mails: [] };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, callback) {
      if (fake.mode !== 'hang')
        callback(fake.mode === 'reject' ? new Error('Service unavailable') : undefined);
    },
    async onData(stream, _session, callback) {
      fake.mails.push(await simpleParser(stream));
      callback();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  fake.url = `smtp://127.0.0.1:${server.server.address().port}`;
  fake.close = () => server.close();
  return fake;
}
