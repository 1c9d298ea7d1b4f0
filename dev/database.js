import 'dotenv/config';
import { userInfo } from 'node:os';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const SERVER_URL =
  process.env.DATABASE_URL || `postgres://${userInfo().username}@localhost/postgres`;

async function runOnServer(runQueries) {
  const client = new pg.Client({
    connectionString: SERVER_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await runQueries(client);
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port}: ${error.message || error.code}\n` +
        'Start PostgreSQL, and set DATABASE_URL, in the environment or in .env, to a role with CREATEDB:\n' +
        '  DATABASE_URL=postgres://USER:PASSWORD@localhost/postgres',
    );
  } finally {
    await client.end();
  }
}

/** Creates the database on the server at DATABASE_URL, unless it exists, and returns its URL. */
export async function createDatabase(name) {
  await runOnServer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(name)}`);
  });
  return Object.assign(new URL(SERVER_URL), { pathname: `/${name}` }).href;
}

export const dropDatabase = (name) =>
  runOnServer((client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
