import { sessionSchema, type Session } from '@rowrose/contract';
import { z } from 'zod';
import type { SecretStore } from '../device/device';
import type { AppServices } from '../services';
import { hasStatus } from '../utils/errors';

const SESSION_KEY = 'session';
const ENDED_TOKENS_KEY = 'ended-tokens';

/** An unreadable value, such as one from a restored backup, gives `fallback`. */
async function readJson<Value>(
  secrets: SecretStore,
  key: string,
  schema: z.ZodType<Value>,
  fallback: Value,
): Promise<Value> {
  try {
    return schema.parse(JSON.parse((await secrets.readSecret(key)) ?? ''));
  } catch {
    return fallback;
  }
}

function readEndedTokens(secrets: SecretStore): Promise<string[]> {
  return readJson(secrets, ENDED_TOKENS_KEY, z.array(z.string()), []);
}

export function readSession(secrets: SecretStore): Promise<Session | null> {
  return readJson(secrets, SESSION_KEY, sessionSchema.nullable(), null);
}

export function writeSession(secrets: SecretStore, session: Session | null): Promise<void> {
  return secrets.writeSecret(SESSION_KEY, JSON.stringify(session));
}

/** Keeps `token` until the server has revoked it, so that an offline sign-out also stops pushes. */
export async function recordEndedToken(secrets: SecretStore, token: string): Promise<void> {
  await secrets.writeSecret(
    ENDED_TOKENS_KEY,
    JSON.stringify([...(await readEndedTokens(secrets)), token]),
  );
}

export async function revokeEndedTokens({
  createApi,
  device: { secrets },
}: AppServices): Promise<void> {
  for (const token of await readEndedTokens(secrets)) {
    try {
      await createApi(token).deleteSession();
    } catch (error) {
      if (!hasStatus(error, 401)) return;
    }
    const remainingTokens = (await readEndedTokens(secrets)).filter((other) => other !== token);
    await secrets.writeSecret(ENDED_TOKENS_KEY, JSON.stringify(remainingTokens));
  }
}
