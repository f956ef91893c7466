import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { ringChecksAtom } from "../../../atoms/device";
import { ActionButton } from "../../../components/ActionButton";
import { EmptyState } from "../../../components/EmptyState";
import { ListGroup } from "../../../components/ListGroup";
import { ScreenLayout } from "../../../components/ScreenLayout";
import { StackHeader } from "../../../components/StackHeader";
import { useAppContext } from "../../../core/appContext";
import { RingCheckRow } from "../components/RingCheckRow";
import { SkyBanner } from "../components/SkyBanner";
import { TestAlarmButton } from "../components/TestAlarmButton";
import { refreshRingChecks, sortBySeverity } from "../services/ringChecks";

export function AlarmDiagnosticsScreen() {
  const { t } = useTranslation();
  const context = useAppContext();
  const checks = useAtomValue(ringChecksAtom);
  const sortedChecks = sortBySeverity(checks);
  const worstStatus = sortedChecks[0]?.status;

  return (
    <ScreenLayout
      header={<StackHeader title={t("diagnostics.title")} />}
      footer={<TestAlarmButton />}
    >
      {worstStatus === undefined ? (
        <EmptyState
          title={t("diagnostics.unavailable.title")}
          message={t("diagnostics.unavailable.message")}
        >
          <ActionButton
            kind="text"
            label={t("common.retry")}
            onPress={() => refreshRingChecks(context)}
          />
        </EmptyState>
      ) : (
        <>
          <SkyBanner
            overline={t("diagnostics.summary.overline")}
            title={t(`diagnostics.summary.${worstStatus}.title`)}
            message={t(`diagnostics.summary.${worstStatus}.message`)}
          />
          <ListGroup>
            {sortedChecks.map((check) => (
              <RingCheckRow key={check.id} check={check} />
            ))}
          </ListGroup>
        </>
      )}
    </ScreenLayout>
  );
}
