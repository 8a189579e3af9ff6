import { useState } from 'react';

import { type Option, OptionSheet, Row, RowGroup } from '@/components';
import { isLanguage, type Language, LANGUAGES, useTranslate } from '@/core/i18n';
import { type ThemePreference, useSettingsStore } from '@/store';
import type { ColorName, IconName, TextSize } from '@/theme';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];
const TEXT_SIZES: TextSize[] = ['system', 'large', 'extraLarge'];

export function Preferences() {
  const t = useTranslate();
  const settings = useSettingsStore();
  const languageOptions: Option<Language | null>[] = [
    { value: null, label: t('settings.deviceLanguage') },
    ...Object.keys(LANGUAGES)
      .filter(isLanguage)
      .map((value) => ({ value, label: LANGUAGES[value].nativeName })),
  ];
  const themeOptions = THEME_PREFERENCES.map((value) => ({
    value,
    label: t(`settings.themes.${value}`),
  }));
  const textSizeOptions = TEXT_SIZES.map((value) => ({
    value,
    label: t(`settings.textSizes.${value}`),
  }));

  return (
    <RowGroup>
      <PreferenceRow
        title={t('settings.language')}
        icon="language-outline"
        iconColor="transport"
        options={languageOptions}
        value={settings.language}
        onChange={(language) => useSettingsStore.setState({ language })}
      />
      <PreferenceRow
        title={t('settings.theme')}
        icon="contrast-outline"
        iconColor="ripening"
        options={themeOptions}
        value={settings.theme}
        onChange={(theme) => useSettingsStore.setState({ theme })}
      />
      <PreferenceRow
        title={t('settings.textSize')}
        icon="text-outline"
        iconColor="sensor"
        options={textSizeOptions}
        value={settings.textSize}
        onChange={(textSize) => useSettingsStore.setState({ textSize })}
      />
    </RowGroup>
  );
}

interface PreferenceRowProps<Value> {
  title: string;
  icon: IconName;
  iconColor: ColorName;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

function PreferenceRow<Value>({ options, value, onChange, ...row }: PreferenceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        {...row}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={row.title}
        options={options}
        selectedValues={[value]}
        onSelect={onChange}
      />
    </>
  );
}
