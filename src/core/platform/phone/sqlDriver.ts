import SQLite, {
  type ResultSet,
  type SQLError,
} from "react-native-sqlite-storage";

import type { SqlDriver, SqlValue } from "../dependencies";

type ErrorCallback = (failure: Partial<SQLError>) => void;

/** The library's type definitions omit sqlBatch and misstate executeSql's callbacks. */
interface Database {
  executeSql(
    sql: string,
    parameters: SqlValue[],
    onSuccess: (result: ResultSet) => void,
    onError: ErrorCallback,
  ): void;
  sqlBatch(
    statements: [string, SqlValue[]][],
    onSuccess: () => void,
    onError: ErrorCallback,
  ): void;
}

/** A failure is a plain object, whose message can quote row values. */
function createSqlError({ code = 0, message }: Partial<SQLError>): Error {
  const error = new Error(
    __DEV__ ? message : `SQLite failed with code ${code}.`,
  );
  error.name = `SqlError${code}`;
  return error;
}

/** In the library's promise mode, a failed open leaves every query pending. */
function runWithCallbacks<Result>(
  operation: (
    onSuccess: (result: Result) => void,
    onError: ErrorCallback,
  ) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    operation(resolve, (failure) => reject(createSqlError(failure))),
  );
}

function executeSql(database: Database, sql: string, parameters: SqlValue[]) {
  return runWithCallbacks<ResultSet>((onSuccess, onError) =>
    database.executeSql(sql, parameters, onSuccess, onError),
  );
}

async function openDatabase(): Promise<Database> {
  // iOS excludes the "default" location from backups.
  const database = (await runWithCallbacks<unknown>((onSuccess, onError) =>
    SQLite.openDatabase(
      { name: "wakelore.db", location: "Library" },
      onSuccess,
      onError,
    ),
  )) as Database;
  await executeSql(database, "PRAGMA foreign_keys = ON", []);
  return database;
}

export function createSqlDriver(): SqlDriver {
  let databasePromise: Promise<Database> | null = null;

  function getDatabase(): Promise<Database> {
    databasePromise ??= openDatabase().catch((error: unknown) => {
      databasePromise = null;
      throw error;
    });
    return databasePromise;
  }

  return {
    async query(sql, parameters = []) {
      const result = await executeSql(await getDatabase(), sql, parameters);
      return result.rows.raw();
    },
    // transaction() commits early when its callback awaits or throws.
    async executeBatch(statements) {
      const database = await getDatabase();
      await runWithCallbacks<void>((onSuccess, onError) =>
        database.sqlBatch(
          statements.map(({ sql, parameters = [] }) => [sql, parameters]),
          onSuccess,
          onError,
        ),
      );
    },
  };
}
