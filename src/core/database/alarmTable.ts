import type { Alarm } from "../../models/alarm";
import type { SqlDriver, SqlStatement } from "../platform/dependencies";
import { buildReplaceStatement } from "./statements";

type AlarmRow = Omit<Alarm, "weekdays" | "enabled"> & {
  weekdays: string;
  enabled: number;
};

export async function selectAlarms(sqlDriver: SqlDriver): Promise<Alarm[]> {
  const rows = await sqlDriver.query<AlarmRow>(
    "SELECT * FROM alarms ORDER BY createdAt, id",
  );
  return rows.map((row) => ({
    ...row,
    weekdays: JSON.parse(row.weekdays),
    enabled: row.enabled === 1,
  }));
}

/** Compares the alarms by object identity. */
export function buildAlarmChangeStatements(
  previousAlarms: Alarm[],
  alarms: Alarm[],
): SqlStatement[] {
  const deletions = previousAlarms
    .filter(({ id }) => !alarms.some((alarm) => alarm.id === id))
    .map(({ id }) => ({
      sql: "DELETE FROM alarms WHERE id = ?",
      parameters: [id],
    }));
  const replacements = alarms
    .filter((alarm) => !previousAlarms.includes(alarm))
    .map((alarm) =>
      buildReplaceStatement("alarms", {
        ...alarm,
        weekdays: JSON.stringify(alarm.weekdays),
        enabled: Number(alarm.enabled),
      }),
    );
  return [...deletions, ...replacements];
}
