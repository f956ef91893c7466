import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Platform,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
  View,
} from "react-native";
import { useTheme } from "react-native-paper";

import { ActionButton } from "../../../components/ActionButton";
import { ScreenLayout } from "../../../components/ScreenLayout";
import { useIsKeyboardVisible } from "../../../components/useIsKeyboardVisible";
import { useAppContext } from "../../../core/appContext";
import {
  COMPACT_WINDOW_HEIGHT,
  FONT,
  RADIUS,
  SIZE,
  SPACE,
} from "../../../theme/tokens";
import { getAccentedLetters } from "../services/accentedLetters";
import { registerTouch } from "../services/ringer";
import { AnswerKey } from "./AnswerKey";
import { QuestionPrompt } from "./QuestionPrompt";
import type { QuestionProps } from "./questionProps";

/** How the server marks the gap in a prompt. */
const GAP_MARKER = "____";
const MAX_RESPONSE_LENGTH = 80;
/** In a 390 dp window. A second row needs the height of the header. */
const LETTERS_PER_ROW = 7;

/** Android keyboards ignore autoCorrect for their suggestions, except in this mode. */
const KEYBOARD_TYPE = Platform.select({
  android: "visible-password",
  default: "default",
} as const);

/** The typed and the gap question. */
export function TypedQuestion({
  lesson,
  header,
  feedback,
  onSubmit,
}: QuestionProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const context = useAppContext();
  const [response, setResponse] = useState("");
  const selectionRef = useRef({ start: 0, end: 0 });

  const { topic, question } = lesson;
  const [beforeGap, afterGap] = question.prompt.split(GAP_MARKER);
  const accentedLetters = getAccentedLetters(topic.subjectLang);
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const isHeaderHidden =
    useIsKeyboardVisible() &&
    (isCompact || accentedLetters.length > LETTERS_PER_ROW);
  const isEmpty = response.trim() === "";

  const changeResponse = (text: string) => {
    // Touches on the system keyboard do not reach the app.
    registerTouch(context);
    setResponse(text);
    selectionRef.current = { start: text.length, end: text.length };
  };
  const insertLetter = (letter: string) => {
    const { start, end } = selectionRef.current;
    changeResponse(response.slice(0, start) + letter + response.slice(end));
  };
  const submitResponse = () => {
    if (!isEmpty) {
      onSubmit(response);
    }
  };

  // The controls scroll with the prompt, since a small phone's keyboard leaves little room.
  return (
    <ScreenLayout header={!isHeaderHidden && header}>
      <QuestionPrompt
        lesson={lesson}
        label={question.prompt
          .split(GAP_MARKER)
          .join(isEmpty ? t("session.challenge.blank") : response)}
      >
        {beforeGap}
        {afterGap !== undefined && (
          <Text
            style={[!isEmpty && styles.filledGap, { color: colors.primary }]}
          >
            {isEmpty ? GAP_MARKER : response}
          </Text>
        )}
        {afterGap}
      </QuestionPrompt>
      <View style={styles.controls}>
        {feedback}
        <TextInput
          aria-label={t("session.challenge.answerField")}
          placeholder={t("session.challenge.answerField")}
          placeholderTextColor={colors.onSurfaceVariant}
          value={response}
          maxLength={MAX_RESPONSE_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          importantForAutofill="no"
          keyboardAppearance="dark"
          keyboardType={KEYBOARD_TYPE}
          returnKeyType="done"
          submitBehavior="submit"
          selectionColor={colors.primary}
          onChangeText={changeResponse}
          onSelectionChange={({ nativeEvent }) => {
            selectionRef.current = nativeEvent.selection;
          }}
          onSubmitEditing={submitResponse}
          style={[
            styles.input,
            topic.field === "code" && styles.code,
            {
              color: colors.onSurface,
              backgroundColor: colors.surface,
              borderColor: colors.primary,
            },
          ]}
        />
        {accentedLetters.length > 0 && (
          <View style={styles.letters}>
            {accentedLetters.map((letter) => (
              <AnswerKey
                key={letter}
                text={letter}
                onPress={() => insertLetter(letter)}
                style={styles.letter}
              />
            ))}
          </View>
        )}
        <ActionButton
          label={t("session.challenge.check")}
          isDisabled={isEmpty}
          onPress={submitResponse}
        />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  filledGap: { textDecorationLine: "underline" },
  controls: { gap: SPACE.md, marginTop: "auto" },
  input: {
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.lg + SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    fontFamily: FONT.regular,
    fontSize: 17,
  },
  code: { fontFamily: FONT.code },
  letters: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 3,
  },
  letter: { paddingHorizontal: 0 },
});
