import { atom } from "jotai";
import * as z from "zod/mini";

import {
  alarmListAtom,
  sessionAtom,
  storageStatusAtom,
  testAlarmTimeAtom,
} from "../../../atoms/alarms";
import { userTopicsAtom } from "../../../atoms/topics";
import type { AppContext } from "../../../core/appContext";
import { selectAlarms } from "../../../core/database/alarmTable";
import { migrateDatabase } from "../../../core/database/migrations";
import { selectOpenSession } from "../../../core/database/sessionTable";
import { selectUserTopics } from "../../../core/database/userTopicTable";
import type { SqlStatement } from "../../../core/platform/dependencies";
import { readStoredValue, writeStoredValue } from "../../../core/storedValue";
import { loadUserSettings } from "../../settings/services/userSettings";
import { loadEntitlement } from "../../subscription/services/entitlement";
import type { EngineState } from "./engineState";
import { reduceSession } from "./reduceSession";

const TEST_ALARM_KEY = "testAlarmMs";

/** Writes that the database has not accepted yet, oldest first. */
const unsavedStatementsAtom = atom<SqlStatement[]>([]);

/**
 * Fills the atoms from storage, once per process. From then on they are a
 * write-through cache, which keeps a session going if the database fails.
 */
export async function loadEngineState(context: AppContext): Promise<void> {
  const { clock, crashReporter, sqlDriver, store } = context;
  const [testAlarmMs] = await Promise.all([
    readStoredValue(context, TEST_ALARM_KEY, z.nullable(z.number())),
    loadUserSettings(context),
    loadEntitlement(context),
  ]);
  try {
    await migrateDatabase(sqlDriver);
    const [alarms, session, userTopics] = await Promise.all([
      selectAlarms(sqlDriver),
      selectOpenSession(sqlDriver),
      selectUserTopics(sqlDriver),
    ]);
    store.set(userTopicsAtom, userTopics);
    publishEngineState(context, {
      alarms,
      session:
        session &&
        reduceSession(session, { type: "interrupted" }, clock.getNowMs()),
      testAlarmMs: testAlarmMs ?? null,
    });
    store.set(storageStatusAtom, "ready");
  } catch (error) {
    crashReporter.reportError(error, "load database");
    store.set(storageStatusAtom, "failed");
  }
}

export function getEngineState({ store }: AppContext): EngineState {
  return {
    alarms: store.get(alarmListAtom),
    session: store.get(sessionAtom),
    testAlarmMs: store.get(testAlarmTimeAtom),
  };
}

export function publishEngineState(
  { store }: AppContext,
  state: EngineState,
): void {
  const previousAlarms = store.get(alarmListAtom);
  const hasSameAlarms =
    state.alarms.length === previousAlarms.length &&
    state.alarms.every((alarm, index) => alarm === previousAlarms[index]);
  store.set(alarmListAtom, hasSameAlarms ? previousAlarms : state.alarms);
  store.set(sessionAtom, state.session);
  store.set(testAlarmTimeAtom, state.testAlarmMs);
}

/** Keeps the statements until a commit succeeds. */
export function queueStatements(
  { store }: AppContext,
  statements: SqlStatement[],
): void {
  store.set(unsavedStatementsAtom, (unsaved) => [...unsaved, ...statements]);
}

/**
 * Commits the queued statements and the given ones in one transaction. On failure
 * it rejects, and only the queued statements are tried again later.
 */
export async function commitStatements(
  { sqlDriver, store }: AppContext,
  statements: SqlStatement[] = [],
): Promise<void> {
  const batch = [...store.get(unsavedStatementsAtom), ...statements];
  if (batch.length > 0) {
    await sqlDriver.executeBatch(batch);
    store.set(unsavedStatementsAtom, []);
  }
}

export function writeTestAlarmTime(
  context: AppContext,
  testAlarmMs: number | null,
): Promise<void> {
  return writeStoredValue(context, TEST_ALARM_KEY, testAlarmMs);
}
