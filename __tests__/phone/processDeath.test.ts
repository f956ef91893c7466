import {
  PROFILES,
  type SimulatedPhone,
} from "../../dev/fakes/libraries/SimulatedPhone";
import { recordAnswer } from "../../src/features/session/services/sessionActions";
import { EVERY_DAY } from "../support/builders";
import { installApp } from "./runningApp";
import {
  advanceTo,
  expectFirstSoundAt,
  expectSilenceUntil,
  waitUntilAudible,
} from "./simulatedPhone";

const APP_OPTIONS = { isPro: true, alarms: [{ weekdays: EVERY_DAY }] };
const KILL_POINTS = [1, 3, 8, 13, 21, 34, 55];

/** Kills the process after callCount more native calls, or at the end of action. */
async function killDuring(
  phone: SimulatedPhone,
  callCount: number,
  action: () => unknown,
) {
  const killIndex = phone.nativeCalls.length + callCount;
  phone.onNativeCall = () => {
    if (phone.nativeCalls.length === killIndex) {
      phone.killProcess();
    }
  };
  await phone.perform(action);
  phone.onNativeCall = () => {};
  phone.killProcess();
  await phone.lockScreen();
}

describe.each(PROFILES)("%s", (profile) => {
  test.each(KILL_POINTS)(
    "a Pro alarm rings on after a kill at native call %i of its start",
    async (callCount) => {
      const { phone, app } = await installApp(profile, APP_OPTIONS);
      await advanceTo(phone, "06:59:59");

      await killDuring(phone, callCount, async () => {
        await advanceTo(phone, "07:00");
        await phone.openApp();
      });

      expect(await waitUntilAudible(phone, "07:01")).not.toBeNull();
      await app.solveAndLock();
      await expectFirstSoundAt(phone, "2027-01-12T07:00Z");
    },
  );

  test.each(KILL_POINTS)(
    "a kill at native call %i of an answer leaves nothing ringing once the app has run again",
    async (callCount) => {
      const { phone, app } = await installApp(profile, APP_OPTIONS);
      await expectFirstSoundAt(phone, "07:00");
      await app.openChallenge();

      await killDuring(phone, callCount, () => {
        void recordAnswer(app.getContext(), true);
      });
      // The question is asked again only if the kill came before the commit.
      await app.solveAndLock();

      await expectSilenceUntil(phone, "2027-01-12T06:59Z");
      await expectFirstSoundAt(phone, "2027-01-12T07:00Z");
    },
  );
});
