import fc from "fast-check";

import { PROFILES } from "../../dev/fakes/libraries/SimulatedPhone";
import { historyArbitrary } from "./histories";
import { runHistory } from "./runHistory";

/** For each profile. */
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 12);
const SEED = Number(process.env.PROPERTY_SEED ?? 1);

test.each(PROFILES)(
  "every invariant holds over random histories on %s",
  (profile) =>
    fc.assert(
      fc.asyncProperty(historyArbitrary, (history) =>
        runHistory(profile, history),
      ),
      { numRuns: RUN_COUNT, seed: SEED + PROFILES.indexOf(profile) },
    ),
  60_000 + RUN_COUNT * 5_000,
);
