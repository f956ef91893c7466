const MARKS_ON_LATIN_LETTER = /([a-zæðøþßđħıłœ])[\u0300-\u036f]+/g;

/** Latin letters that Unicode does not decompose into a base and a mark. */
const BASE_LETTERS: Record<string, string> = {
  æ: "ae",
  ð: "d",
  ø: "o",
  þ: "th",
  ß: "ss",
  đ: "d",
  ħ: "h",
  ı: "i",
  ł: "l",
  œ: "oe",
};

/** Takes lower-case text. Marks in other scripts than Latin stay. */
export function removeAccents(text: string): string {
  const unmarkedText = text
    .normalize("NFD")
    .replace(MARKS_ON_LATIN_LETTER, "$1")
    .normalize("NFC");
  return Array.from(
    unmarkedText,
    (letter) => BASE_LETTERS[letter] ?? letter,
  ).join("");
}
