import type { SqlStatement, SqlValue } from "../platform/dependencies";

export function buildPlaceholders(values: unknown[]): string {
  return values.map(() => "?").join(", ");
}

/** Inserts or replaces a row. Its keys are the column names. */
export function buildReplaceStatement(
  table: string,
  row: Record<string, SqlValue>,
): SqlStatement {
  const columns = Object.keys(row);
  return {
    sql: `INSERT OR REPLACE INTO ${table} (${columns.join(", ")}) VALUES (${buildPlaceholders(columns)})`,
    parameters: Object.values(row),
  };
}
