import { removeAccents } from "./removeAccents";

/** Makes a search ignore case, accents and the kind of apostrophe. */
export function normalizeSearchText(text: string): string {
  return removeAccents(text.trim().toLowerCase()).replaceAll("’", "'");
}
