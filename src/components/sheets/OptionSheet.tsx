import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';

import { matchesSearch } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import type { ColorName, IconName } from '@/theme';

import { Sheet, type SheetProps } from './Sheet';
import { Button } from '../base/Button';
import { Text } from '../base/Text';
import { Row, RowGroup } from '../layout/Row';
import { SearchField } from '../lists/SearchField';

/** A longer list gets a search field and is virtualized. */
const MAX_UNSEARCHED_OPTION_COUNT = 8;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  color?: ColorName;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children' | 'isTall'> {
  options: Option<Value>[];
  selectedValues: Value[];
  onSelect(value: Value): void;
  /** Keeps the sheet open after a selection. */
  isMultiple?: boolean;
  /** For a search on the server: receives the typed text, and `options` are shown unfiltered. */
  onSearch?(search: string): void;
  /** Shown below the options, such as a button that adds one. */
  footer?: ReactNode;
}

export function OptionSheet<Value>({
  options,
  selectedValues,
  onSelect,
  isMultiple,
  onSearch,
  footer,
  ...sheet
}: OptionSheetProps<Value>) {
  const t = useTranslate();
  const isSearchable = Boolean(onSearch) || options.length > MAX_UNSEARCHED_OPTION_COUNT;

  const renderOption = ({ value, label, description, icon, color, leading }: Option<Value>) => (
    <Row
      key={String(value)}
      title={label}
      subtitle={description}
      icon={icon}
      iconColor={color}
      leading={leading}
      isSelected={selectedValues.includes(value)}
      isMultiple={isMultiple}
      onPress={() => {
        if (!isMultiple) {
          sheet.onClose();
        }
        onSelect(value);
      }}
    />
  );

  return (
    <Sheet {...sheet} isTall={isSearchable}>
      {isSearchable && (
        <SearchableOptions options={options} renderOption={renderOption} onSearch={onSearch} />
      )}
      {!isSearchable &&
        (options.length > 0 ? (
          <RowGroup>{options.map(renderOption)}</RowGroup>
        ) : (
          <Text color="textMuted">{t('states.noOptions')}</Text>
        ))}
      {footer}
      {isMultiple && <Button label={t('actions.done')} onPress={sheet.onClose} />}
    </Sheet>
  );
}

interface SearchableOptionsProps<Value> extends Pick<
  OptionSheetProps<Value>,
  'options' | 'onSearch'
> {
  renderOption(option: Option<Value>): React.ReactElement;
}

function SearchableOptions<Value>({
  options,
  renderOption,
  onSearch,
}: SearchableOptionsProps<Value>) {
  const t = useTranslate();
  const [search, setSearch] = useState('');
  const changeSearch = (text: string) => {
    setSearch(text);
    onSearch?.(text.trim());
  };
  return (
    <>
      <SearchField value={search} onChange={changeSearch} placeholder={t('actions.search')} />
      <BottomSheetFlatList
        data={
          onSearch
            ? options
            : options.filter((option) => matchesSearch(search, [option.label, option.description]))
        }
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text color="textMuted">
            {search ? t('states.noMatchForSearch', { search }) : t('states.noOptions')}
          </Text>
        }
      />
    </>
  );
}
