import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { ActionButton } from "../../../components/ActionButton";
import { EmptyState } from "../../../components/EmptyState";
import { SPACE } from "../../../theme/tokens";

interface LoadPlaceholderProps {
  status: "loading" | "failed";
  onRetry: () => void;
}

/** Shown in place of history that is loading or that failed to load. */
export function LoadPlaceholder({ status, onRetry }: LoadPlaceholderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (status === "loading") {
    return (
      <ActivityIndicator
        aria-label={t("common.loading")}
        size="large"
        color={colors.primary}
        style={styles.indicator}
      />
    );
  }
  return (
    <EmptyState
      title={t("progress.failed.title")}
      message={t("progress.failed.message")}
    >
      <ActionButton label={t("common.retry")} onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACE.xxl },
});
