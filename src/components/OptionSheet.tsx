import type { ReactNode } from "react";

import { OptionCard, type SelectOption } from "./OptionCard";
import { Sheet } from "./Sheet";

interface OptionSheetProps<Value> {
  title: string;
  options: SelectOption<Value>[];
  selectedValue: Value | undefined;
  /** The caller decides whether a selection closes the sheet. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Shown below the options. */
  children?: ReactNode;
}

export function OptionSheet<Value extends string | number>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  children,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map((option) => (
        <OptionCard
          key={option.value}
          option={option}
          isSelected={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
        />
      ))}
      {children}
    </Sheet>
  );
}
