import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** Set it to run the API tests on a PostgreSQL server, in databases that they create and drop. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement);
  await client.end();
}

export async function scratchDatabase() {
  const name = `nightlife_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  return {
    url: Object.assign(new URL(POSTGRES_URL), { pathname: name }).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
