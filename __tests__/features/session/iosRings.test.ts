import { startLesson } from "../../../src/features/session/services/sessionActions";
import { installApp } from "../../phone/runningApp";
import {
  advanceTo,
  expectFirstSoundAt,
  expectSilenceUntil,
  getAudibleSources,
  getIos,
} from "../../phone/simulatedPhone";
import { EVERY_DAY } from "../../support/builders";

/** Returns a phone at 07:01:30, where a one-time 07:01 alarm waits for a lesson. */
async function deferAlarm() {
  const { phone, app } = await installApp("alarmKit", {
    alarms: [{}, { minute: 1 }],
  });
  await advanceTo(phone, "07:00");
  await phone.openApp();
  await app.run(startLesson);
  await advanceTo(phone, "07:01:30");
  return { phone, app };
}

test.each([
  ["the next day", "2027-01-11T01:00Z", []],
  ["three days later", "2027-01-08T08:00Z", [1, 2]],
])(
  "AlarmKit's returns of %s follow a change of zone while the app is closed",
  async (_name, now, weekdays) => {
    const { phone } = await installApp("alarmKit", {
      isPro: true,
      now,
      timeZone: "Europe/Paris",
      alarms: [{ weekdays }],
    });

    await phone.setTimeZone("Europe/London");

    await expectFirstSoundAt(phone, "07:00");
    getIos(phone).alarmKit.stop();
    await expectFirstSoundAt(phone, "07:01");
  },
);

test("a deferred alarm rings through silent mode on AlarmKit after the user leaves the lesson", async () => {
  const { phone } = await deferAlarm();
  phone.settings.isSilentModeOn = true;

  await phone.lockScreen();

  await expectFirstSoundAt(phone, "07:03");
  expect(getAudibleSources(phone)).toEqual(["alarmKit"]);
});

test("a deferred one-time alarm does not ring again the next day on AlarmKit", async () => {
  const { phone, app } = await deferAlarm();
  await app.quitAndLock();
  await expectFirstSoundAt(phone, "07:03");

  getIos(phone).alarmKit.stop();

  await expectSilenceUntil(phone, "2027-01-13T00:00Z");
});

test("a notification chain that runs into the hour that DST repeats does not ring early", async () => {
  const { phone } = await installApp("iosNotifications", {
    now: "2027-10-30T22:00Z",
    timeZone: "Europe/London",
    alarms: [{ hour: 1, minute: 55, weekdays: EVERY_DAY }],
  });

  await expectFirstSoundAt(phone, "2027-10-31T00:55Z");
});

test("only the last iOS notification asks the user to open the app", async () => {
  const { phone } = await installApp("iosNotifications", {
    alarms: [{ weekdays: EVERY_DAY }],
  });

  await advanceTo(phone, "2027-04-01T00:00Z");

  const bodies = [...getIos(phone).notifee.displayed.values()].map(
    ({ body }) => body,
  );
  expect(bodies).toHaveLength(60);
  expect(
    bodies.indexOf("Open Wakelore to keep your next alarms ringing."),
  ).toBe(59);
});
