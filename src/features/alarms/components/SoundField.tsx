import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../../components/ActionButton";
import { AppText } from "../../../components/AppText";
import { ListRow } from "../../../components/ListRow";
import { OptionSheet } from "../../../components/OptionSheet";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { useAppContext } from "../../../core/appContext";
import { RING_SOUNDS, type RingSound } from "../../../models/alarm";
import { startRingPreview } from "../services/ringPreview";

interface SoundFieldProps {
  sound: RingSound;
  onChange: (sound: RingSound) => void;
}

export function SoundField({ sound, onChange }: SoundFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="music-note-outline"
        title={t("alarms.editor.sound")}
        value={t(`alarms.sounds.${sound}`)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <SoundSheet
          sound={sound}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface SoundSheetProps extends SoundFieldProps {
  onClose: () => void;
}

function SoundSheet({ sound, onChange, onClose }: SoundSheetProps) {
  const { t } = useTranslation();
  const context = useAppContext();
  // A new object on every press, so that pressing the same sound plays it again.
  const [preview, setPreview] = useState<{ sound: RingSound } | null>(null);
  const [hasFailed, setFailed] = useState(false);
  useAnnouncement(hasFailed ? t("alarms.editor.previewFailed") : null);

  useEffect(() => {
    if (preview !== null) {
      return startRingPreview(context, preview.sound, () => setFailed(true));
    }
  }, [context, preview]);

  return (
    <OptionSheet
      title={t("alarms.editor.sound")}
      options={RING_SOUNDS.map((value) => ({
        value,
        label: t(`alarms.sounds.${value}`),
      }))}
      selectedValue={sound}
      onSelect={(value) => {
        onChange(value);
        setFailed(false);
        setPreview({ sound: value });
      }}
      onClose={onClose}
    >
      {hasFailed && (
        <AppText role="alert" variant="bodyMedium" tone="error">
          {t("alarms.editor.previewFailed")}
        </AppText>
      )}
      <ActionButton label={t("common.done")} onPress={onClose} />
    </OptionSheet>
  );
}
