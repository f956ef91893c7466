import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { IconAction } from "../../../components/IconAction";
import type { DownloadFailure } from "../../../core/api/downloadError";
import { useAppContext } from "../../../core/appContext";
import { RADIUS, SPACE } from "../../../theme/tokens";
import { refreshCatalog } from "../services/topicCatalog";

/** Refreshes the catalog when it mounts, and is visible only if that fails. */
export function CatalogNotice() {
  const context = useAppContext();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [failure, setFailure] = useState<DownloadFailure | null>(null);
  const [isLoading, setIsLoading] = useState(false);

  const loadCatalog = useCallback(async () => {
    setIsLoading(true);
    setFailure(await refreshCatalog(context));
    setIsLoading(false);
  }, [context]);
  useEffect(() => {
    void loadCatalog();
  }, [loadCatalog]);

  if (failure === null) {
    return null;
  }
  return (
    <View style={[styles.notice, { borderColor: colors.outlineVariant }]}>
      <AppIcon name="cloud-off-outline" size={20} />
      <AppText variant="bodyMedium" tone="onSurfaceVariant" style={styles.text}>
        {t("topics.catalog.failed", {
          reason: t(`common.downloadFailure.${failure}`),
        })}
      </AppText>
      <IconAction
        icon="refresh"
        label={t("topics.catalog.refresh")}
        color={colors.primary}
        isDisabled={isLoading}
        onPress={loadCatalog}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    padding: SPACE.xs,
    paddingLeft: SPACE.lg,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1, paddingVertical: SPACE.xs },
});
