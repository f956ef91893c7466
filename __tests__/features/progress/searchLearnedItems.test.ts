import { createItemSearch } from "../../../src/features/progress/services/searchLearnedItems";

const searchItems = createItemSearch(
  [
    ["Después", "after"],
    ["l'eau", "water"],
    ["100%", "the whole"],
  ].map(([term, meaning]) => ({
    itemId: term,
    topicId: "spanish",
    term,
    meaning,
    retiredAt: "2027-01-11T07:00:00.000Z",
  })),
);

test.each([
  ["ignores case and accents in a term", "despues", ["Después"]],
  ["ignores case and accents in the query", " WÁTER ", ["l'eau"]],
  ["accepts a typographic apostrophe", "l’eau", ["l'eau"]],
  ["accepts an opening typographic quote", "l‘eau", ["l'eau"]],
  ["collapses whitespace in the query", "the  whole", ["100%"]],
  ["matches no text that spans term and meaning", "despues after", []],
  ["treats a wildcard character as text", "%", ["100%"]],
  ["returns all items for a blank query", " ", ["Después", "l'eau", "100%"]],
])("%s", (_, query, expectedTerms) => {
  expect(searchItems(query).map(({ term }) => term)).toEqual(expectedTerms);
});
