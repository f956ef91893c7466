import { normalizeTypography } from "./normalizeTypography";
import { removeAccents } from "./removeAccents";

/** Makes a search ignore case, accents and typography. */
export function normalizeSearchText(text: string): string {
  return removeAccents(normalizeTypography(text).toLowerCase());
}
