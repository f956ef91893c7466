import { useSetAtom } from "jotai";
import { useState } from "react";

import { paywallRequestAtom } from "../../../atoms/subscription";
import type { IconName } from "../../../components/AppIcon";
import { ListRow } from "../../../components/ListRow";
import type { SelectOption } from "../../../components/OptionCard";
import { OptionSheet } from "../../../components/OptionSheet";
import { ProBadge } from "../../../components/ProBadge";
import type { ProFeature } from "../../../models/entitlement";

interface ProOptionFieldProps {
  icon: IconName;
  title: string;
  valueText: string | undefined;
  options: SelectOption<number>[];
  value: number;
  onChange: (value: number) => void;
  feature: ProFeature;
  isLocked: boolean;
}

/** While locked it opens the paywall, and then its options once Pro is active. */
export function ProOptionField({
  icon,
  title,
  valueText,
  options,
  value,
  onChange,
  feature,
  isLocked,
}: ProOptionFieldProps) {
  const requestPaywall = useSetAtom(paywallRequestAtom);
  const [isOpen, setOpen] = useState(false);
  const openSheet = () => setOpen(true);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={valueText}
        trailing={isLocked ? <ProBadge /> : undefined}
        onPress={
          isLocked
            ? () => requestPaywall({ feature, onUnlocked: openSheet })
            : openSheet
        }
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          selectedValue={value}
          onSelect={(selectedValue) => {
            setOpen(false);
            onChange(selectedValue);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
