import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { FakePhone } from "../../../dev/fakes/FakePhone";
import {
  emitForeground,
  pressControl,
  renderAlarms,
} from "../../support/appScreens";
import { getPlayingSources } from "../../support/phone";
import { getAlarms, MAX_ALARMS, TWO_PACKS } from "./alarmPhone";

async function openNewAlarm(options = {}) {
  const phone = await renderAlarms(options);
  await pressControl(/^Add( alarm)?$/);
  return phone;
}

async function openStoredAlarm(alarm = {}, options = {}) {
  const phone = await renderAlarms({ alarms: [alarm], ...options });
  await pressControl(/^7:00 AM/);
  return phone;
}

function adjustWheel(name: string, actionName: "increment" | "decrement") {
  return act(async () =>
    fireEvent(screen.getByRole("adjustable", { name }), "accessibilityAction", {
      nativeEvent: { actionName },
    }),
  );
}

async function enterLabel(label: string) {
  await pressControl(/^Label/);
  fireEvent.changeText(screen.getByPlaceholderText(/^Work/), label);
  await pressControl("Done");
}

function findAddAlarmButton() {
  return screen.findByRole("button", { name: /^Add( alarm)?$/ });
}

async function saveAndGetAlarm(phone: FakePhone) {
  await pressControl("Save");
  await findAddAlarmButton();
  return getAlarms(phone)[0];
}

describe("saving", () => {
  test("stores the edited fields", async () => {
    const phone = await openNewAlarm({ isPro: true, packs: TWO_PACKS });
    await adjustWheel("Hour", "increment");
    await pressControl("Friday", "checkbox");
    await enterLabel("Gym");
    await pressControl(/^Topic/);
    await pressControl("Python", "radio");
    await pressControl(/^Rings again after/);
    await pressControl("5 minutes", "radio");

    expect(await saveAndGetAlarm(phone)).toMatchObject({
      hour: 8,
      weekdays: [5],
      label: "Gym",
      topicId: "python",
      returnMinutes: 5,
    });
  });

  test("confirms when the alarm rings", async () => {
    const phone = await openNewAlarm();

    await saveAndGetAlarm(phone);

    expect(screen.getByText("Rings in 1 h")).toBeOnTheScreen();
  });

  test("keeps the input when the write fails", async () => {
    const phone = await openNewAlarm();
    await enterLabel("Gym");
    phone.sqlDriver.failure = "writes";

    await pressControl("Save");

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByText("Gym")).toBeOnTheScreen();
  });

  test.each([
    ["the 51st alarm", MAX_ALARMS, /up to 50 alarms/],
    ["a duplicate", [{ label: "Work" }], /“7:00 AM · Work · Once” already/],
  ])("explains %s and keeps the input", async (_name, alarms, message) => {
    await openNewAlarm({ alarms });
    await enterLabel("Gym");

    await pressControl("Save");
    await screen.findByText(message);
    await pressControl("Keep editing");

    expect(screen.getByText("Gym")).toBeOnTheScreen();
  });

  test("offers to turn on the disabled alarm that it duplicates", async () => {
    const phone = await openNewAlarm({ alarms: [{ enabled: false }] });
    await pressControl("Save");

    await pressControl("Turn it on");
    await findAddAlarmButton();

    expect(getAlarms(phone)).toMatchObject([{ id: "alarm-0", enabled: true }]);
  });
});

describe("the time and the weekdays", () => {
  async function setEuropeanLocale(phone: FakePhone) {
    phone.device.locale = {
      languageCodes: ["en"],
      uses24HourClock: true,
      firstWeekday: 1,
    };
    await emitForeground(phone);
  }

  test("the minutes wrap around within the hour", async () => {
    const phone = await openNewAlarm();

    await adjustWheel("Minute", "decrement");

    expect(await saveAndGetAlarm(phone)).toMatchObject({ hour: 7, minute: 59 });
  });

  test("PM adds 12 hours, however often it is incremented", async () => {
    await openNewAlarm();

    await adjustWheel("AM or PM", "increment");
    await adjustWheel("AM or PM", "increment");

    expect(screen.getByText("Rings in 13 h")).toBeOnTheScreen();
  });

  test("a 24-hour phone has no AM or PM wheel", async () => {
    const phone = await openNewAlarm();

    await setEuropeanLocale(phone);

    expect(screen.getAllByRole("adjustable")).toHaveLength(2);
  });

  test("7 PM becomes hour 19 when the phone changes to 24 hours", async () => {
    const phone = await openNewAlarm();
    await adjustWheel("AM or PM", "increment");

    await setEuropeanLocale(phone);

    expect(screen.getByLabelText("Hour")).toHaveAccessibilityValue({
      text: "19",
    });
  });

  test("the week starts on the locale's first weekday", async () => {
    const phone = await openNewAlarm();

    await setEuropeanLocale(phone);

    expect(screen.getAllByRole("checkbox")[0]).toHaveAccessibleName("Monday");
  });
});

