import { PROFILES } from "../../dev/fakes/libraries/SimulatedPhone";
import { installApp } from "./runningApp";
import { advanceTo, expectFirstSoundAt } from "./simulatedPhone";
import { playSleepSoundUntilAlarm } from "./sleepSound";

describe.each(PROFILES)("%s", (profile) => {
  test("a ring that is opened after 3 minutes is still the first ring", async () => {
    const { phone, app } = await installApp(profile, { isPro: true });
    await advanceTo(phone, "07:03:10");

    await phone.openApp();

    expect(app.getSession()?.returns).toBe(0);
  });

  test("a ring that follows a sleep sound is still the first after 3 minutes", async () => {
    const { phone, app } = await playSleepSoundUntilAlarm(profile);
    await advanceTo(phone, "07:03:10");

    await phone.openApp();

    expect(app.getSession()?.returns).toBe(0);
  });

  test("a ring that is ignored for 10 minutes returns a minute later", async () => {
    const { phone, app } = await installApp(profile, { isPro: true });
    await advanceTo(phone, "07:11:30");

    await phone.openApp();

    expect(app.getSession()?.returns).toBe(1);
  });

  test("a silenced ring returns a minute later", async () => {
    const { phone, app } = await installApp(profile, { isPro: true });
    await expectFirstSoundAt(phone, "07:00");
    await phone.dismissRing();
    await advanceTo(phone, "07:01:30");

    await phone.openApp();

    expect(app.getSession()?.returns).toBe(1);
  });

  test("an alarm that waited for another's challenge starts on its first ring", async () => {
    const { phone, app } = await installApp(profile, {
      isPro: true,
      alarms: [{}, { minute: 1 }],
    });
    await expectFirstSoundAt(phone, "07:00");
    await app.openChallenge();

    await advanceTo(phone, "07:03");

    expect(app.getSession()).toMatchObject({ alarmId: "alarm-1", returns: 0 });
  });
});

test("an alarm that was due while an Android phone was off starts on its first ring", async () => {
  const { phone, app } = await installApp("android", { isPro: true });
  phone.powerOff();
  await advanceTo(phone, "07:05");

  await phone.powerOn();
  await phone.unlockScreen();

  expect(app.getSession()?.returns).toBe(0);
});
