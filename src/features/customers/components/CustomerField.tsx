import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import {
  Avatar,
  Button,
  type FieldProps,
  OfflineNotice,
  type Option,
  OptionSheet,
  PickerButton,
  Text,
} from '@/components';
import { normalizeText } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { generateId, useWrite } from '@/core/offline';
import { useRecord } from '@/core/queries';

import { summarizeCustomer } from '../contact-details';
import { customerMutations, customerQuery } from '../customers.api';
import { useCustomerSearch } from '../hooks/use-customer-search';

interface CustomerFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  /** Adds an option with this label that sets the field to `null`. */
  noneLabel?: string;
  /** Shown when the selected customer cannot be loaded, such as a deleted one on an old trip. */
  fallbackName?: string | null;
}

/** Holds a customer id. Its sheet searches the customers and can add one with the typed name. */
export function CustomerField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  noneLabel,
  fallbackName,
}: CustomerFieldProps<Input, Output>) {
  const t = useTranslate();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const customerId: string | null = field.value || null;
  const { data: customer, error } = useRecord(customerQuery, customerId);
  const customerName =
    customer?.name ?? fallbackName ?? t(error ? 'customers.unavailable' : 'states.loading');

  return (
    <>
      <PickerButton
        label={label}
        valueText={customerId ? customerName : undefined}
        placeholder={noneLabel}
        hint={hint}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CustomerSheet
          title={label}
          noneLabel={noneLabel}
          selectedId={customerId}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface CustomerSheetProps {
  title: string;
  noneLabel?: string;
  selectedId: string | null;
  onSelect(customerId: string | null): void;
  onClose(): void;
}

function CustomerSheet({ title, noneLabel, selectedId, onSelect, onClose }: CustomerSheetProps) {
  const t = useTranslate();
  const [search, setSearch] = useState('');
  const { data: customers = [], isPartial } = useCustomerSearch(search);
  const createCustomer = useWrite(customerMutations.create);

  const options: Option<string | null>[] = customers.map((customer) => ({
    value: customer.id,
    label: customer.name,
    description: summarizeCustomer(customer),
    leading: <Avatar name={customer.name} />,
  }));
  const isNewName =
    search !== '' && !customers.some(({ name }) => normalizeText(name) === normalizeText(search));

  const addCustomer = async () => {
    onClose();
    const recordId = generateId();
    const write = { recordId, input: { name: search }, label: search };
    if (await createCustomer.enqueue({ ...write, message: t('customers.saved') })) {
      onSelect(recordId);
    }
  };

  return (
    <OptionSheet
      isOpen
      onClose={onClose}
      title={title}
      options={noneLabel && !search ? [{ value: null, label: noneLabel }, ...options] : options}
      selectedValues={[selectedId]}
      onSelect={onSelect}
      onSearch={setSearch}
      footer={
        <>
          {isPartial && <OfflineNotice message={t('customers.partialSearch')} />}
          {search === '' && (
            <Text variant="caption" color="textSubtle" align="center">
              {t('customers.addByTyping')}
            </Text>
          )}
          {isNewName && (
            <Button
              variant="secondary"
              icon="add"
              label={t('customers.addNamed', { name: search })}
              onPress={addCustomer}
            />
          )}
        </>
      }
    />
  );
}
