import { act, screen, userEvent } from "@testing-library/react-native";

import type { FakePhone } from "../../../dev/fakes/FakePhone";
import { alarmListAtom } from "../../../src/atoms/alarms";
import type { RingCheck } from "../../../src/core/platform/permissions";
import { buildPack } from "../../support/builders";
import { createUserPhone, getContext } from "../../support/phone";
import { renderApp } from "../../support/renderApp";

// The list, the tabs and the toast set state from timers, which must run inside act().
beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  }),
);
afterEach(() => jest.useRealTimers());

export const WORKDAYS = [1, 2, 3, 4, 5];

/** One-time alarms from 08:00 to 08:49. */
export const MAX_ALARMS = Array.from({ length: 50 }, (_, minute) => ({
  hour: 8,
  minute,
}));

export const TWO_PACKS = [
  buildPack(),
  buildPack({ id: "python", title: "Python", field: "code" }),
];

export function getAlarms(phone: FakePhone) {
  return getContext(phone).store.get(alarmListAtom);
}

export async function renderAlarms(
  options?: Parameters<typeof createUserPhone>[0],
) {
  const phone = await createUserPhone(options);
  await renderApp(phone);
  return phone;
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

/** Changes the check as the user would: in the system settings, outside the app. */
export function setRingCheck(phone: FakePhone, { id, status }: RingCheck) {
  return act(async () => {
    await phone.leaveApp();
    phone.permissions.statuses[id] = status;
    await phone.openApp();
  });
}
