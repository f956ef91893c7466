import { MINUTE_MS } from "../../src/core/time/durations";

// The oracle's own time arithmetic. It shares no code with src/core/time.

interface ZoneRule {
  offsetMinutes: number;
  /** The start and the end of DST in 2027. */
  dst?: [string, string];
}

const EUROPEAN_DST: ZoneRule["dst"] = [
  "2027-03-28T01:00Z",
  "2027-10-31T01:00Z",
];

const ZONE_RULES: Record<string, ZoneRule> = {
  "Europe/Berlin": { offsetMinutes: 60, dst: EUROPEAN_DST },
  "Europe/London": { offsetMinutes: 0, dst: EUROPEAN_DST },
  "America/New_York": {
    offsetMinutes: -300,
    dst: ["2027-03-14T07:00Z", "2027-11-07T06:00Z"],
  },
  "Asia/Kolkata": { offsetMinutes: 330 },
  "Asia/Tokyo": { offsetMinutes: 540 },
  "Pacific/Honolulu": { offsetMinutes: -600 },
};

export const TIME_ZONES = Object.keys(ZONE_RULES);

export function getOffsetMinutes(timeZone: string, instantMs: number): number {
  const { offsetMinutes, dst } = ZONE_RULES[timeZone];
  const isDst =
    dst && instantMs >= Date.parse(dst[0]) && instantMs < Date.parse(dst[1]);
  return offsetMinutes + (isDst ? 60 : 0);
}

/** Returns the number whose UTC fields are the local time at instantMs. */
export function toLocalMs(timeZone: string, instantMs: number): number {
  return instantMs + getOffsetMinutes(timeZone, instantMs) * MINUTE_MS;
}

/** A repeated time resolves to its DST instant, and a skipped one to standard time. */
export function toInstantMs(timeZone: string, localMs: number): number {
  const standardMs = localMs - ZONE_RULES[timeZone].offsetMinutes * MINUTE_MS;
  const dstMs = standardMs - 60 * MINUTE_MS;
  return toLocalMs(timeZone, dstMs) === localMs ? dstMs : standardMs;
}
