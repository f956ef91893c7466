import type { LocalDateTime } from "../../models/alarm";
import { DAY_MS, MINUTE_MS } from "./durations";

/** Returns the zone's offset at an instant, positive east of UTC. */
export type GetUtcOffsetMinutes = (instantMs: number) => number;

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export function toIsoString(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

/** Returns the number whose UTC fields equal the local time at instantMs. */
export function toWallClockMs(
  instantMs: number,
  getUtcOffsetMinutes: GetUtcOffsetMinutes,
): number {
  return instantMs + getUtcOffsetMinutes(instantMs) * MINUTE_MS;
}

/**
 * The inverse of toWallClockMs. A time that occurs twice resolves to its first
 * occurrence, and a time that a DST change skips is shifted by the gap.
 */
export function resolveWallClockMs(
  wallClockMs: number,
  getUtcOffsetMinutes: GetUtcOffsetMinutes,
): number {
  const applyOffsetAt = (instantMs: number) =>
    wallClockMs - getUtcOffsetMinutes(instantMs) * MINUTE_MS;
  const isExact = (instantMs: number) =>
    toWallClockMs(instantMs, getUtcOffsetMinutes) === wallClockMs;

  const withEarlierOffset = applyOffsetAt(wallClockMs - DAY_MS);
  if (isExact(withEarlierOffset)) {
    return withEarlierOffset;
  }
  const withLaterOffset = applyOffsetAt(wallClockMs + DAY_MS);
  return isExact(withLaterOffset) ? withLaterOffset : withEarlierOffset;
}

export function toLocalDateTime(
  instantMs: number,
  getUtcOffsetMinutes: GetUtcOffsetMinutes,
): LocalDateTime {
  const wallClockMs = toWallClockMs(instantMs, getUtcOffsetMinutes);
  return toIsoString(wallClockMs).slice(0, "YYYY-MM-DDTHH:mm".length);
}

export function resolveLocalDateTime(
  dateTime: LocalDateTime,
  getUtcOffsetMinutes: GetUtcOffsetMinutes,
): number {
  return resolveWallClockMs(Date.parse(`${dateTime}:00Z`), getUtcOffsetMinutes);
}

/** Returns YYYY-MM-DD. */
export function toLocalDate(
  instantMs: number,
  getUtcOffsetMinutes: GetUtcOffsetMinutes,
): string {
  const dateTime = toLocalDateTime(instantMs, getUtcOffsetMinutes);
  return dateTime.slice(0, "YYYY-MM-DD".length);
}

export function toTimeOfDay(
  instantMs: number,
  getUtcOffsetMinutes: GetUtcOffsetMinutes,
): TimeOfDay {
  const wallClock = new Date(toWallClockMs(instantMs, getUtcOffsetMinutes));
  return { hour: wallClock.getUTCHours(), minute: wallClock.getUTCMinutes() };
}

/** Returns 0 for Sunday. */
export function getLocalWeekday(dateTime: LocalDateTime): number {
  return new Date(`${dateTime}:00Z`).getUTCDay();
}
