import { FakeDevice } from "../../../dev/fakes/FakeDevice";
import { createI18n } from "../../../src/core/i18n/createI18n";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../src/core/time/durations";
import { formatCountdown } from "../../../src/features/alarms/services/formatCountdown";

const { t } = createI18n(new FakeDevice().getLocale());

test.each([
  [0, "1 min"],
  [MINUTE_MS + 1, "2 min"],
  [HOUR_MS - 1, "1 h"],
  [7 * HOUR_MS + 48 * MINUTE_MS, "7 h 48 min"],
  [DAY_MS, "1 d"],
  [2 * DAY_MS + 3 * HOUR_MS + 20 * MINUTE_MS, "2 d 3 h"],
])("formats %d ms as %s", (durationMs, expected) => {
  expect(formatCountdown(durationMs, t)).toBe(expected);
});
