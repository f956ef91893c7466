import { useWindowDimensions } from "react-native";

import type { SessionLesson } from "../../../models/session";
import {
  COMPACT_WINDOW_HEIGHT,
  DISPLAY_FONT_SCALE_LIMIT,
} from "../../../theme/tokens";
import { LESSON_CARD_INSET } from "../components/LessonCard";
import { fitFontSize } from "../services/fitFontSize";
import { splitReading } from "../services/lessonText";

/** Font sizes that keep a card's words, and its lines of code, unbroken. */
export function useCardTypography({ topic, item }: SessionLesson) {
  const { width, height, fontScale } = useWindowDimensions();
  const textWidth =
    (width - LESSON_CARD_INSET) / Math.min(fontScale, DISPLAY_FONT_SCALE_LIMIT);
  const isCompact = height < COMPACT_WINDOW_HEIGHT;
  const maxSentenceSize = isCompact ? 21 : 28;
  const splitWords = (text: string) =>
    splitReading(text, topic).text.split(" ");

  return {
    termStyle: fitFontSize(
      splitWords(item.term),
      textWidth,
      isCompact ? 40 : 48,
    ),
    meaningStyle: fitFontSize(
      item.meaning.split(" "),
      textWidth,
      maxSentenceSize,
    ),
    getExampleStyle: (text: string) =>
      topic.field === "code"
        ? fitFontSize(text.split("\n"), textWidth, maxSentenceSize)
        : fitFontSize(
            topic.subjectLang === "ja" ? [] : splitWords(text),
            textWidth,
            maxSentenceSize,
          ),
  };
}
