import { screen } from "@testing-library/react-native";

import { pressControl } from "../support/appScreens";
import { EVERY_DAY } from "../support/builders";
import {
  advanceTo,
  createUserPhone,
  getPlayingSources,
  solveSession,
} from "../support/phone";
import { renderApp } from "../support/renderApp";

async function createPhoneWithUnreadableDatabase() {
  const phone = await createUserPhone({
    isPro: true,
    alarms: [{ weekdays: EVERY_DAY }],
  });
  phone.forceQuit();
  phone.sqlDriver.failure = "all";
  return phone;
}

test("an alarm rings although the database cannot be opened", async () => {
  const phone = await createPhoneWithUnreadableDatabase();

  await advanceTo(phone, "2027-01-11T07:00Z");

  expect(getPlayingSources(phone)).toHaveLength(1);
});

test("a solve without the database cancels the returns and keeps tomorrow's trigger", async () => {
  const phone = await createPhoneWithUnreadableDatabase();
  await advanceTo(phone, "2027-01-11T07:00Z");

  await solveSession(phone);

  expect(phone.triggerScheduler.getPendingTimes()[0]).toBe(
    Date.parse("2027-01-12T07:00Z"),
  );
});

test("a database that cannot be opened is reported", async () => {
  const phone = await createPhoneWithUnreadableDatabase();

  await phone.openApp();

  expect(phone.reportedErrors.map(({ operation }) => operation)).toContain(
    "load database",
  );
});

test("Retry opens the alarms once the database recovers", async () => {
  const phone = await createPhoneWithUnreadableDatabase();
  await renderApp(phone);

  phone.sqlDriver.failure = "none";
  await pressControl("Retry");

  expect(
    await screen.findByRole("heading", { name: "Alarms" }),
  ).toBeOnTheScreen();
});
