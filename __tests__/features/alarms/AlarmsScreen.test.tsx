import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { MINUTE_MS } from "../../../src/core/time/durations";
import {
  advanceClock,
  pressControl,
  renderAlarms,
} from "../../support/appScreens";
import { EVERY_DAY } from "../../support/builders";
import { advanceTo } from "../../support/phone";
import { openTab } from "../../support/renderApp";
import { getAlarms, MAX_ALARMS, TWO_PACKS, WORKDAYS } from "./alarmPhone";

function getRowNames() {
  return screen
    .getAllByRole("switch")
    .map(({ props }) => props.accessibilityLabel);
}

/** Returns a function that lists the times of the rows that have rendered since. */
function trackRowRenders() {
  const getTimeProps = () =>
    screen.getAllByText(/^\d+:\d\d$/).map(({ props }) => props);
  // React gives an element a new props object whenever its parent renders.
  const previousProps = getTimeProps();
  return () =>
    getTimeProps()
      .filter((props) => !previousProps.includes(props))
      .map(({ children }) => children);
}

describe("the next-alarm banner", () => {
  test("names the soonest alarm and its topic", async () => {
    await renderAlarms({ alarms: [{ hour: 5 }, { hour: 7, minute: 30 }] });

    expect(screen.getByText("in 1 h 30 min")).toBeOnTheScreen();
    expect(screen.getByText("Today, 7:30 AM · Spanish")).toBeOnTheScreen();
  });

  test("counts 7 h from 23:00 to 07:00 on the night that DST starts", async () => {
    await renderAlarms({
      now: "2027-03-27T23:00+01:00",
      timeZone: "Europe/Berlin",
      alarms: [{ hour: 7 }],
    });

    expect(screen.getByText("in 7 h")).toBeOnTheScreen();
  });

  test("shows the shifted time of an alarm in a DST gap", async () => {
    await renderAlarms({
      now: "2027-03-27T23:00+01:00",
      timeZone: "Europe/Berlin",
      alarms: [{ hour: 2, minute: 30 }],
    });

    expect(screen.getByText(/^Tomorrow, 3:30 AM/)).toBeOnTheScreen();
  });

  test.each([
    [{ weekdays: [4] }, /^Thursday, 7:00 AM/],
    [{ weekdays: [1], hour: 5 }, /^Monday, 18 January, 5:00 AM/],
  ])("names the later day of %j", async (alarm, expected) => {
    await renderAlarms({ alarms: [alarm] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test("says that all alarms are off when none is enabled", async () => {
    await renderAlarms({ alarms: [{ enabled: false }] });

    expect(screen.getByText("All alarms are off")).toBeOnTheScreen();
  });

  test("counts down without re-rendering a row", async () => {
    const phone = await renderAlarms({ alarms: MAX_ALARMS });
    const getRenderedRows = trackRowRenders();

    await advanceClock(phone, MINUTE_MS);

    expect(screen.getByText("in 1 h 59 min")).toBeOnTheScreen();
    expect(getRenderedRows()).toEqual([]);
  });
});

describe("the rows", () => {
  test("are sorted by time, with their labels and days", async () => {
    await renderAlarms({
      alarms: [
        { hour: 14, label: "Nap" },
        { hour: 8, minute: 15, weekdays: [0, 6] },
        { hour: 8, weekdays: [1, 3] },
        { hour: 0, weekdays: EVERY_DAY },
        { hour: 6, minute: 30, label: "Work", weekdays: WORKDAYS },
      ],
    });

    expect(getRowNames()).toEqual([
      "12:00 AM · Every day",
      "6:30 AM · Work · Weekdays",
      "8:00 AM · Mon, Wed",
      "8:15 AM · Weekends",
      "2:00 PM · Nap · Once",
    ]);
  });

  test.each([
    [true, "Python"],
    [false, "Spanish"],
  ])("show the taught topic when isPro is %s", async (isPro, title) => {
    await renderAlarms({
      isPro,
      packs: TWO_PACKS,
      alarms: [{ topicId: "python" }],
    });

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test("confirm when an alarm that is switched on rings", async () => {
    await renderAlarms({ alarms: [{ enabled: false }] });

    await pressControl(/^7:00/, "switch");

    expect(await screen.findByText("Rings in 1 h")).toBeOnTheScreen();
    expect(screen.getByRole("switch")).toBeChecked();
  });

  test("keep their state and show an error when the write fails", async () => {
    const phone = await renderAlarms({ alarms: [{}] });
    phone.sqlDriver.failure = "writes";

    await pressControl(/^7:00/, "switch");

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole("switch")).toBeChecked();
  });

  test("re-render only the toggled row of 50", async () => {
    await renderAlarms({ alarms: MAX_ALARMS });
    const getRenderedRows = trackRowRenders();

    await pressControl(/^8:00/, "switch");
    await screen.findByRole("switch", { checked: false });

    expect(getRenderedRows()).toEqual(["8:00"]);
  });
});

describe("deleting from the menu", () => {
  async function deleteOnlyAlarm() {
    const phone = await renderAlarms({ alarms: [{ label: "Work" }] });
    await pressControl(/^Options for 7:00 AM/);
    await pressControl("Delete alarm");
    await screen.findByText("No alarms yet");
    return phone;
  }

  test("removes the alarm", async () => {
    const phone = await deleteOnlyAlarm();

    expect(getAlarms(phone)).toEqual([]);
  });

  test("can be undone", async () => {
    await deleteOnlyAlarm();

    await pressControl("Undo");

    expect(await screen.findByText("Work · Once")).toBeOnTheScreen();
  });
});

describe("Skip next", () => {
  test("shows the skipped date and counts to the following ring", async () => {
    await renderAlarms({ alarms: [{ weekdays: WORKDAYS }] });

    await pressControl("Skip next");

    expect(
      await screen.findByText("Skips Monday, 11 January"),
    ).toBeOnTheScreen();
    expect(screen.getByText("in 1 d 1 h")).toBeOnTheScreen();
  });

  test("is cancelled from the row", async () => {
    await renderAlarms({ alarms: [{ weekdays: WORKDAYS }] });
    await pressControl("Skip next");

    await pressControl("Don’t skip");

    expect(await screen.findByText("in 1 h")).toBeOnTheScreen();
    expect(screen.queryByText(/^Skips/)).toBeNull();
  });

  test("is offered again once the skipped time has passed", async () => {
    const phone = await renderAlarms({ alarms: [{ weekdays: WORKDAYS }] });
    await pressControl("Skip next");
    await screen.findByText(/^Skips/);

    await act(() => advanceTo(phone, "2027-01-11T07:01Z"));

    expect(screen.queryByText(/^Skips/)).toBeNull();
    expect(screen.getByText("Skip next")).toBeOnTheScreen();
  });

  test("is in the menu of an alarm that is not the next one", async () => {
    await renderAlarms({ alarms: [{}, { hour: 9, weekdays: [3] }] });
    await pressControl(/^Options for 9:00 AM/);

    await pressControl("Skip next");

    expect(await screen.findByText(/^Skips Wednesday/)).toBeOnTheScreen();
  });

  test("is not offered for a one-time alarm", async () => {
    await renderAlarms({ alarms: [{}] });

    await pressControl(/^Options for/);

    expect(await screen.findByText("Delete alarm")).toBeOnTheScreen();
    expect(screen.queryByText("Skip next")).toBeNull();
  });
});

describe("the toast", () => {
  test("is announced once to a screen reader", async () => {
    await renderAlarms({ alarms: [{ enabled: false }] });
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
    announce.mockClear();

    await pressControl(/^7:00/, "switch");

    await screen.findByText("Rings in 1 h");
    expect(announce.mock.calls).toEqual([["Rings in 1 h"]]);
  });

  test("is dismissed when another tab opens", async () => {
    await renderAlarms({ alarms: [{ weekdays: EVERY_DAY }] });
    await pressControl("Skip next");
    await screen.findByText("Undo");

    await openTab("Settings");

    expect(screen.queryByText("Undo")).toBeNull();
  });
});

test("an open sheet hides the list from screen readers", async () => {
  await renderAlarms({ alarms: [{}] });

  await pressControl(/^Options for/);

  expect(screen.queryByRole("switch")).toBeNull();
});

describe("the lapse notice", () => {
  async function renderLapsedUser() {
    const phone = await renderAlarms({
      isPro: true,
      alarms: [{ enabled: false }],
    });
    await act(async () => {
      await phone.leaveApp();
      phone.billing.lapse();
      await phone.openApp();
    });
    return phone;
  }

  test("warns that alarms ring once", async () => {
    await renderLapsedUser();

    expect(await screen.findByText(/now rings once/)).toBeOnTheScreen();
  });

  test("disappears after a week", async () => {
    const phone = await renderLapsedUser();
    await screen.findByText(/now rings once/);

    await act(() => advanceTo(phone, "2027-01-18T07:00Z"));

    expect(screen.queryByText(/now rings once/)).toBeNull();
  });
});
