import type { SimulatedPhone } from "../../dev/fakes/libraries/SimulatedPhone";
import type { AlarmSession } from "../../src/models/session";

export type StoredSession = Omit<AlarmSession, "lessons">;

export function selectRows<Row>(phone: SimulatedPhone, sql: string): Row[] {
  const [table] = phone.sqlite.database.exec(sql);
  return (table?.values ?? []).map(
    (values) =>
      Object.fromEntries(
        table.columns.map((column, index) => [column, values[index]]),
      ) as Row,
  );
}

export function selectSessions(phone: SimulatedPhone): StoredSession[] {
  return selectRows<StoredSession>(
    phone,
    `SELECT id, alarmId, firedAt, state, currentQuestionIndex, itemIds,
       returnMinutes, isSilenced FROM sessions`,
  ).map((row) => ({ ...row, itemIds: JSON.parse(String(row.itemIds)) }));
}

export function isUnsolved({ state }: StoredSession): boolean {
  return state !== "solved" && state !== "expired";
}

export function isOnScreen(session: StoredSession | undefined): boolean {
  return session?.state === "lesson" || session?.state === "challenge";
}

export function listAnsweredItemIds(session: StoredSession): string[] {
  return session.state === "solved"
    ? session.itemIds
    : session.itemIds.slice(0, session.currentQuestionIndex);
}
