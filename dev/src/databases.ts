import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const MISSING_DATABASE_CODE = '3D000';
/** Groups: everything up to the path, the database name, and the query string. */
const DATABASE_URL_PATTERN = /^([^/]*\/\/[^/?]*)\/?([^?]*)(.*)$/;

export function getDevDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL ||
    `postgres://${encodeURIComponent(userInfo().username)}@localhost/rowrose_dev`
  );
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(databaseUrl.replace(DATABASE_URL_PATTERN, '$2'));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(DATABASE_URL_PATTERN, `$1/${encodeURIComponent(name)}$3`);
}

async function executeStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

function executeAdminStatement(databaseUrl: string, sql: string): Promise<void> {
  return executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

/** Creates the database of `databaseUrl` if it is missing. A failure says how to fix it. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1').catch((error: pg.DatabaseError) => {
      if (error.code !== MISSING_DATABASE_CODE) throw error;
      return executeAdminStatement(
        databaseUrl,
        `CREATE DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}`,
      );
    });
  } catch (error) {
    const { message, code } = error as pg.DatabaseError;
    throw new Error(
      `Cannot use PostgreSQL (${message || code}).\nStart your server, or put DATABASE_URL=postgres://user:password@host:5432/rowrose_dev in .env, with a user who may create databases.`,
      { cause: error },
    );
  }
}

/** Creates an empty database on the development server, for a test or a benchmark. */
export async function createTemporaryDatabase(): Promise<{
  url: string;
  drop: () => Promise<void>;
}> {
  const name = `rowrose_tmp_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await ensureDatabase(url);
  return { url, drop: () => executeAdminStatement(url, `DROP DATABASE ${name} WITH (FORCE)`) };
}
