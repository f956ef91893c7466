import { act, fireEvent, screen } from "@testing-library/react-native";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../src/core/time/durations";
import {
  advanceClock,
  pressControl,
  renderTab,
} from "../../support/appScreens";
import { lapsePro, solveSession } from "../../support/phone";
import { openTab } from "../../support/renderApp";

/** Monday and Tuesday are solved, and it is Tuesday 23:55. */
const PRO_USER = {
  now: "2027-01-12T23:55:00Z",
  isPro: true,
  solvedDays: [{ date: "2027-01-11" }, { date: "2027-01-12" }],
};

test("still shows Monday and Tuesday's streak on Wednesday at 00:05", async () => {
  const phone = await renderTab("Progress", PRO_USER);

  await advanceClock(phone, 10 * MINUTE_MS);

  expect(
    screen.getByLabelText("Wednesday, 13 January, Today"),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Current streak: 2 days")).toBeOnTheScreen();
});

test("ends the streak at midnight after a day without a record", async () => {
  const phone = await renderTab("Progress", PRO_USER);

  await advanceClock(phone, DAY_MS + 5 * MINUTE_MS);

  expect(screen.getByLabelText("Current streak: 0 days")).toBeOnTheScreen();
  expect(screen.getByLabelText("Best streak: 2 days")).toBeOnTheScreen();
});

test("shows what was learned on a pressed day", async () => {
  await renderTab("Progress", PRO_USER);

  await pressControl("Monday, 11 January, First ring");

  expect(await screen.findByText("spanish easy 1")).toBeOnTheScreen();
  expect(screen.queryByText("spanish easy 2")).toBeNull();
});

test("steps back as far as the first month with a record", async () => {
  await renderTab("Progress", {
    ...PRO_USER,
    solvedDays: [{ date: "2026-12-24", firstRingSolved: false }],
  });

  await pressControl("Previous month");

  expect(screen.getByLabelText(/24 December, Solved later/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Previous month")).toBeDisabled();
});

test("jumps to the first recorded month of a chosen year", async () => {
  await renderTab("Progress", {
    ...PRO_USER,
    solvedDays: [{ date: "2020-06-15" }],
  });

  await pressControl(/Go to a year/);
  await pressControl("2020", "radio");

  expect(screen.getByText("June 2020")).toBeOnTheScreen();
});

test("shows the empty state before the first solve", async () => {
  await renderTab("Progress", { isPro: true });

  expect(screen.getByText("Your first morning is ahead")).toBeOnTheScreen();
});

describe("when the reload on focus fails", () => {
  async function failReload() {
    const phone = await renderTab("Progress", PRO_USER);
    await openTab("Settings");
    phone.sqlDriver.failure = "all";
    await openTab("Progress");
    return phone;
  }

  test("offers Retry", async () => {
    await failReload();

    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });

  test("shows the streak after Retry", async () => {
    const phone = await failReload();
    phone.sqlDriver.failure = "none";

    await pressControl("Retry");

    expect(screen.getByLabelText("Current streak: 2 days")).toBeOnTheScreen();
  });
});

describe("for a free user", () => {
  const FREE_USER = { ...PRO_USER, isPro: false };

  test("shows a marked sample instead of the history", async () => {
    await renderTab("Progress", FREE_USER);

    expect(screen.getByText("Sample, not your data")).toBeOnTheScreen();
    expect(
      screen.queryByText("2 learned", { includeHiddenElements: true }),
    ).toBeNull();
  });

  test("shows the kept history after a purchase", async () => {
    await renderTab("Progress", FREE_USER);

    await pressControl("Unlock with Pro");
    await pressControl("Subscribe");

    expect(await screen.findByText("2 learned")).toBeOnTheScreen();
  });
});

describe("a topic's learned items", () => {
  async function openLearnedItems() {
    const phone = await renderTab("Progress", PRO_USER);
    await pressControl("2 learned");
    return phone;
  }

  function listTerms() {
    return screen.queryAllByText(/^spanish/).map(({ props }) => props.children);
  }

  function enterQuery(query: string) {
    fireEvent.changeText(screen.getByPlaceholderText(/^Search/), query);
  }

  test("are listed newest first", async () => {
    await openLearnedItems();

    expect(listTerms()).toEqual(["spanish easy 2", "spanish easy 1"]);
  });

  test("are filtered by the query", async () => {
    await openLearnedItems();

    enterQuery("MÉANING 1");

    expect(listTerms()).toEqual(["spanish easy 1"]);
  });

  test("show No matches when the query matches none", async () => {
    await openLearnedItems();

    enterQuery("zebra");

    expect(screen.getByText("No matches")).toBeOnTheScreen();
  });

  test("close when Pro lapses", async () => {
    const phone = await openLearnedItems();

    await act(() => lapsePro(phone));

    expect(listTerms()).toEqual([]);
    expect(screen.getByText("Sample, not your data")).toBeOnTheScreen();
  });
});

describe("the Solved screen", () => {
  async function solveAlarm(isPro: boolean) {
    const phone = await renderTab("Progress", {
      isPro,
      alarms: [{}],
      solvedDays: [{ date: "2027-01-10" }],
    });
    await advanceClock(phone, HOUR_MS);
    await act(() => solveSession(phone));
    await screen.findByText("Solved on first ring");
  }

  test("shows a Pro user the streak with today in it", async () => {
    await solveAlarm(true);

    expect(await screen.findByText("2-day streak")).toBeOnTheScreen();
    expect(screen.getByLabelText(/Today, First ring/)).toBeOnTheScreen();
  });

  test("shows a free user no streak", async () => {
    await solveAlarm(false);

    expect(screen.queryByText(/streak/)).toBeNull();
  });
});
