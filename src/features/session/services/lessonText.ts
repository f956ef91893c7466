import type { Topic } from "../../../models/lesson";

/** Japanese lessons write "学校 (gakkou)": the text, then its romaji. */
const TEXT_WITH_READING = /^(.+) \(([^()]+)\)$/;

export function splitReading(
  text: string,
  topic: Topic,
): { text: string; reading: string | null } {
  const match =
    topic.subjectLang === "ja" ? TEXT_WITH_READING.exec(text) : null;
  return { text: match?.[1] ?? text, reading: match?.[2] ?? null };
}

function isCasedLetter(character = ""): boolean {
  return character.toLowerCase() !== character.toUpperCase();
}

/** Splits text around the first of the terms that it contains as a whole word. */
export function splitAroundTerm(
  text: string,
  terms: string[],
): [before: string, term: string, after: string] {
  const lowerCaseText = text.toLowerCase();
  for (const term of terms.map((value) => value.toLowerCase())) {
    for (
      let start = lowerCaseText.indexOf(term);
      start >= 0;
      start = lowerCaseText.indexOf(term, start + 1)
    ) {
      const end = start + term.length;
      if (!isCasedLetter(text[start - 1]) && !isCasedLetter(text[end])) {
        return [text.slice(0, start), text.slice(start, end), text.slice(end)];
      }
    }
  }
  return [text, "", ""];
}
