import initSqlJs from 'sql.js/dist/sql-wasm-inline';

export const sqlJsPromise = initSqlJs();

function selectRows(database, sql, parameters) {
  const statement = database.prepare(sql, parameters);
  const rows = [];
  try {
    while (statement.step()) rows.push(statement.getAsObject());
  } finally {
    statement.free();
  }
  return rows;
}

/**
 * Returns an `openDatabase` service over in-memory SQLite, with expo-sqlite's async methods.
 * Every call opens the same database, so a second container sees the data of the first.
 */
export function createFakeDatabase() {
  const databasePromise = sqlJsPromise.then(({ Database }) => new Database());

  return async function openDatabase() {
    const database = await databasePromise;
    return {
      async execAsync(sql) {
        database.exec(sql);
      },
      async runAsync(sql, parameters) {
        database.run(sql, parameters);
        return { changes: database.getRowsModified() };
      },
      getAllAsync: async (sql, parameters) => selectRows(database, sql, parameters),
      getFirstAsync: async (sql, parameters) => selectRows(database, sql, parameters)[0] ?? null,
      closeAsync: async () => {}
    };
  };
}

/** Like createFakeDatabase. After `setFailing(true)`, opening and every statement reject. */
export function createFailingDatabase() {
  const openWorkingDatabase = createFakeDatabase();
  let isFailing = false;

  function addFailure(method) {
    return async (...parameters) => {
      if (isFailing) throw new Error('database or disk is full');
      return method(...parameters);
    };
  }

  async function openDatabase() {
    const methods = Object.entries(await openWorkingDatabase());
    return Object.fromEntries(methods.map(([name, method]) => [name, addFailure(method)]));
  }

  return {
    openDatabase: addFailure(openDatabase),
    setFailing(value) {
      isFailing = value;
    }
  };
}
