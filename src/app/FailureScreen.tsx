import { useTranslation } from "react-i18next";

import { ActionButton } from "../components/ActionButton";
import { EmptyState } from "../components/EmptyState";
import { ScreenLayout } from "../components/ScreenLayout";

interface FailureScreenProps {
  failure: "crash" | "storageFailure";
  onRetry: () => void;
}

export function FailureScreen({ failure, onRetry }: FailureScreenProps) {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      footer={<ActionButton label={t("common.retry")} onPress={onRetry} />}
    >
      <EmptyState
        title={t(`common.${failure}.title`)}
        message={t(`common.${failure}.message`)}
      />
    </ScreenLayout>
  );
}
