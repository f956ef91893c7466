import { storageStatusAtom } from "../../../atoms/alarms";
import type { AppContext } from "../../../core/appContext";
import {
  type AlarmSession,
  isSessionAudible,
  isSessionOpen,
} from "../../../models/session";
import type { Occurrence } from "../../alarms/services/alarmOccurrences";
import { consumeOccurrences } from "./consumeOccurrences";
import {
  createAlarmSession,
  createFallbackSession,
  createTestSession,
} from "./createSession";
import type { EngineEnvironment, EngineState } from "./engineState";
import { getDueSessionEvent } from "./getDueSessionEvent";
import { reduceSession } from "./reduceSession";
import { getRingActivity } from "./ringer";
import { RING_WINDOW_MS } from "./ringSchedule";

interface StateAdvance {
  state: EngineState;
  changedSessions: AlarmSession[];
  missedOccurrences: Occurrence[];
}

/** Applies whatever is due by the clock. The caller publishes and commits the result. */
export async function advanceState(
  context: AppContext,
  state: EngineState,
  hasDeliveredTrigger: boolean,
  environment: EngineEnvironment,
): Promise<StateAdvance> {
  const { nowMs } = environment;
  const advancedSession = advanceSession(context, state.session, environment);
  const { alarms, ringing, missed } = consumeOccurrences(
    { ...state, session: advancedSession },
    environment,
  );
  const dueTestMs =
    state.testAlarmMs !== null && state.testAlarmMs <= nowMs
      ? state.testAlarmMs
      : null;

  const createDueSession = async (): Promise<AlarmSession | null> => {
    if (ringing !== null) {
      return createAlarmSession(context, ringing, state.session, environment);
    }
    if (context.store.get(storageStatusAtom) === "failed") {
      const isUnanswered =
        hasDeliveredTrigger && !isSessionAudible(advancedSession);
      return isUnanswered ? createFallbackSession(context, nowMs) : null;
    }
    const shouldRingTest =
      dueTestMs !== null &&
      nowMs < dueTestMs + RING_WINDOW_MS &&
      !isSessionOpen(advancedSession);
    return shouldRingTest ? createTestSession(context, dueTestMs) : null;
  };
  const newSession = await createDueSession();

  // At most one session is open, so a new one expires an unsolved one.
  const oldSession =
    newSession && advancedSession
      ? reduceSession(advancedSession, { type: "expired" }, nowMs)
      : advancedSession;
  const changedSessions = [oldSession, newSession].flatMap((session) =>
    session === null || session === state.session ? [] : session,
  );

  return {
    state: {
      alarms,
      session:
        newSession ?? (oldSession?.state === "expired" ? null : oldSession),
      testAlarmMs: dueTestMs === null ? state.testAlarmMs : null,
    },
    changedSessions,
    missedOccurrences: missed,
  };
}

function advanceSession(
  context: AppContext,
  session: AlarmSession | null,
  environment: EngineEnvironment,
): AlarmSession | null {
  if (!isSessionOpen(session)) {
    return session;
  }
  const activity = session.isSilenced ? null : getRingActivity(context);
  const event = getDueSessionEvent(session, activity, environment);
  return event ? reduceSession(session, event, environment.nowMs) : session;
}
