import { buildDevApi } from '@rowrose/dev/src/api/buildDevApi.ts';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { setUpTestBackend } from '../support/testBackend.ts';

const backend = setUpTestBackend();
const anonymous = backend.createClient();
let email;

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

async function requestCode() {
  await anonymous.post('/auth/code', { email });
  return (await anonymous.get(`/dev/mail?to=${email}`)).body.code;
}

function submitCode(code) {
  return anonymous.post('/auth/session', { email, code });
}

describe('a sign-in code', () => {
  it('creates a session for a user without a role', async () => {
    const { body } = await submitCode(await requestCode());
    expect((await backend.createClient(body.token).get('/account')).body).toMatchObject({
      email,
      role: null,
    });
  });

  it('works once, even for concurrent requests', async () => {
    const code = await requestCode();
    const responses = await Promise.all([submitCode(code), submitCode(code), submitCode(code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it('expires', async () => {
    const code = await requestCode();
    await backend.queryRows(
      "UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'",
    );
    expect((await submitCode(code)).status).toBe(401);
  });

  it('is invalid after five wrong guesses', async () => {
    const code = await requestCode();
    await Promise.all(
      Array.from({ length: 5 }, () => submitCode(code === '000000' ? '111111' : '000000')),
    );
    expect((await submitCode(code)).status).toBe(401);
  });

  it('is limited per address across API instances', async () => {
    for (let count = 0; count < 5; count++) await requestCode();
    const secondApi = await buildDevApi(backend.services);
    const response = await secondApi.inject({
      method: 'POST',
      url: '/auth/code',
      payload: { email: email.toUpperCase() },
    });
    expect([response.statusCode, response.json().message]).toEqual([
      429,
      'Too many attempts. Try again in 15 minutes.',
    ]);
  });

  it('allows 100 guesses a minute per IP address', async () => {
    const sendGuess = () =>
      backend.router.inject({
        method: 'POST',
        url: '/auth/session',
        payload: { email, code: '123456' },
        remoteAddress: '127.0.0.2',
      });
    const responses = await Promise.all(Array.from({ length: 101 }, sendGuess));
    expect(responses.filter(({ statusCode }) => statusCode === 429)).toHaveLength(1);
  });

  it('reports a mail failure', async () => {
    vi.spyOn(backend.services.mail, 'sendMail').mockRejectedValueOnce(new Error('SMTP timeout'));
    expect(await anonymous.post('/auth/code', { email })).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('could not send') },
    });
  });

  it('refuses an address with a line break', async () => {
    expect(
      (await anonymous.post('/auth/code', { email: 'a@example.com\r\nBcc: b@example.com' })).status,
    ).toBe(422);
  });
});

it('stores neither codes nor tokens in plain text', async () => {
  const code = await requestCode();
  const user = await backend.createUser();
  const [{ code_hash }] = await backend.queryRows(
    'SELECT code_hash FROM sign_in_codes WHERE email = $1',
    [email],
  );
  const [{ token_hash }] = await backend.queryRows(
    'SELECT token_hash FROM sessions WHERE user_id = $1',
    [user.id],
  );
  expect([
    code_hash.includes(code),
    token_hash.includes(user.token),
    token_hash.toString('base64url') === user.token,
  ]).toEqual([false, false, false]);
});

describe('a session', () => {
  it('ends at sign-out', async () => {
    const user = await backend.createUser();
    await user.delete('/auth/session');
    expect((await user.get('/vineyards')).status).toBe(401);
  });

  it.each([
    [89, 200],
    [91, 401],
  ])('unused for %i days gets %i', async (dayCount, expectedStatus) => {
    const user = await backend.createUser();
    await backend.queryRows(
      'UPDATE sessions SET last_used_at = now() - make_interval(days => $1)',
      [dayCount],
    );
    expect((await user.get('/vineyards')).status).toBe(expectedStatus);
  });

  it('is unaffected by the agronomic clock', async () => {
    const user = await backend.createUser();
    await backend.setClock('2040-01-01T00:00Z');
    expect((await user.get('/vineyards')).status).toBe(200);
  });
});

it('refuses to change a chosen role', async () => {
  const grower = await backend.createUser();
  expect(
    (await grower.post('/auth/role', { role: 'technician', display_name: 'Sofia' })).status,
  ).toBe(409);
});
