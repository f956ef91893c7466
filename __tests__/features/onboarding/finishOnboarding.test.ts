import { buildAlarmDraft } from "../../../dev/seedUser";
import { getStarterContent } from "../../../src/core/starterContent";
import { saveAlarm } from "../../../src/features/alarms/services/alarmActions";
import { finishOnboarding } from "../../../src/features/onboarding/services/finishOnboarding";
import {
  advanceTo,
  createPhone,
  getSession,
  getSettings,
  startFixtureServer,
} from "../../support/phone";
import { readStoredItems, SPANISH } from "../topics/topicPhone";

test("rings on the starter pack after a first launch with no network", async () => {
  const phone = await createPhone();
  const context = await phone.openApp();
  await finishOnboarding(context, "spanish");
  await saveAlarm(context, buildAlarmDraft());

  await advanceTo(phone, "2027-01-11T07:00:00Z");

  expect(getStarterContent("en").pack.items).toContainEqual(
    getSession(phone)?.lessons[0]?.item,
  );
});

test("fetches the pack when the app is next opened with a network", async () => {
  const { server, apiBaseUrl } = await startFixtureServer();
  server.packs = [SPANISH];
  const phone = await createPhone({ apiBaseUrl });
  phone.isOnline = false;
  await finishOnboarding(await phone.openApp(), "spanish");
  await phone.leaveApp();
  phone.isOnline = true;

  await phone.openApp();

  expect(await readStoredItems(phone, "spanish")).toEqual(SPANISH.items);
});

test("completes even if the permission request throws", async () => {
  const phone = await createPhone();
  const context = await phone.openApp();
  phone.permissions.requestAlarmPermissions = () =>
    Promise.reject(new Error("No activity is attached"));

  await finishOnboarding(context, "spanish");

  expect(getSettings(phone).hasCompletedOnboarding).toBe(true);
});
