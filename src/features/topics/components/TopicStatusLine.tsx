import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProgressBar, useTheme } from "react-native-paper";

import { AppText } from "../../../components/AppText";
import type { Palette } from "../../../theme/palette";
import { RADIUS, SPACE } from "../../../theme/tokens";
import type { TopicStatus } from "../services/topicStatus";

const TONES: Partial<Record<TopicStatus["state"], keyof Palette>> = {
  ready: "tertiary",
  complete: "tertiary",
  outdated: "secondary",
  failed: "error",
};

interface TopicStatusLineProps {
  status: TopicStatus;
}

export function TopicStatusLine({ status }: TopicStatusLineProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const getText = () => {
    switch (status.state) {
      case "offered":
        return t("topics.status.lessons", { count: status.itemCount });
      case "failed":
        return t(`common.downloadFailure.${status.failure}`);
      default:
        return t(`topics.status.${status.state}`);
    }
  };

  return (
    <>
      <AppText
        variant="bodyMedium"
        tone={TONES[status.state] ?? "onSurfaceVariant"}
      >
        {getText()}
        {status.state === "ready" && status.unretiredCount !== undefined && (
          <AppText variant="bodyMedium" tone="onSurfaceVariant">
            {` · ${t("topics.status.left", { count: status.unretiredCount })}`}
          </AppText>
        )}
      </AppText>
      {status.state === "downloading" && (
        <View style={styles.progress}>
          <ProgressBar
            animatedValue={status.progress}
            style={{ backgroundColor: colors.primaryContainer }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    height: 4,
    marginTop: SPACE.xs,
    borderRadius: RADIUS.full,
    overflow: "hidden",
  },
});
