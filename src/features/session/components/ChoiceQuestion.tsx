import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { AppText } from "../../../components/AppText";
import { ScreenLayout } from "../../../components/ScreenLayout";
import { Touchable } from "../../../components/Touchable";
import { useAppContext } from "../../../core/appContext";
import { SECOND_MS } from "../../../core/time/durations";
import { RADIUS, SIZE, SPACE } from "../../../theme/tokens";
import { shuffleIntoNewOrder, shuffleItems } from "../services/shuffle";
import { HighlightedPrompt } from "./HighlightedPrompt";
import type { QuestionProps } from "./questionProps";

/** Makes tapping through the options slower than reading them. */
const LOCK_DURATION_MS = 2 * SECOND_MS;

export function ChoiceQuestion({
  lesson,
  header,
  feedback,
  onSubmit,
}: QuestionProps) {
  const { colors } = useTheme();
  const { clock } = useAppContext();
  const [options, setOptions] = useState(() =>
    shuffleItems(lesson.question.options),
  );
  const [isLocked, setIsLocked] = useState(false);

  const chooseOption = (option: string) => {
    if (!onSubmit(option)) {
      setOptions(shuffleIntoNewOrder(options));
      setIsLocked(true);
      clock.startTimer(LOCK_DURATION_MS, () => setIsLocked(false));
    }
  };

  return (
    <ScreenLayout header={header}>
      <HighlightedPrompt lesson={lesson} />
      <View style={styles.options}>
        {feedback}
        {options.map((option) => (
          <Touchable
            key={option}
            disabled={isLocked}
            onPress={() => chooseOption(option)}
            style={[
              styles.option,
              {
                backgroundColor: colors.surface,
                borderColor: colors.outlineVariant,
              },
              isLocked && styles.locked,
            ]}
          >
            <AppText style={styles.optionText}>{option}</AppText>
          </Touchable>
        ))}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACE.md, marginTop: "auto" },
  option: {
    justifyContent: "center",
    minHeight: SIZE.button + SPACE.xs,
    paddingHorizontal: SPACE.lg + SPACE.xs,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  optionText: { fontSize: 17 },
  locked: { opacity: 0.5 },
});
