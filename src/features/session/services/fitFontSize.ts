/** The average width of a character, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.61;
const FULL_WIDTH_CHARACTER = /[\u3000-\u9fff]/;

const MIN_FONT_SIZE = 14;
const LINE_HEIGHT_RATIO = 1.3;

/**
 * Returns the largest font, up to maxFontSize, at which each segment fits on one line.
 * adjustsFontSizeToFit cannot do this: on several lines it breaks inside a word.
 */
export function fitFontSize(
  segments: string[],
  availableWidth: number,
  maxFontSize: number,
) {
  const widestRatio = Math.max(
    ...segments.map(
      (segment) =>
        segment.length *
        (FULL_WIDTH_CHARACTER.test(segment) ? 1 : CHARACTER_WIDTH_RATIO),
    ),
  );
  const fontSize = Math.max(
    MIN_FONT_SIZE,
    Math.min(maxFontSize, Math.floor(availableWidth / widestRatio)),
  );
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
}
