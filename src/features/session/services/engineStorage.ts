import * as d from "decoders";
import { atom } from "jotai";

import {
  alarmListAtom,
  sessionAtom,
  storageStatusAtom,
  testAlarmTimeAtom,
} from "../../../atoms/alarms";
import { limitsAtom } from "../../../atoms/subscription";
import { userTopicsAtom } from "../../../atoms/topics";
import type { AppContext } from "../../../core/appContext";
import {
  buildAlarmChangeStatements,
  selectAlarms,
} from "../../../core/database/alarmTable";
import { migrateDatabase } from "../../../core/database/migrations";
import {
  buildSessionStatement,
  selectOpenSession,
} from "../../../core/database/sessionTable";
import { selectUserTopics } from "../../../core/database/userTopicTable";
import type {
  SqlDriver,
  SqlStatement,
} from "../../../core/platform/dependencies";
import { readStoredValue, writeStoredValue } from "../../../core/storedValue";
import type { AlarmSession } from "../../../models/session";
import { loadUserSettings } from "../../settings/services/userSettings";
import { loadEntitlement } from "../../subscription/services/entitlement";
import { consumeOccurrences } from "./consumeOccurrences";
import type { EngineState } from "./engineState";
import { reduceSession } from "./reduceSession";
import { runWithTimeout, withTimeout } from "./withTimeout";

const TEST_ALARM_KEY = "testAlarmMs";

/** Writes that the database has not accepted yet, oldest first. */
const unsavedStatementsAtom = atom<SqlStatement[]>([]);

/** The last session that rang while the database could not be loaded. */
export const fallbackSessionAtom = atom<AlarmSession | null>(null);

/**
 * Fills the atoms from storage, once per process. From then on they are a
 * write-through cache, which keeps a session going if the database fails.
 */
export async function loadEngineState(context: AppContext): Promise<void> {
  const { clock, crashReporter, sqlDriver, store } = context;
  const storedValues = await runWithTimeout(context, "load stored values", () =>
    Promise.all([
      readStoredValue(context, TEST_ALARM_KEY, d.nullable(d.number)),
      loadUserSettings(context),
      loadEntitlement(context),
    ]),
  );
  try {
    const [alarms, session, userTopics] = await withTimeout(
      context,
      readDatabase(sqlDriver),
    );
    store.set(userTopicsAtom, userTopics);
    publishEngineState(context, {
      alarms,
      session:
        session &&
        reduceSession(session, { type: "interrupted" }, clock.getNowMs()),
      testAlarmMs: storedValues?.[0] ?? null,
    });
    await discardAnsweredRings(context);
    store.set(storageStatusAtom, "ready");
  } catch (error) {
    crashReporter.reportError(error, "load database");
    store.set(storageStatusAtom, "failed");
  }
}

/** Keeps what rang as a fallback session from ringing again once the database loads. */
async function discardAnsweredRings(context: AppContext): Promise<void> {
  const { clock, store, triggerScheduler } = context;
  const fallbackSession = store.get(fallbackSessionAtom);
  if (fallbackSession === null) {
    return;
  }
  const storedState = getEngineState(context);
  const state = { ...storedState, session: null };
  const nowMs = Date.parse(fallbackSession.firedAt);
  const { alarms } = consumeOccurrences(state, {
    nowMs,
    getUtcOffsetMinutes: clock.getUtcOffsetMinutes,
    limits: store.get(limitsAtom),
    schedulerKind: await triggerScheduler.getKind(),
  });
  publishEngineState(context, { ...state, alarms });
  queueStatements(context, buildAlarmChangeStatements(state.alarms, alarms));
  if (storedState.session && storedState.session.id !== fallbackSession.id) {
    const expiredSession = reduceSession(
      storedState.session,
      { type: "expired" },
      nowMs,
    );
    queueStatements(context, [buildSessionStatement(expiredSession)]);
  }
}

async function readDatabase(sqlDriver: SqlDriver) {
  await migrateDatabase(sqlDriver);
  return Promise.all([
    selectAlarms(sqlDriver),
    selectOpenSession(sqlDriver),
    selectUserTopics(sqlDriver),
  ]);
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
  context: AppContext,
  statements: SqlStatement[] = [],
): Promise<void> {
  const { sqlDriver, store } = context;
  const batch = [...store.get(unsavedStatementsAtom), ...statements];
  if (batch.length > 0) {
    await withTimeout(context, sqlDriver.executeBatch(batch));
    store.set(unsavedStatementsAtom, []);
  }
}

export function writeTestAlarmTime(
  context: AppContext,
  testAlarmMs: number | null,
): Promise<void> {
  return withTimeout(
    context,
    writeStoredValue(context, TEST_ALARM_KEY, testAlarmMs),
  );
}
