import type { FakePhone } from "../../../dev/fakes/FakePhone";
import { buildAlarmDraft } from "../../../dev/seedUser";
import {
  deleteAlarm,
  restoreAlarm,
  saveAlarm,
  saveAlarmEnabled,
  setNextOccurrenceSkipped,
} from "../../../src/features/alarms/services/alarmActions";
import {
  AlarmLimitError,
  DuplicateAlarmError,
} from "../../../src/features/alarms/services/alarmValidation";
import {
  advanceTo,
  createUserPhone,
  getContext,
  getSession,
  restartApp,
  solveSession,
  type UserPhoneOptions,
} from "../../support/phone";
import { getAlarms, MAX_ALARMS, WORKDAYS } from "./alarmPhone";

const ALARM_ID = "alarm-0";

async function createAlarmPhone(options: UserPhoneOptions = {}) {
  const phone = await createUserPhone(options);
  return { phone, context: getContext(phone) };
}

function getFirstTriggerTime({ triggerScheduler }: FakePhone) {
  const [firstMs] = triggerScheduler.getPendingTimes();
  return firstMs && new Date(firstMs).toISOString().slice(0, 16);
}

describe("saveAlarm", () => {
  test("stores the alarm for the next launch", async () => {
    const { phone, context } = await createAlarmPhone();

    await saveAlarm(context, buildAlarmDraft({ label: "Work" }));
    await restartApp(phone);

    expect(getAlarms(phone)).toMatchObject([{ label: "Work", enabled: true }]);
  });

  test("schedules a time that has just passed for tomorrow", async () => {
    const { phone, context } = await createAlarmPhone({
      now: "2027-01-11T07:10Z",
    });

    await saveAlarm(context, buildAlarmDraft({ hour: 7 }));

    expect(getFirstTriggerTime(phone)).toBe("2027-01-12T07:00");
  });

  test("enables the alarm that it edits", async () => {
    const { phone, context } = await createAlarmPhone({
      alarms: [{ enabled: false }],
    });

    await saveAlarm(context, buildAlarmDraft({ hour: 9 }), ALARM_ID);

    expect(getAlarms(phone)).toMatchObject([{ hour: 9, enabled: true }]);
  });

  test("stores nothing when a field is out of range", async () => {
    const { phone, context } = await createAlarmPhone();

    const savePromise = saveAlarm(context, buildAlarmDraft({ hour: 24 }));

    await expect(savePromise).rejects.toThrow("hour");
    expect(getAlarms(phone)).toEqual([]);
  });

  test("rejects a duplicate", async () => {
    const { context } = await createAlarmPhone({ alarms: [{}] });

    await expect(saveAlarm(context, buildAlarmDraft())).rejects.toThrow(
      DuplicateAlarmError,
    );
  });

  test("stores one of two identical alarms that are saved concurrently", async () => {
    const { phone, context } = await createAlarmPhone();

    await Promise.allSettled([
      saveAlarm(context, buildAlarmDraft()),
      saveAlarm(context, buildAlarmDraft()),
    ]);

    expect(getAlarms(phone)).toHaveLength(1);
  });

  test("rejects the 51st alarm", async () => {
    const { context } = await createAlarmPhone({ alarms: MAX_ALARMS });

    await expect(saveAlarm(context, buildAlarmDraft())).rejects.toThrow(
      AlarmLimitError,
    );
  });

  test("edits one of 50 alarms", async () => {
    const { phone, context } = await createAlarmPhone({ alarms: MAX_ALARMS });

    await saveAlarm(context, buildAlarmDraft({ hour: 7 }), ALARM_ID);

    expect(getFirstTriggerTime(phone)).toBe("2027-01-11T07:00");
  });

  test("changes nothing when the write fails", async () => {
    const { phone, context } = await createAlarmPhone({ alarms: [{}] });
    phone.sqlDriver.failure = "writes";

    const savePromise = saveAlarm(
      context,
      buildAlarmDraft({ hour: 9 }),
      ALARM_ID,
    );

    await expect(savePromise).rejects.toThrow();
    expect(getAlarms(phone)).toMatchObject([{ hour: 7 }]);
    expect(getFirstTriggerTime(phone)).toBe("2027-01-11T07:00");
  });
});

