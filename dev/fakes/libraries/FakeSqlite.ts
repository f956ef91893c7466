import type { Database, SqlValue } from "sql.js";

interface Execution {
  sql: string;
  params: SqlValue[];
}

const SQLITE_FULL = 13;
const SQLITE_CONSTRAINT = 19;

/** react-native-sqlite-storage's native module, over real SQLite. */
export class FakeSqlite {
  failure: "none" | "open" | "writes" = "none";
  openedLocation: string | null = null;
  private isInTransaction = false;

  constructor(
    readonly database: Database,
    private readonly osName: "android" | "ios",
  ) {}

  /** A kill rolls back the open transaction and resets the connection's pragmas. */
  closeConnection(): void {
    if (this.isInTransaction) {
      this.execute({ sql: "ROLLBACK", params: [] });
    }
    this.database.run("PRAGMA foreign_keys = OFF");
  }

  createNativeModule() {
    return {
      open: (
        options: { dblocation: string },
        onSuccess: () => void,
        onError: () => void,
      ) => {
        this.openedLocation = options.dblocation;
        queueMicrotask(this.failure === "open" ? onError : onSuccess);
      },
      backgroundExecuteSqlBatch: (
        { executes }: { executes: Execution[] },
        onSuccess: (results: object[]) => void,
      ) => {
        const results = executes.map((execution) => this.execute(execution));
        queueMicrotask(() => onSuccess(results));
      },
    };
  }

  private execute({ sql, params }: Execution) {
    const [command = ""] = sql.trim().toUpperCase().split(/\W/);
    if (
      this.failure === "writes" &&
      !/SELECT|PRAGMA|BEGIN|COMMIT|ROLLBACK/.test(command)
    ) {
      return {
        type: "error",
        result: { code: SQLITE_FULL, message: "database or disk is full" },
      };
    }
    const bindsStrings = this.osName === "android" && command === "SELECT";
    try {
      const [table] = this.database.exec(
        sql,
        bindsStrings ? params.map((value) => String(value ?? "")) : params,
      );
      if (/BEGIN|COMMIT|ROLLBACK/.test(command)) {
        this.isInTransaction = command === "BEGIN";
      }
      const rows = table?.values.map((values) =>
        Object.fromEntries(
          table.columns.map((column, index) => [column, values[index]]),
        ),
      );
      return { type: "success", result: { rows } };
    } catch (error) {
      return {
        type: "error",
        result: { code: SQLITE_CONSTRAINT, message: String(error) },
      };
    }
  }
}
