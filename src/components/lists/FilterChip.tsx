import { useState } from 'react';

import { Chip } from '../base/Chip';
import { type Option, OptionSheet } from '../sheets/OptionSheet';

interface FilterChipProps<Value> {
  /** The chip's text while nothing is selected, and the sheet's title. */
  label: string;
  /** The option that clears the filter, such as "Any plot". */
  anyLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

export function FilterChip<Value>({
  label,
  anyLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        hasOptions
        isSelected={value !== null}
        label={options.find((option) => option.value === value)?.label ?? label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={[{ value: null, label: anyLabel }, ...options]}
        selectedValues={[value]}
        onSelect={onChange}
      />
    </>
  );
}
