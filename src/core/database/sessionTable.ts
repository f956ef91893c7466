import { type AlarmSession, isSessionOpen } from "../../models/session";
import type { SqlDriver, SqlStatement } from "../platform/dependencies";
import { buildReplaceStatement } from "./statements";

type SessionRow = Omit<
  AlarmSession,
  "itemIds" | "lessons" | "isSilenced" | "isTest"
> & { itemIds: string; lessons: string; isSilenced: number; isTest: number };

export async function selectOpenSession(
  sqlDriver: SqlDriver,
): Promise<AlarmSession | null> {
  const [row] = await sqlDriver.query<SessionRow>(
    `SELECT * FROM sessions
     WHERE state IN ('ringing', 'lesson', 'challenge', 'snoozedUnsolved')`,
  );
  if (row === undefined) {
    return null;
  }
  return {
    ...row,
    itemIds: JSON.parse(row.itemIds),
    lessons: JSON.parse(row.lessons),
    isSilenced: row.isSilenced === 1,
    isTest: row.isTest === 1,
  };
}

export function buildSessionStatement(session: AlarmSession): SqlStatement {
  return buildReplaceStatement("sessions", {
    ...session,
    itemIds: JSON.stringify(session.itemIds),
    // Closed sessions drop their content, which keeps the OS's backup small.
    lessons: JSON.stringify(isSessionOpen(session) ? session.lessons : []),
    isSilenced: Number(session.isSilenced),
    isTest: Number(session.isTest),
  });
}
