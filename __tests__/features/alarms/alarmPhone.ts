import type { FakePhone } from "../../../dev/fakes/FakePhone";
import { alarmListAtom } from "../../../src/atoms/alarms";
import { buildPack } from "../../support/builders";
import { getContext } from "../../support/phone";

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