describe("the sound preview", () => {
  test("plays only the sound that was pressed last", async () => {
    const phone = await openNewAlarm();
    await pressControl(/^Sound/);

    await pressControl("Marimba", "radio");
    await pressControl("Harbour bells", "radio");

    await waitFor(() =>
      expect(getPlayingSources(phone)).toEqual(["harbour_bells"]),
    );
  });

  test("stops when the sheet closes", async () => {
    const phone = await openNewAlarm();
    await pressControl(/^Sound/);
    await pressControl("Marimba", "radio");

    await pressControl("Done");

    expect(getPlayingSources(phone)).toEqual([]);
  });

  test("keeps the previewed sound selected when the sheet closes", async () => {
    const phone = await openNewAlarm();
    await pressControl(/^Sound/);
    await pressControl("Marimba", "radio");

    await pressControl("Done");

    expect((await saveAndGetAlarm(phone)).sound).toBe("marimba");
  });

  test("shows an error when the sound cannot play", async () => {
    const phone = await openNewAlarm();
    phone.audioPlayer.shouldFail = true;
    await pressControl(/^Sound/);

    await pressControl("Marimba", "radio");

    expect(await screen.findByText(/couldn’t be played/)).toBeOnTheScreen();
  });
});

describe("without Pro", () => {
  const PRO_FIELDS = { questionCount: 3, returnMinutes: 5, topicId: "python" };

  test("the question count is locked at 1", async () => {
    await openStoredAlarm(PRO_FIELDS, { packs: TWO_PACKS });

    expect(
      screen.getByRole("button", { name: /^Questions/ }),
    ).toHaveTextContent(/Questions1.*Pro/);
  });

  test("saving keeps the stored Pro values", async () => {
    const phone = await openStoredAlarm(PRO_FIELDS, { packs: TWO_PACKS });
    await enterLabel("Gym");

    expect(await saveAndGetAlarm(phone)).toMatchObject(PRO_FIELDS);
  });

  test("a purchase opens the locked field that was pressed", async () => {
    const phone = await openStoredAlarm();
    await pressControl(/^Questions/);

    await pressControl("Subscribe");
    await pressControl("3 questions", "radio");

    expect((await saveAndGetAlarm(phone)).questionCount).toBe(3);
  });

  test("a purchase selects the read-only topic that was pressed", async () => {
    const phone = await openStoredAlarm({}, { packs: TWO_PACKS });
    await pressControl(/^Topic/);
    await pressControl(/^Python/, "radio");

    await pressControl("Subscribe");

    expect((await saveAndGetAlarm(phone)).topicId).toBe("python");
  });
});

describe("leaving", () => {
  test("needs no confirmation when nothing changed", async () => {
    await openStoredAlarm();

    await pressControl("Close");

    expect(await findAddAlarmButton()).toBeOnTheScreen();
  });

  test("Keep editing keeps the unsaved edits", async () => {
    await openStoredAlarm();
    await enterLabel("Gym");
    await pressControl("Close");

    await pressControl("Keep editing");

    expect(screen.getByText("Gym")).toBeOnTheScreen();
  });

  test("Discard leaves the stored alarm unchanged", async () => {
    const phone = await openStoredAlarm({ label: "Work" });
    await enterLabel("Gym");
    await pressControl("Close");

    await pressControl("Discard");
    await findAddAlarmButton();

    expect(getAlarms(phone)[0].label).toBe("Work");
  });

  test("Delete returns to the list and offers Undo", async () => {
    await openStoredAlarm();
    await enterLabel("Gym");

    await pressControl("Delete alarm");

    expect(await screen.findByText("No alarms yet")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
  });
});
