import { Mutex } from "async-mutex";
import { atom } from "jotai";

import { sessionAtom, storageStatusAtom } from "../../../atoms/alarms";
import { deviceLocaleAtom } from "../../../atoms/device";
import { limitsAtom } from "../../../atoms/subscription";
import type { AppContext } from "../../../core/appContext";
import { buildAlarmChangeStatements } from "../../../core/database/alarmTable";
import { buildSessionStatement } from "../../../core/database/sessionTable";
import type { Unsubscribe } from "../../../core/platform/dependencies";
import { runReported } from "../../../core/runReported";
import { DAY_MS, SECOND_MS } from "../../../core/time/durations";
import { formatTimeOfDay } from "../../../core/time/timeFormat";
import { isSessionAudible } from "../../../models/session";
import {
  type Occurrence,
  rescheduleAlarms,
} from "../../alarms/services/alarmOccurrences";
import { refreshLimits } from "../../subscription/services/entitlement";
import { advanceState } from "./advanceState";
import { computeTriggers } from "./computeTriggers";
import type { EngineEnvironment, EngineState } from "./engineState";
import {
  commitStatements,
  getEngineState,
  loadEngineState,
  publishEngineState,
  queueStatements,
  writeTestAlarmTime,
} from "./engineStorage";
import { getNextDeadline } from "./getNextDeadline";
import {
  hasTakenOverRing,
  isAlarmKitPreferred,
  isPlayerRinging,
  syncRing,
} from "./ringer";
import { cancelFollowUpTriggers, syncTriggers } from "./syncTriggers";
import { runWithTimeout, withTimeout } from "./withTimeout";

/** Lets an AlarmKit alarm start alerting before the app would cancel it as obsolete. */
const ALERT_GRACE_PERIOD_MS = 5 * SECOND_MS;

const mutexAtom = atom(() => new Mutex());
const deadlineTimerAtom = atom<{ cancel: Unsubscribe } | null>(null);

/**
 * Brings the session, the ring, the database and the OS's triggers in line with the
 * clock. It is serialized and idempotent, and needs no React tree.
 *
 * change runs first, under the same lock, and is the only way to modify the engine's
 * state. Only its failure rejects the call; every other failure is reported.
 */
export function reconcileAlarms(
  context: AppContext,
  change?: () => void | Promise<void>,
): Promise<void> {
  const { store } = context;
  return store.get(mutexAtom).runExclusive(async () => {
    // A failed load is retried, but never under a session that runs in memory.
    if (
      store.get(storageStatusAtom) !== "ready" &&
      store.get(sessionAtom) === null
    ) {
      await loadEngineState(context);
    }
    try {
      await change?.();
    } finally {
      await runReported(context, "reconcile alarms", () => reconcile(context));
    }
  });
}

async function reconcile(context: AppContext): Promise<void> {
  const { triggerScheduler } = context;
  // Read before the clock, so that each of these triggers is due by nowMs.
  const deliveredIds =
    (await runWithTimeout(context, "list delivered triggers", () =>
      triggerScheduler.getDeliveredTriggerIds(),
    )) ?? [];
  const environment = await readEnvironment(context);

  const previousState = getEngineState(context);
  const advance = await advanceState(
    context,
    previousState,
    deliveredIds.length > 0,
    environment,
  );
  // The session shows and rings first, however many alarms there are to reschedule.
  publishEngineState(context, advance.state);
  await syncRing(context, advance.state.session);

  const alarms = rescheduleAlarms(advance.state.alarms, environment);
  const state = { ...advance.state, alarms };
  publishEngineState(context, state);
  queueStatements(context, [
    ...buildAlarmChangeStatements(previousState.alarms, alarms),
    ...advance.changedSessions.map(buildSessionStatement),
  ]);
  const prefersAlert = isAlarmKitPreferred(context, environment.schedulerKind);
  const gracePeriodMs = prefersAlert ? ALERT_GRACE_PERIOD_MS : 0;
  startDeadlineTimer(
    context,
    getNextDeadline(state, environment) + gracePeriodMs,
  );

  const isTriggerReplaced = hasTakenOverRing(context) && !prefersAlert;
  if (!isSessionAudible(state.session) || isTriggerReplaced) {
    await dismissTriggers(context, deliveredIds);
  }
  await notifyMissed(context, advance.missedOccurrences);

  await runReported(context, "commit state", () => commitStatements(context));
  if (state.testAlarmMs !== previousState.testAlarmMs) {
    await runReported(context, "write test alarm", () =>
      writeTestAlarmTime(context, state.testAlarmMs),
    );
  }
  await withTimeout(context, updateTriggers(context, state, environment));
}

async function readEnvironment(
  context: AppContext,
): Promise<EngineEnvironment> {
  const { clock, store, triggerScheduler } = context;
  const schedulerKind = await triggerScheduler.getKind();
  refreshLimits(context);
  return {
    nowMs: clock.getNowMs(),
    getUtcOffsetMinutes: clock.getUtcOffsetMinutes,
    limits: store.get(limitsAtom),
    schedulerKind,
  };
}

async function updateTriggers(
  context: AppContext,
  state: EngineState,
  environment: EngineEnvironment,
): Promise<void> {
  if (context.store.get(storageStatusAtom) === "ready") {
    await syncTriggers(
      context,
      computeTriggers(state, isPlayerRinging(context), environment),
    );
  } else if (state.session?.state === "solved") {
    // The alarms are unknown, so their occurrences stay scheduled as they are.
    await cancelFollowUpTriggers(context);
  }
}

/** A running app does not depend on the OS to deliver its triggers. */
function startDeadlineTimer(context: AppContext, deadlineMs: number): void {
  const { clock, store } = context;
  store.get(deadlineTimerAtom)?.cancel();
  const delayMs = Math.min(Math.max(deadlineMs - clock.getNowMs(), 0), DAY_MS);
  const cancel = clock.startTimer(delayMs, () => reconcileAlarms(context));
  store.set(deadlineTimerAtom, { cancel });
}

async function dismissTriggers(
  context: AppContext,
  ids: string[],
): Promise<void> {
  await Promise.all(
    ids.map((id) =>
      runWithTimeout(context, "dismiss trigger", () =>
        context.triggerScheduler.dismissDeliveredTrigger(id),
      ),
    ),
  );
}

async function notifyMissed(
  context: AppContext,
  occurrences: Occurrence[],
): Promise<void> {
  const { i18n, notifier, store } = context;
  const { uses24HourClock } = store.get(deviceLocaleAtom);
  for (const { alarm } of occurrences) {
    const time = formatTimeOfDay(alarm, uses24HourClock, i18n.t);
    await runWithTimeout(context, "show missed alarm", () =>
      notifier.showMissedAlarm({
        title: i18n.t("session.notification.missed"),
        body: [time, alarm.label].filter(Boolean).join(" · "),
      }),
    );
  }
}
