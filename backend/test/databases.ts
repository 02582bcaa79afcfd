import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import pg from 'pg';
import type { Environment } from '../src/settings/settings';
import { makeTempDir } from './app';

/** Makes an empty database that lasts as long as its group of tests, and gives its settings. */
type NewDatabase = () => Promise<Environment>;
type Tests = (newDatabase: NewDatabase) => void;

const serverUrl = process.env.TEST_DATABASE_URL;

export async function queryServer(sql: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

export function describeOnPglite(name: string, tests: Tests) {
  describe(`${name}, on PGlite`, () => {
    const folders: string[] = [];
    tests(async () => {
      folders.push(makeTempDir());
      return { DATA_DIR: folders.at(-1) };
    });
    afterAll(() => folders.forEach(folder => rmSync(folder, { recursive: true })));
  });
}

export function describeOnPostgres(name: string, tests: Tests) {
  if (!serverUrl) {
    process.stderr.write(`Skipped, as TEST_DATABASE_URL is not set: ${name}, on PostgreSQL\n`);
    test.todo(`${name}, on PostgreSQL (needs TEST_DATABASE_URL)`);
    return;
  }
  describe(`${name}, on PostgreSQL`, () => {
    const databases: string[] = [];
    tests(async () => {
      const database = `test_${randomUUID().replaceAll('-', '')}`;
      await queryServer(`create database ${database}`);
      databases.push(database);
      const url = new URL(serverUrl);
      url.pathname = database;
      return { DATABASE_URL: url.href };
    });
    afterAll(async () => {
      for (const database of databases) {
        await queryServer(`drop database if exists ${database} with (force)`);
      }
    });
  });
}

export function describeOnEachDatabase(name: string, tests: Tests) {
  describeOnPglite(name, tests);
  describeOnPostgres(name, tests);
}
