export function shuffleItems<Item>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Shuffles the texts into another order than the given one, if there is one. */
export function shuffleIntoNewOrder(texts: string[]): string[] {
  const shuffledTexts = shuffleItems(texts);
  const isSameOrder = shuffledTexts.every(
    (text, index) => text.toLowerCase() === texts[index]?.toLowerCase(),
  );
  // Rotating by one changes every list that has two different texts.
  return isSameOrder
    ? [...texts.slice(1), ...texts.slice(0, 1)]
    : shuffledTexts;
}
