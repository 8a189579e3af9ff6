import { getAllTimezones } from 'countries-and-timezones';
import { useMemo } from 'react';
import type { Control } from 'react-hook-form';

import { ChipField, SelectField, TextField } from '@/components';
import { Sector } from '@/core/api';
import { compareNames } from '@/core/format';
import { LANGUAGES, useLanguage, useTranslate } from '@/core/i18n';
import type { IconName } from '@/theme';

import type { CompanyValues } from '../companies.schema';
import { getCountryName, getTimeZoneName } from '../region-names';

export const SECTOR_ICONS: Record<Sector, IconName> = {
  agriculture: 'leaf-outline',
  logistics: 'mdi:truck-outline',
  industry: 'construct-outline',
};

/** Includes link names such as `Europe/Amsterdam`, because phones report them. */
const TIME_ZONE_OPTIONS = Object.keys(getAllTimezones({ deprecated: true }))
  .filter((name) => name.includes('/') || name === 'UTC')
  .map((name) => ({ value: name, label: getTimeZoneName(name) }));

export function CompanyFields({ control }: { control: Control<CompanyValues> }) {
  const t = useTranslate();
  const language = useLanguage();
  const countryOptions = useMemo(
    () =>
      Object.keys(LANGUAGES[language].countryNames)
        .map((code) => ({ value: code, label: getCountryName(code, language) }))
        .sort((left, right) => compareNames(left.label, right.label)),
    [language],
  );
  const sectorOptions = Object.values(Sector).map((sector) => ({
    value: sector,
    label: t(`values.company.sector.${sector}`),
    icon: SECTOR_ICONS[sector],
  }));

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('fields.company.name')}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <ChipField
        control={control}
        name="sector"
        label={t('fields.company.sector')}
        options={sectorOptions}
      />
      <SelectField
        control={control}
        name="country"
        label={t('fields.company.country')}
        options={countryOptions}
      />
      <SelectField
        control={control}
        name="timeZone"
        label={t('fields.company.timeZone')}
        hint={t('companies.timeZoneHint')}
        options={TIME_ZONE_OPTIONS}
      />
    </>
  );
}
