import type { Session, User } from '@rowrose/contract';
import { randomBytes } from 'node:crypto';
import { queryOptionalRow, queryRow, type Queryable } from '../db/pool.ts';
import { hashSecret } from './secrets.ts';

export const SESSION_IDLE_TIMEOUT = '90 days';
const TOKEN_BYTE_COUNT = 32;

/** Creates a session for `email`, and its user on the first sign-in. */
export async function createSession(db: Queryable, email: string): Promise<Session> {
  const user = await queryRow<User>(
    db,
    'INSERT INTO users (email) VALUES ($1) ON CONFLICT (email) DO UPDATE SET email = $1 RETURNING *',
    [email],
  );
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await db.query('INSERT INTO sessions (user_id, token_hash) VALUES ($1, $2)', [
    user.id,
    hashSecret(token),
  ]);
  return { token, user };
}

/** Finds the unexpired session of `token` and extends it, with at most one write per hour. */
export async function resumeSession(
  db: Queryable,
  token: string,
): Promise<{ sessionId: string; user: User } | null> {
  const row = await queryOptionalRow<User & { session_id: string; needs_extension: boolean }>(
    db,
    `SELECT users.*, sessions.id AS session_id, last_used_at < now() - interval '1 hour' AS needs_extension
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE token_hash = $1 AND last_used_at > now() - $2::interval`,
    [hashSecret(token), SESSION_IDLE_TIMEOUT],
  );
  if (!row) return null;
  const { session_id: sessionId, needs_extension: needsExtension, ...user } = row;
  if (needsExtension)
    await db.query('UPDATE sessions SET last_used_at = now() WHERE id = $1', [sessionId]);
  return { sessionId, user };
}
