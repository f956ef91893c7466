import { PROFILES } from "../../dev/fakes/libraries/SimulatedPhone";
import { installApp } from "./runningApp";
import {
  advanceTo,
  expectFirstSoundAt,
  getAudibleNames,
} from "./simulatedPhone";

describe.each(PROFILES)("%s", (profile) => {
  test("acceptance check 3: a silenced Pro alarm rings again after 1 minute with the same items", async () => {
    const { phone, app } = await installApp(profile, { isPro: true });
    await expectFirstSoundAt(phone, "07:00");

    // The full-screen action has opened the app on Android. On iOS it is not running.
    await (profile === "android"
      ? phone.pressVolumeKey()
      : phone.dismissRing());
    const itemIds = app.getSession()?.itemIds;

    await expectFirstSoundAt(phone, "07:01");
    await phone.openApp();
    expect(itemIds).toHaveLength(1);
    expect(app.getSession()).toMatchObject({
      state: "ringing",
      returns: 1,
      itemIds,
    });
    expect(getAudibleNames(phone)).toEqual(["first_light"]);
  });

  test("acceptance check 5: after a force-quit mid-challenge the alarm rings 3 minutes later at the same question", async () => {
    const { phone, app } = await installApp(profile, {
      isPro: true,
      alarms: [{ returnMinutes: 3, questionCount: 3 }],
    });
    await expectFirstSoundAt(phone, "07:00");
    await app.answerQuestion(true);
    await app.openChallenge();
    await advanceTo(phone, "07:04");
    const itemIds = app.getSession()?.itemIds;

    await app.quitAndLock();

    await expectFirstSoundAt(phone, "07:07");
    await phone.openApp();
    expect(itemIds).toHaveLength(3);
    expect(app.getSession()).toMatchObject({
      state: "ringing",
      currentQuestionIndex: 1,
      itemIds,
    });
  });
});
