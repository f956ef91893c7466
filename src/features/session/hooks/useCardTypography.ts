import { useWindowDimensions } from "react-native";

import type { SessionLesson } from "../../../models/session";
import {
  COMPACT_WINDOW_HEIGHT,
  DISPLAY_FONT_SCALE_LIMIT,
} from "../../../theme/tokens";
import { getCardTextWidth } from "../components/LessonCard";
import { fitFontSize } from "../services/fitFontSize";
import { splitReading } from "../services/lessonText";

const MAX_SENTENCE_SIZE = 28;

/** Font sizes that keep a card's words, and its lines of code, unbroken. */
export function useCardTypography({ topic, item }: SessionLesson) {
  const { width, height, fontScale } = useWindowDimensions();
  const textWidth =
    getCardTextWidth(width) / Math.min(fontScale, DISPLAY_FONT_SCALE_LIMIT);
  const isCompact = height < COMPACT_WINDOW_HEIGHT;
  const maxSentenceSize = isCompact ? 20 : MAX_SENTENCE_SIZE;

  // Code breaks at its line ends, and Japanese after any character.
  const proseSeparator = topic.subjectLang === "ja" ? "" : " ";
  const exampleSeparator = topic.field === "code" ? "\n" : proseSeparator;
  const example = splitReading(
    item.exampleSentence ?? item.example,
    topic,
  ).text;
  const term = splitReading(item.term, topic).text;

  return {
    termStyle: fitFontSize(
      term.split(" "),
      getCardTextWidth(width),
      isCompact ? 40 : 48,
    ),
    meaningStyle: fitFontSize(
      item.meaning.split(" "),
      textWidth,
      item.note === null ? MAX_SENTENCE_SIZE : maxSentenceSize,
    ),
    exampleStyle: fitFontSize(
      example.split(exampleSeparator),
      textWidth,
      maxSentenceSize,
    ),
    detailVariant: isCompact ? "bodyMedium" : "bodyLarge",
  } as const;
}
