import fc from "fast-check";

import { shuffleIntoNewOrder } from "../../../src/features/session/services/shuffle";

const tokenLists = fc
  .array(fc.constantFrom("the", "The", "cat", "dog"), { maxLength: 8 })
  .filter(
    (tokens) => new Set(tokens.map((token) => token.toLowerCase())).size > 1,
  );

test("the new order never equals the given one, ignoring case", () => {
  fc.assert(
    fc.property(tokenLists, (tokens) => {
      expect(shuffleIntoNewOrder(tokens).join().toLowerCase()).not.toBe(
        tokens.join().toLowerCase(),
      );
    }),
  );
});

test("the new order has the same tokens", () => {
  fc.assert(
    fc.property(tokenLists, (tokens) => {
      expect(shuffleIntoNewOrder(tokens).sort()).toEqual([...tokens].sort());
    }),
  );
});
