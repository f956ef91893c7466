import assert from "node:assert/strict";

import type { Profile } from "../../dev/fakes/libraries/SimulatedPhone";
import { buildAlarmDraft } from "../../dev/seedUser";
import type { AppContext } from "../../src/core/appContext";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "../../src/core/time/durations";
import {
  deleteAlarm,
  saveAlarm,
  saveAlarmEnabled,
  setNextOccurrenceSkipped,
} from "../../src/features/alarms/services/alarmActions";
import { DuplicateAlarmError } from "../../src/features/alarms/services/alarmValidation";
import {
  recordAnswer,
  startChallenge,
  startLesson,
} from "../../src/features/session/services/sessionActions";
import type { AlarmEdit, History, Step } from "./histories";
import { installObservedApp, type ObservedApp } from "./installObservedApp";
import {
  isOnScreen,
  listAnsweredItemIds,
  selectRows,
  selectSessions,
} from "./storedState";
import { toLocalMs } from "./zoneTable";

type Action = (context: AppContext) => Promise<unknown>;

/** Rejects at the first step that breaks an invariant. */
export async function runHistory(profile: Profile, history: History) {
  const app = await installObservedApp(profile, history);
  const steps: Step[] = [
    ...history.alarms.map(
      (edit, alarmIndex) => ({ type: "saveAlarm", alarmIndex, edit }) as const,
    ),
    ...history.steps,
    { type: "killAtWrite", writeCount: Infinity },
    { type: "killProcess" },
    { type: "lockScreen" },
    { type: "waitForOccurrence" },
    { type: "openApp" },
  ];
  try {
    for (const step of steps) {
      await runStep(app, step);
      assert.ifError(app.errors[0]);
      app.sound.checkCauseOfSound();
    }
    app.state.checkStoredProgress();
  } finally {
    app.phone.killProcess();
    app.phone.sqlite.database.close();
    jest.restoreAllMocks();
  }
}

async function runStep(app: ObservedApp, step: Step): Promise<unknown> {
  const { billing, model, phone, sound } = app;
  const { nowMs, timeZone } = phone.clock;
  switch (step.type) {
    case "saveAlarm":
      return runSave(app, `alarm-${step.alarmIndex}`, step.edit);
    case "deleteAlarm":
    case "toggleAlarm":
    case "toggleSkip":
      return runCommand(app, `alarm-${step.alarmIndex}`, step.type);
    case "waitForOccurrence":
      return sound.waitUntil(
        model.listUpcoming()[0]?.instantMs ?? nowMs + DAY_MS,
      );
    case "deferOccurrence":
      return runDeferral(app, step.edit);
    case "waitSeconds":
      return sound.waitUntil(nowMs + step.seconds * SECOND_MS);
    case "waitMinutes":
      return sound.waitUntil(nowMs + step.minutes * MINUTE_MS);
    case "startLesson":
      await phone.openApp();
      return runAction(app, startLesson);
    case "answerWrongly":
    case "answerCorrectly":
      return runAnswer(app, step.type === "answerCorrectly");
    case "killAtWrite":
      return (app.remainingWriteCount = step.writeCount);
    case "powerOff":
      phone.powerOff();
      await sound.waitUntil(nowMs + step.minutes * MINUTE_MS);
      return phone.powerOn();
    case "moveClock": {
      const shiftMs = step.sign * step.minutes * MINUTE_MS;
      sound.recordTimeChange("clock", shiftMs);
      return phone.setTime(nowMs + shiftMs);
    }
    case "setTimeZone": {
      // A planned occurrence keeps its shifted time, 03:30 for 02:30, in the new zone.
      if (model.hasOccurrenceInDstGap()) {
        return;
      }
      const shiftMs =
        toLocalMs(step.timeZone, nowMs) - toLocalMs(timeZone, nowMs);
      sound.recordTimeChange("zone", shiftMs);
      return phone.setTimeZone(step.timeZone);
    }
    case "togglePro":
      app.isPro = !app.isPro;
      return app.isPro ? billing.subscribe() : billing.lapse();
    default:
      return phone[step.type]();
  }
}

