import type { Database } from "sql.js";

import type {
  SqlDriver,
  SqlStatement,
} from "../../src/core/platform/dependencies";

/** Real SQLite, through sql.js, with fault injection. */
export class FakeSqlDriver implements SqlDriver {
  failure: "none" | "writes" | "all" = "none";
  statementCount = 0;

  constructor(readonly database: Database) {}

  async query<Row>(
    sql: string,
    parameters: (string | number)[] = [],
  ): Promise<Row[]> {
    if (this.failure === "all") {
      throw new Error("unable to open database file");
    }
    this.statementCount += 1;
    // Android binds the parameters of a SELECT as strings.
    const statement = this.database.prepare(sql, parameters.map(String));
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    statement.free();
    return rows;
  }

  async executeBatch(statements: SqlStatement[]): Promise<void> {
    if (this.failure !== "none") {
      throw new Error("database or disk is full");
    }
    this.statementCount += statements.length;
    this.database.run("BEGIN");
    try {
      statements.forEach(({ sql, parameters }) =>
        this.database.run(sql, parameters),
      );
      this.database.run("COMMIT");
    } catch (error) {
      this.database.run("ROLLBACK");
      throw error;
    }
  }
}
