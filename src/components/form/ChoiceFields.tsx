import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldMessage, type FieldProps, PickerButton } from './FieldFrame';
import { Chip } from '../base/Chip';
import { RowGroup, SectionTitle, SwitchRow } from '../layout/Row';
import { Inline, Stack } from '../layout/Stack';
import { type Option, OptionSheet } from '../sheets/OptionSheet';

interface ChoiceFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  options: Option<unknown>[];
}

interface SelectFieldProps<Input extends FieldValues, Output> extends ChoiceFieldProps<
  Input,
  Output
> {
  /** Adds an option with this label that sets the field to `null`. */
  noneLabel?: string;
  /** The field then holds an array of values. */
  isMultiple?: boolean;
  footer?: ReactNode;
}

/** Chooses from a sheet, which is searchable when the list is long. */
export function SelectField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  noneLabel,
  isMultiple,
  footer,
}: SelectFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues: unknown[] = isMultiple ? field.value : [field.value];
  const selectedLabels = options
    .filter(({ value }) => selectedValues.includes(value))
    .map((option) => option.label);
  const toggleValue = (value: unknown) =>
    selectedValues.includes(value)
      ? selectedValues.filter((selected) => selected !== value)
      : [...selectedValues, value];

  return (
    <>
      <PickerButton
        label={label}
        valueText={selectedLabels.join(', ') || undefined}
        placeholder={noneLabel}
        hint={hint}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={
          noneLabel && !isMultiple ? [{ value: null, label: noneLabel }, ...options] : options
        }
        selectedValues={selectedValues}
        onSelect={(value) => field.onChange(isMultiple ? toggleValue(value) : value)}
        isMultiple={isMultiple}
        footer={footer}
      />
    </>
  );
}

/** Chooses one of a few options, all visible as chips. */
export function ChipField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Stack gap="xs">
      <SectionTitle title={label} />
      <Inline wraps gap="sm" style={{ rowGap: 0 }}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Inline>
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </Stack>
  );
}

export function SwitchField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Input, Output>) {
  const { field } = useController({ control, name });
  return (
    <RowGroup>
      <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />
    </RowGroup>
  );
}
