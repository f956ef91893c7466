import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, {
  FadeInDown,
  LinearTransition,
} from "react-native-reanimated";

import { ActionButton } from "../../../components/ActionButton";
import { ScreenLayout } from "../../../components/ScreenLayout";
import { RADIUS, SIZE, SPACE } from "../../../theme/tokens";
import { shuffleIntoNewOrder } from "../services/shuffle";
import { AnswerKey } from "./AnswerKey";
import { HighlightedPrompt } from "./HighlightedPrompt";
import type { QuestionProps } from "./questionProps";

const MOVE_DURATION_MS = 160;
const ENTERING = FadeInDown.duration(MOVE_DURATION_MS);
const REORDERING = LinearTransition.duration(MOVE_DURATION_MS);

/** The id tells equal words apart. */
interface Token {
  id: number;
  text: string;
}

export function OrderQuestion({
  lesson,
  header,
  feedback,
  onSubmit,
}: QuestionProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [availableTokens] = useState(() =>
    shuffleIntoNewOrder(lesson.question.tokens).map((text, id) => ({
      id,
      text,
    })),
  );
  const [placedTokens, setPlacedTokens] = useState<Token[]>([]);
  const isCode = lesson.topic.field === "code";

  const toggleToken = (token: Token) =>
    setPlacedTokens((tokens) =>
      tokens.includes(token)
        ? tokens.filter((other) => other !== token)
        : [...tokens, token],
    );
  const submitOrder = () => {
    if (!onSubmit(placedTokens.map(({ text }) => text))) {
      setPlacedTokens([]);
    }
  };

  return (
    <ScreenLayout
      header={header}
      footer={
        <ActionButton
          label={t("session.challenge.check")}
          isDisabled={placedTokens.length < availableTokens.length}
          onPress={submitOrder}
        />
      }
    >
      <HighlightedPrompt lesson={lesson} />
      <View
        style={[styles.tokens, styles.answer, { borderColor: colors.outline }]}
      >
        {placedTokens.map((token) => (
          <Animated.View
            key={token.id}
            entering={ENTERING}
            layout={REORDERING}
            style={styles.placedToken}
          >
            <AnswerKey
              text={token.text}
              label={t("session.challenge.removeToken", { token: token.text })}
              state="placed"
              isCode={isCode}
              onPress={() => toggleToken(token)}
            />
          </Animated.View>
        ))}
      </View>
      {feedback}
      <View style={[styles.tokens, styles.availableTokens]}>
        {availableTokens.map((token) => (
          <AnswerKey
            key={token.id}
            text={token.text}
            label={t("session.challenge.addToken", { token: token.text })}
            state={placedTokens.includes(token) ? "vacant" : "available"}
            isCode={isCode}
            onPress={() => toggleToken(token)}
          />
        ))}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  tokens: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  answer: {
    alignContent: "flex-start",
    minHeight: 2 * SIZE.touchTarget + SPACE.sm + 2 * (SPACE.md + 1),
    padding: SPACE.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADIUS.card,
  },
  placedToken: { maxWidth: "100%" },
  availableTokens: { justifyContent: "center", marginTop: "auto" },
});
