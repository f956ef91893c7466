import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { FieldIcon } from "../../../components/FieldIcon";
import { ProBadge } from "../../../components/ProBadge";
import { Touchable } from "../../../components/Touchable";
import type { Topic } from "../../../models/lesson";
import { SIZE, SPACE } from "../../../theme/tokens";
import type { TopicStatus } from "../services/topicStatus";
import { TopicStatusLine } from "./TopicStatusLine";

const CONTROL_ICONS = {
  checkbox: { on: "checkbox-marked", off: "checkbox-blank-outline" },
  radio: { on: "radiobox-marked", off: "radiobox-blank" },
} as const;

const DOWNLOAD_ACTIONS = {
  failed: { icon: "refresh", labelKey: "common.retry" },
  missing: { icon: "tray-arrow-down", labelKey: "topics.status.download" },
  outdated: { icon: "tray-arrow-down", labelKey: "topics.status.update" },
} as const;

/** The row's padding, the field icon and the gap after it. */
const TEXT_INSET = SPACE.lg + 40 + SPACE.md;

export interface TopicRowProps {
  topic: Topic;
  status: TopicStatus;
  role: keyof typeof CONTROL_ICONS;
  isChecked: boolean;
  onPress: () => void;
  /** Retry, Download or Update was pressed. */
  onDownload: () => void;
}

export function TopicRow({
  topic,
  status,
  role,
  isChecked,
  onPress,
  onDownload,
}: TopicRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { state } = status;
  const action =
    state === "failed" || state === "missing" || state === "outdated"
      ? DOWNLOAD_ACTIONS[state]
      : null;

  const resultText =
    status.state === "failed"
      ? t(`common.downloadFailure.${status.failure}`)
      : t("topics.status.ready");
  useDownloadAnnouncement(
    state === "downloading",
    `${topic.title}. ${resultText}`,
  );

  return (
    <View>
      <Touchable
        role={role}
        aria-checked={isChecked}
        aria-busy={state === "downloading"}
        onPress={onPress}
        style={styles.row}
      >
        <FieldIcon field={topic.field} />
        <View style={styles.texts}>
          <AppText variant="titleSmall">{topic.title}</AppText>
          <TopicStatusLine status={status} />
        </View>
        {state === "readOnly" && role === "checkbox" ? (
          <ProBadge />
        ) : (
          <AppIcon
            name={CONTROL_ICONS[role][isChecked ? "on" : "off"]}
            size={26}
            color={isChecked ? colors.primary : colors.onSurfaceVariant}
          />
        )}
      </Touchable>
      {/* A screen reader cannot reach a button inside the row's own control. */}
      {action && (
        <Touchable
          aria-label={t("topics.status.actionLabel", {
            action: t(action.labelKey),
            title: topic.title,
          })}
          onPress={onDownload}
          style={styles.action}
        >
          <AppIcon name={action.icon} size={20} color={colors.primary} />
          <AppText variant="labelLarge" tone="primary">
            {t(action.labelKey)}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

/** Tells a screen reader the result when a download ends. */
function useDownloadAnnouncement(isDownloading: boolean, resultText: string) {
  const wasDownloading = useRef(false);
  useEffect(() => {
    if (wasDownloading.current && !isDownloading) {
      AccessibilityInfo.announceForAccessibility(resultText);
    }
    wasDownloading.current = isDownloading;
  }, [isDownloading, resultText]);
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  texts: { flex: 1 },
  action: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: SPACE.xs,
    minHeight: SIZE.touchTarget,
    marginTop: -SPACE.xl + SPACE.xs,
    marginLeft: TEXT_INSET,
    paddingRight: SPACE.lg,
  },
});
