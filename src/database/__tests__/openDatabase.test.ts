import { createTestAdapters } from '@test/support/createTestAdapters';

import { openDatabase } from '../openDatabase';
import { buildSql } from '../sql';

const CREATE_TABLE = 'CREATE TABLE items (name TEXT UNIQUE);';
const SELECT_ITEMS = buildSql`SELECT name FROM items`;

async function createDatabase() {
  const { sqlConnection } = await createTestAdapters();
  return { sqlConnection, database: await openDatabase(sqlConnection, [CREATE_TABLE]) };
}

test('applies only the migrations that are new', async () => {
  const { sqlConnection } = await createDatabase();

  const database = await openDatabase(sqlConnection, [
    CREATE_TABLE,
    "INSERT INTO items VALUES ('a');",
  ]);

  expect(await database.queryRows(SELECT_ITEMS)).toEqual([{ name: 'a' }]);
});

test('a failed migration changes nothing', async () => {
  const { sqlConnection, database } = await createDatabase();
  const script = "INSERT INTO items VALUES ('a'); INSERT INTO items VALUES ('a');";

  await expect(openDatabase(sqlConnection, [CREATE_TABLE, script])).rejects.toThrow();

  expect(await database.queryRows(SELECT_ITEMS)).toEqual([]);
});

test('limits the size that the write-ahead log keeps after a large transaction', async () => {
  const { database } = await createDatabase();

  expect(await database.queryNumber(buildSql`PRAGMA journal_size_limit`)).toBeGreaterThan(0);
});

test('a query does not see a transaction that is rolled back', async () => {
  const { database } = await createDatabase();
  const insert = buildSql`INSERT INTO items VALUES ('a')`;

  const [, query] = await Promise.allSettled([
    database.runStatements(insert, insert),
    database.queryRows(SELECT_ITEMS),
  ]);

  expect(query).toEqual({ status: 'fulfilled', value: [] });
});

test('binds text as a parameter', async () => {
  const { database } = await createDatabase();
  const name = "'); DROP TABLE items; --";

  await database.runStatements(buildSql`INSERT INTO items VALUES (${name})`);

  expect(await database.queryRows(SELECT_ITEMS)).toEqual([{ name }]);
});
