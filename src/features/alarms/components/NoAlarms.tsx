import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { ringChecksAtom } from "../../../atoms/device";
import { ActionButton } from "../../../components/ActionButton";
import { EmptyState } from "../../../components/EmptyState";
import { COMPACT_WINDOW_HEIGHT } from "../../../theme/tokens";

interface NoAlarmsProps {
  onAdd: () => void;
}

export function NoAlarms({ onAdd }: NoAlarmsProps) {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const hasFailingCheck = useAtomValue(ringChecksAtom).some(
    ({ status }) => status !== "ok",
  );
  return (
    <EmptyState
      title={t("alarms.empty.title")}
      message={t("alarms.empty.message")}
      hasPicture={!(isCompact && hasFailingCheck)}
    >
      <ActionButton icon="plus" label={t("alarms.add")} onPress={onAdd} />
    </EmptyState>
  );
}
