import { setImmediate } from "node:timers/promises";

import { startRingPreview } from "../../../src/features/alarms/services/ringPreview";
import {
  advanceTo,
  createUserPhone,
  getContext,
  getPlayingSources,
} from "../../support/phone";

async function startPreview(seed = {}) {
  const phone = await createUserPhone(seed);
  const stopPreview = startRingPreview(getContext(phone), "marimba", () => {});
  return { phone, stopPreview };
}

test("a preview that is stopped while it loads does not keep playing", async () => {
  const { phone, stopPreview } = await startPreview();

  stopPreview();
  await setImmediate();

  expect(getPlayingSources(phone)).toEqual([]);
});

test("a preview stops when the app enters the background", async () => {
  const { phone } = await startPreview();

  await phone.leaveApp();
  await setImmediate();

  expect(getPlayingSources(phone)).toEqual([]);
});

test("a preview stops when a session starts", async () => {
  const { phone } = await startPreview({ alarms: [{ sound: "first_light" }] });

  await advanceTo(phone, "2027-01-11T07:00Z");

  expect(getPlayingSources(phone)).toEqual(["first_light"]);
});
