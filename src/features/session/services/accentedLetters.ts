const ACCENTED_LETTERS: Record<string, string> = {
  de: "äöüß",
  es: "áéíóúüñ",
  fr: "éèêàçâëîïôùûœ",
};

/** Returns the letters of a language that an English keyboard lacks. */
export function getAccentedLetters(language: string): string[] {
  return [...(ACCENTED_LETTERS[language] ?? "")];
}