describe("saveAlarmEnabled", () => {
  test("cancels the triggers of a disabled alarm", async () => {
    const { phone, context } = await createAlarmPhone({ alarms: [{}] });

    await saveAlarmEnabled(context, ALARM_ID, false);

    expect(phone.triggerScheduler.getPendingTimes()).toEqual([]);
  });

  test("schedules an old alarm from the moment that it is enabled", async () => {
    const { phone, context } = await createAlarmPhone({
      alarms: [{ enabled: false }],
    });
    await advanceTo(phone, "2027-01-20T02:00Z");

    await saveAlarmEnabled(context, ALARM_ID, true);

    expect(getFirstTriggerTime(phone)).toBe("2027-01-20T07:00");
  });

  test("schedules a one-time alarm that has just rung for tomorrow", async () => {
    const { phone, context } = await createAlarmPhone({ alarms: [{}] });
    await advanceTo(phone, "2027-01-11T07:00Z");
    await solveSession(phone);

    await saveAlarmEnabled(context, ALARM_ID, true);

    expect(getFirstTriggerTime(phone)).toBe("2027-01-12T07:00");
  });
});

describe("deleteAlarm and restoreAlarm", () => {
  test("a deleted alarm has no trigger", async () => {
    const { phone, context } = await createAlarmPhone({ alarms: [{}] });

    await deleteAlarm(context, ALARM_ID);

    expect(phone.triggerScheduler.getPendingTimes()).toEqual([]);
  });

  test("a restored alarm has every field that it had", async () => {
    const { phone, context } = await createAlarmPhone({
      alarms: [{ weekdays: WORKDAYS, label: "Work" }],
    });
    await setNextOccurrenceSkipped(context, ALARM_ID, true);
    const [alarm] = getAlarms(phone);
    await deleteAlarm(context, ALARM_ID);

    await restoreAlarm(context, alarm);

    expect(getAlarms(phone)).toEqual([alarm]);
  });

  test("an occurrence that passed before the restore does not ring", async () => {
    const { phone, context } = await createAlarmPhone({ alarms: [{}] });
    const [alarm] = getAlarms(phone);
    await deleteAlarm(context, ALARM_ID);
    await advanceTo(phone, "2027-01-11T07:00:05Z");

    await restoreAlarm(context, alarm);

    expect(getSession(phone)).toBeNull();
  });
});

describe("a skipped occurrence", () => {
  async function skipMonday() {
    const result = await createAlarmPhone({ alarms: [{ weekdays: WORKDAYS }] });
    await setNextOccurrenceSkipped(result.context, ALARM_ID, true);
    return result;
  }

  test("neither rings nor counts as missed", async () => {
    const { phone } = await skipMonday();

    await advanceTo(phone, "2027-01-12T07:00Z");

    expect(getSession(phone)?.firedAt).toBe("2027-01-12T07:00:00.000Z");
    expect(phone.notifier.missedAlarms).toEqual([]);
  });

  test("stays the only one after a second skip", async () => {
    const { phone, context } = await skipMonday();

    await setNextOccurrenceSkipped(context, ALARM_ID, true);

    expect(getFirstTriggerTime(phone)).toBe("2027-01-12T07:00");
  });

  test("rings after the skip is cancelled", async () => {
    const { phone, context } = await skipMonday();

    await setNextOccurrenceSkipped(context, ALARM_ID, false);

    expect(getFirstTriggerTime(phone)).toBe("2027-01-11T07:00");
  });

  test("stays skipped after an edit of the label", async () => {
    const { phone, context } = await skipMonday();

    const draft = buildAlarmDraft({ weekdays: WORKDAYS, label: "Work" });
    await saveAlarm(context, draft, ALARM_ID);

    expect(getFirstTriggerTime(phone)).toBe("2027-01-12T07:00");
  });

  test("is cleared after an edit of the time", async () => {
    const { phone, context } = await skipMonday();

    const draft = buildAlarmDraft({ weekdays: WORKDAYS, hour: 8 });
    await saveAlarm(context, draft, ALARM_ID);

    expect(getAlarms(phone)[0].skippedOccurrenceAt).toBeNull();
  });

  test("is cleared when the alarm is disabled", async () => {
    const { phone, context } = await skipMonday();

    await saveAlarmEnabled(context, ALARM_ID, false);

    expect(getAlarms(phone)[0].skippedOccurrenceAt).toBeNull();
  });
});

test("a one-time alarm is disabled when it rings", async () => {
  const { phone } = await createAlarmPhone({ alarms: [{}] });

  await advanceTo(phone, "2027-01-11T07:00Z");

  expect(getAlarms(phone)).toMatchObject([{ enabled: false }]);
});

test("a one-time alarm cannot be skipped", async () => {
  const { phone, context } = await createAlarmPhone({ alarms: [{}] });

  await setNextOccurrenceSkipped(context, ALARM_ID, true);

  expect(getFirstTriggerTime(phone)).toBe("2027-01-11T07:00");
});
