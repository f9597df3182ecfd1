import { createDatabase, DatabaseVersionError } from '../../storage/database';
import { MIGRATIONS } from '../../storage/migrations';
import { createFakeDatabase } from '../support/fakes/database';

const SELECT_EMAIL = 'SELECT email FROM account';

async function writeThenFail(connection) {
  await connection.runAsync('UPDATE account SET email = ?', ['partial@example.com']);
  throw new Error('Interrupted');
}

test('does not open the database before the first use', () => {
  const openDatabase = jest.fn();

  createDatabase(openDatabase);

  expect(openDatabase).not.toHaveBeenCalled();
});

test('opens once for concurrent first uses', async () => {
  const openDatabase = jest.fn(createFakeDatabase());
  const database = createDatabase(openDatabase);

  await Promise.all([database.selectRow(SELECT_EMAIL), database.selectRow(SELECT_EMAIL)]);

  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test('migrates a new database to the latest version', async () => {
  const database = createDatabase(createFakeDatabase());

  expect(await database.selectRow('PRAGMA user_version')).toEqual({
    user_version: MIGRATIONS.length
  });
});

test('retries a failed open on the next use, with the data intact', async () => {
  const openDatabase = jest.fn(createFakeDatabase());
  await createDatabase(openDatabase).runStatement("UPDATE account SET email = 'ada@example.com'");
  openDatabase.mockRejectedValueOnce(new Error('Database is locked'));
  const database = createDatabase(openDatabase);

  await expect(database.selectRow(SELECT_EMAIL)).rejects.toThrow('Database is locked');
  expect(await database.selectRow(SELECT_EMAIL)).toEqual({ email: 'ada@example.com' });
});

test('refuses a database from a newer release', async () => {
  const openDatabase = createFakeDatabase();
  const connection = await openDatabase();
  await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(createDatabase(openDatabase).selectRow('SELECT 1')).rejects.toThrow(
    DatabaseVersionError
  );
});

test('rolls back a migration that fails halfway', async () => {
  const openDatabase = createFakeDatabase();
  const connection = await openDatabase();
  await connection.execAsync('CREATE TABLE photos (id)');

  await expect(createDatabase(openDatabase).selectRow('SELECT 1')).rejects.toThrow(
    'already exists'
  );
  expect(await connection.getAllAsync('SELECT name FROM sqlite_schema')).toEqual([
    { name: 'photos' }
  ]);
});

test('a concurrent read never sees the writes of a failed transaction', async () => {
  const database = createDatabase(createFakeDatabase());

  const [transaction, read] = await Promise.allSettled([
    database.runTransaction(writeThenFail),
    database.selectRow(SELECT_EMAIL)
  ]);

  expect(transaction.reason.message).toBe('Interrupted');
  expect(read.value).toEqual({ email: null });
});

test('a failed transaction does not roll back a concurrent write', async () => {
  const database = createDatabase(createFakeDatabase());

  await Promise.allSettled([
    database.runTransaction(writeThenFail),
    database.runStatement("UPDATE account SET email = 'ada@example.com'")
  ]);

  expect(await database.selectRow(SELECT_EMAIL)).toEqual({ email: 'ada@example.com' });
});
