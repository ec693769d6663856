import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { MAX_CACHED_STATEMENT_COUNT } from '@/constants/limits';

import { openSqlConnection } from '../sqlConnection';

const mockExecute = jest.fn().mockResolvedValue([]);
const mockClose = jest.fn();
const mockFinalize = jest.fn().mockRejectedValue(new Error('The last run failed'));
const mockPrepare = jest.fn(async (sql: string) => ({
  executeAsync: async (parameters: unknown[]) => ({
    getAllAsync: () => mockExecute(sql, parameters),
  }),
  finalizeAsync: mockFinalize,
}));

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({
    execAsync: mockExecute,
    prepareAsync: mockPrepare,
    getAllAsync: mockExecute,
    closeAsync: mockClose,
  })),
  deleteDatabaseAsync: jest.fn(async () => {
    if (mockClose.mock.calls.length === 0) throw new Error('The database is open');
  }),
}));

jest.mock('../preferenceStore', () => {
  const { MemoryKeyValueStore } = jest.requireActual('@dev/fakes/MemoryKeyValueStore');
  return { preferenceStore: new MemoryKeyValueStore() };
});

beforeEach(() => jest.clearAllMocks());

test.each(['executeScript', 'runStatement', 'queryRows'] as const)(
  '%s rejects with diskFull on SQLITE_FULL',
  async (method) => {
    const connection = await openSqlConnection();
    mockExecute.mockRejectedValueOnce(new Error('Error code \r: database or disk is full'));

    await expect(connection[method]('VACUUM', [])).rejects.toMatchObject({ code: 'diskFull' });
  },
);

test("stores a name with Expo's reference prefix in another form and reads it back", async () => {
  const name = '__expo_dynamic_extension__#1.jpg.asc';
  const connection = await openSqlConnection();

  await connection.runStatement('INSERT INTO files VALUES (?)', [name]);
  const [, [storedName]] = mockExecute.mock.lastCall;
  mockExecute.mockResolvedValueOnce([{ name: storedName }]);
  const rows = await connection.queryRows('SELECT name FROM files WHERE name = ?', [name]);

  expect(storedName).not.toContain('__expo_dynamic_extension__#');
  expect(mockExecute).toHaveBeenLastCalledWith(expect.any(String), [storedName]);
  expect(rows).toEqual([{ name }]);
});

test('compiles a repeated statement once', async () => {
  const connection = await openSqlConnection();

  await connection.queryRows('SELECT ?', [1]);
  await connection.queryRows('SELECT ?', [2]);

  expect(mockPrepare).toHaveBeenCalledTimes(1);
  expect(mockExecute).toHaveBeenLastCalledWith('SELECT ?', [2]);
});

test('finalizes the cached statements when there are too many', async () => {
  const connection = await openSqlConnection();

  for (let index = 0; index <= MAX_CACHED_STATEMENT_COUNT; index += 1) {
    await connection.queryRows(`SELECT ${index}`, []);
  }

  expect(mockFinalize).toHaveBeenCalledTimes(MAX_CACHED_STATEMENT_COUNT);
});

test('keeps a readable database', async () => {
  await openSqlConnection();

  expect(deleteDatabaseAsync).not.toHaveBeenCalled();
});

test.each(['file is not a database', 'database disk image is malformed'])(
  'replaces the database after "%s"',
  async (message) => {
    mockExecute.mockRejectedValueOnce(new Error(message));

    await openSqlConnection();

    expect(deleteDatabaseAsync).toHaveBeenCalledTimes(1);
    expect(openDatabaseAsync).toHaveBeenCalledTimes(2);
  },
);

test.each([
  ['ok', 0],
  ['Page 7: never used', 1],
])('after a corruption error, the check result "%s" causes %i deletions', async (result, count) => {
  const connection = await openSqlConnection();
  mockExecute.mockRejectedValueOnce(new Error('database disk image is malformed'));
  await expect(connection.queryRows('SELECT * FROM files', [])).rejects.toThrow('malformed');
  mockExecute.mockResolvedValueOnce(undefined).mockResolvedValueOnce([{ quick_check: result }]);

  await openSqlConnection();
  await openSqlConnection();

  expect(deleteDatabaseAsync).toHaveBeenCalledTimes(count);
});

test.each(['database is locked', 'disk I/O error', 'database or disk is full'])(
  'keeps the database and rejects after "%s"',
  async (message) => {
    mockExecute.mockRejectedValueOnce(new Error(message));

    await expect(openSqlConnection()).rejects.toThrow(message);

    expect(deleteDatabaseAsync).not.toHaveBeenCalled();
  },
);
