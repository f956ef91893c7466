import { normalizeSearchText } from "../../../core/i18n/normalizeSearchText";
import type { LearnedItem } from "../../../models/progress";

/**
 * Returns a function that filters the items by term and meaning, ignoring case and
 * accents. The items are normalized once, on the first query.
 */
export function createItemSearch(items: LearnedItem[]) {
  let searchTexts: string[] | undefined;
  return (query: string): LearnedItem[] => {
    const normalizedQuery = normalizeSearchText(query);
    if (normalizedQuery === "") {
      return items;
    }
    searchTexts ??= items.map(({ term, meaning }) =>
      [term, meaning].map(normalizeSearchText).join("\n"),
    );
    return items.filter((_, index) =>
      searchTexts?.[index]?.includes(normalizedQuery),
    );
  };
}
