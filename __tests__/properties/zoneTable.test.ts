import { tzOffset } from "@date-fns/tz";

import { HOUR_MS } from "../../src/core/time/durations";
import { getOffsetMinutes, TIME_ZONES } from "./zoneTable";

test.each(TIME_ZONES)(
  "the table has the IANA offsets of %s in 2027",
  (timeZone) => {
    const instants = Array.from(
      { length: 365 * 24 },
      (_, index) => Date.UTC(2027, 0, 1) + index * HOUR_MS,
    );

    const mismatches = instants.filter(
      (instantMs) =>
        getOffsetMinutes(timeZone, instantMs) !==
        tzOffset(timeZone, new Date(instantMs)),
    );

    expect(mismatches).toEqual([]);
  },
);
