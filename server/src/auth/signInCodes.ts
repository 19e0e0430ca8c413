import { SIGN_IN_CODE_LENGTH } from '@rowrose/contract';
import { randomBytes, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { queryOptionalRow, type Queryable } from '../db/pool.ts';
import { generateCode } from './secrets.ts';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const SALT_BYTE_COUNT = 16;
const HASH_BYTE_COUNT = 32;

// A six-digit code needs a slow, salted hash to withstand an offline search for its lifetime.
const deriveKey = promisify<string, Buffer, number, Buffer>(scrypt);

/** Creates a code for `email` and invalidates the previous one. */
export async function createSignInCode(db: Queryable, email: string): Promise<string> {
  const code = generateCode('0123456789', SIGN_IN_CODE_LENGTH);
  const salt = randomBytes(SALT_BYTE_COUNT);
  await db.query(
    `INSERT INTO sign_in_codes (email, code_salt, code_hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))
     ON CONFLICT (email) DO UPDATE
     SET code_salt = $2, code_hash = $3, expires_at = excluded.expires_at, attempt_count = 0`,
    [email, salt, await deriveKey(code, salt, HASH_BYTE_COUNT), CODE_LIFETIME_MINUTES],
  );
  return code;
}

/** Returns true for at most one call per code. The attempt is counted before the comparison. */
export async function consumeSignInCode(
  db: Queryable,
  email: string,
  code: string,
): Promise<boolean> {
  const attempt = await queryOptionalRow<{ code_salt: Buffer }>(
    db,
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND expires_at > now() AND attempt_count < $2
     RETURNING code_salt`,
    [email, MAX_ATTEMPT_COUNT],
  );
  if (!attempt) return false;
  const codeHash = await deriveKey(code, attempt.code_salt, HASH_BYTE_COUNT);
  const { rowCount } = await db.query(
    'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2',
    [email, codeHash],
  );
  return rowCount === 1;
}
