import { buildAlarmDraft } from "../../../dev/seedUser";
import {
  assertCanAddAlarm,
  parseAlarmDraft,
} from "../../../src/features/alarms/services/alarmValidation";
import { buildAlarm } from "../../support/builders";

describe("assertCanAddAlarm", () => {
  test.each([
    ["both are one-time", [], []],
    ["they share one weekday", [1, 2], [2, 3]],
  ])("rejects the same time when %s", (_name, weekdays, existingWeekdays) => {
    const existingAlarm = buildAlarm({ weekdays: existingWeekdays });

    expect(() =>
      assertCanAddAlarm(buildAlarmDraft({ weekdays }), [existingAlarm]),
    ).toThrow(expect.objectContaining({ existingAlarm }));
  });

  test.each([
    ["other weekdays", { weekdays: [2] }],
    ["no weekday", { weekdays: [] }],
    ["another minute", { weekdays: [1], minute: 1 }],
    ["another hour", { weekdays: [1], hour: 19 }],
  ])("accepts %s beside a Monday alarm", (_name, fields) => {
    expect(() =>
      assertCanAddAlarm(buildAlarmDraft(fields), [
        buildAlarm({ weekdays: [1] }),
      ]),
    ).not.toThrow();
  });

  test("names the enabled alarm when a disabled one is a duplicate too", () => {
    const disabled = buildAlarm({ id: "off", weekdays: [1], enabled: false });
    const enabled = buildAlarm({ id: "on", weekdays: [2] });

    expect(() =>
      assertCanAddAlarm(buildAlarmDraft({ weekdays: [1, 2] }), [
        disabled,
        enabled,
      ]),
    ).toThrow("id on");
  });
});

describe("parseAlarmDraft", () => {
  test("trims the label", () => {
    const draft = buildAlarmDraft({ label: "  Work " });

    expect(parseAlarmDraft(draft).label).toBe("Work");
  });

  test("sorts the weekdays and removes duplicates", () => {
    const draft = buildAlarmDraft({ weekdays: [5, 0, 5, 1] });

    expect(parseAlarmDraft(draft).weekdays).toEqual([0, 1, 5]);
  });

  test.each([
    ["hour", 24],
    ["hour", 6.5],
    ["minute", -1],
    ["minute", 60],
    ["weekdays", [7]],
    ["label", "x".repeat(41)],
    ["sound", "siren"],
    ["questionCount", 6],
    ["returnMinutes", 4],
  ])("rejects %s = %j with an error that names the field", (field, value) => {
    expect(() => parseAlarmDraft(buildAlarmDraft({ [field]: value }))).toThrow(
      field,
    );
  });
});
