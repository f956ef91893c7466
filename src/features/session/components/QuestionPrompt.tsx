import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Overline } from "../../../components/Overline";
import type { SessionLesson } from "../../../models/session";
import { COMPACT_WINDOW_HEIGHT, FONT, SPACE } from "../../../theme/tokens";

const LONG_PROMPT_LENGTH = 60;

interface QuestionPromptProps {
  lesson: SessionLesson;
  /** Read by a screen reader in place of the children. */
  label?: string;
  /** The prompt, with its highlighted parts. */
  children: ReactNode;
}

export function QuestionPrompt({
  lesson: { topic, question },
  label,
  children,
}: QuestionPromptProps) {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const isSmall = isCompact || question.prompt.length > LONG_PROMPT_LENGTH;
  const isCode = topic.field === "code" && question.kind === "gap";

  return (
    <View style={[styles.prompt, !isCompact && styles.spacious]}>
      <Overline>{t(`session.challenge.kind.${question.kind}`)}</Overline>
      <AppText
        role="heading"
        aria-label={label}
        variant="headlineMedium"
        style={[isSmall && styles.small, isCode && styles.code]}
      >
        {children}
      </AppText>
      {question.hint !== null && (
        <AppText tone="onSurfaceVariant">{question.hint}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACE.sm, paddingHorizontal: SPACE.xs },
  spacious: { paddingVertical: SPACE.lg },
  small: { fontSize: 22, lineHeight: 28 },
  code: { fontFamily: FONT.code, fontSize: 17, lineHeight: 26 },
});
