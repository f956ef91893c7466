const FULL_WIDTH_ASCII = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Removes the differences between keyboards: quotes, full-width forms and whitespace. */
export function normalizeTypography(text: string): string {
  return text
    .normalize("NFC")
    .replace(FULL_WIDTH_ASCII, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/[‘’‚ʼ]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replaceAll("…", "...")
    .replace(/\s+/g, " ")
    .trim();
}
