import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useBackButton } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { IconButton } from '../base/Button';
import { Icon } from '../base/Icon';
import { TextInput } from '../base/TextInput';

const DEBOUNCE_DELAY_MS = 200;
const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
  value: string;
  onChange(value: string): void;
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField({ value, onChange, placeholder, autoFocus }: SearchFieldProps) {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" size={20} color="textSubtle" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('actions.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

/** A search that opens from the header. Put `button` in the screen's actions and `field` in its toolbar. */
export function useHeaderSearch(placeholder: string) {
  const t = useTranslate();
  const [input, setInput] = useState<string | null>(null);
  const isOpen = input !== null;
  useBackButton(() => setInput(null), useIsFocused() && isOpen);
  return {
    /** Trimmed; empty while the search is closed. */
    text: input?.trim() ?? '',
    clear: () => setInput(null),
    button: (
      <IconButton
        icon={isOpen ? 'close' : 'search-outline'}
        label={t(isOpen ? 'actions.closeSearch' : 'actions.search')}
        onPress={() => setInput(isOpen ? null : '')}
      />
    ),
    field: isOpen && (
      <SearchField autoFocus value={input} onChange={setInput} placeholder={placeholder} />
    ),
  };
}

/** Returns `value` once it has stopped changing, for searches that run on the server. */
export function useDebouncedValue<Value>(value: Value, delayMs = DEBOUNCE_DELAY_MS): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
  },
}));