/** Resolves with whether the process ran the action to its end without a kill. */
async function runAction(app: ObservedApp, action: Action): Promise<boolean> {
  const { process } = app.phone;
  if (!process?.isInForeground) {
    return false;
  }
  // An action never settles after a kill, so it is not awaited.
  await app.phone.perform(() => {
    action(app.context).catch((error) => app.errors.push(error));
  });
  return process.isAlive;
}

/** Makes an alarm due during another's lesson, which single steps rarely do. */
async function runDeferral(app: ObservedApp, edit: AlarmEdit): Promise<void> {
  await runSave(app, "alarm-0", { ...edit, time: { delayMinutes: 1 } });
  await runSave(app, "alarm-1", { ...edit, time: { delayMinutes: 2 } });
  for (const type of [
    "waitForOccurrence",
    "startLesson",
    "waitForOccurrence",
  ] as const) {
    await runStep(app, { type });
  }
}

async function runAnswer(app: ObservedApp, isCorrect: boolean): Promise<void> {
  const countAnswers = () =>
    selectSessions(app.phone).flatMap(listAnsweredItemIds).length;
  await app.phone.openApp();
  const { process } = app.phone;
  await runAction(app, startLesson);
  await runAction(app, startChallenge);
  if (process?.isAlive && isOnScreen(app.state.openSession)) {
    const expectedCount = countAnswers() + Number(isCorrect);
    if (await runAction(app, (context) => recordAnswer(context, isCorrect))) {
      assert.equal(countAnswers(), expectedCount, "An answer is lost");
    }
  }
}

function runSave(app: ObservedApp, id: string, { time, ...fields }: AlarmEdit) {
  const { nowMs, timeZone } = app.phone.clock;
  const localMinutes = Math.floor(toLocalMs(timeZone, nowMs) / MINUTE_MS);
  const minuteOfDay =
    "minuteOfDay" in time
      ? time.minuteOfDay
      : (localMinutes + time.delayMinutes) % (24 * 60);
  const draft = buildAlarmDraft({
    ...fields,
    hour: Math.floor(minuteOfDay / 60),
    minute: minuteOfDay % 60,
    label: id,
  });
  return runEdit(
    app,
    (context) => saveAlarm(context, draft, id),
    () => app.model.saveAlarm(id, { minuteOfDay, weekdays: fields.weekdays }),
  );
}

async function runCommand(
  app: ObservedApp,
  id: string,
  type: "deleteAlarm" | "toggleAlarm" | "toggleSkip",
): Promise<void> {
  const { model } = app;
  const alarm = model.alarms.get(id);
  if (type === "deleteAlarm") {
    await runEdit(
      app,
      (context) => deleteAlarm(context, id),
      () => model.alarms.delete(id),
    );
  } else if (alarm && type === "toggleAlarm") {
    await runEdit(
      app,
      (context) => saveAlarmEnabled(context, id, !alarm.isEnabled),
      () => model.toggleAlarm(alarm),
    );
  } else if (alarm?.weekdays.length) {
    await runEdit(
      app,
      (context) =>
        setNextOccurrenceSkipped(context, id, alarm.skippedDay === null),
      () => model.toggleSkip(alarm),
    );
  }
}

async function runEdit(
  app: ObservedApp,
  edit: Action,
  updateModel: () => void,
) {
  const readAlarms = () =>
    JSON.stringify(selectRows(app.phone, "SELECT * FROM alarms ORDER BY id"));
  await app.phone.openApp();
  // The tabs are not mounted while a session is open.
  if (app.state.openSession || !app.phone.process?.isInForeground) {
    return;
  }
  const previousAlarms = readAlarms();
  let isDuplicate = false;
  const isComplete = await runAction(app, (context) =>
    edit(context).catch((error) => {
      isDuplicate = error instanceof DuplicateAlarmError;
      assert(isDuplicate, error);
    }),
  );
  // A kill leaves an edit either stored or not.
  if (isComplete ? !isDuplicate : readAlarms() !== previousAlarms) {
    updateModel();
  }
}
