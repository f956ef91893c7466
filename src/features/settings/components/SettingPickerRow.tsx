import { useSetAtom } from "jotai";
import { useState } from "react";

import { paywallRequestAtom } from "../../../atoms/subscription";
import type { IconName } from "../../../components/AppIcon";
import { ListRow } from "../../../components/ListRow";
import type { SelectOption } from "../../../components/OptionCard";
import { OptionSheet } from "../../../components/OptionSheet";
import { useAppContext } from "../../../core/appContext";
import { showSaveError } from "../../../core/showSaveError";
import type { ProFeature } from "../../../models/entitlement";
import type { UserSettings } from "../../../models/settings";
import { updateUserSettings } from "../services/userSettings";

type PickerField = "explainLang" | "difficulty" | "theme";

interface SettingPickerRowProps<Field extends PickerField> {
  field: Field;
  icon: IconName;
  title: string;
  options: SelectOption<UserSettings[Field]>[];
  selectedValue: UserSettings[Field];
  /** What the paywall leads with when a locked option is pressed. */
  lockedFeature?: ProFeature;
}

/** A row that opens a sheet of options, and stores the chosen one in field. */
export function SettingPickerRow<Field extends PickerField>({
  field,
  icon,
  title,
  options,
  selectedValue,
  lockedFeature,
}: SettingPickerRowProps<Field>) {
  const context = useAppContext();
  const setPaywallRequest = useSetAtom(paywallRequestAtom);
  const [isOpen, setIsOpen] = useState(false);
  const findOption = (value: UserSettings[Field]) =>
    options.find((option) => option.value === value);

  const selectValue = (value: UserSettings[Field]) => {
    const saveValue = () =>
      updateUserSettings(context, { [field]: value }).catch((error) =>
        showSaveError(context, error),
      );
    setIsOpen(false);
    if (lockedFeature && findOption(value)?.isLocked) {
      setPaywallRequest({ feature: lockedFeature, onUnlocked: saveValue });
    } else {
      void saveValue();
    }
  };

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={findOption(selectedValue)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          selectedValue={selectedValue}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
