import { useState } from 'react';

import {
  Button,
  Card,
  ChipBar,
  IconBox,
  Inline,
  Notice,
  OfflineNotice,
  Row,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  SectionTitle,
  Stack,
  Text,
} from '@/components';
import { sendRequest } from '@/core/api';
import { useRouteParams } from '@/core/features';
import { useToday } from '@/core/format';
import { describeError, useTranslate } from '@/core/i18n';
import { useCompany } from '@/core/session';
import { type Period, PeriodChip, resolvePreset } from '@/features/reports';

import { UnavailableScreen } from './UnavailableScreen';
import {
  type ExportList,
  EXPORTS,
  FORMAT_ICONS,
  GROUP_COLORS,
  listPermittedExports,
} from '../exports/export-lists';
import { useShareDownload } from '../exports/use-share-download';

export function ExportScreen() {
  const { list: requestedList, hasLocalFilter, ...filter } = useRouteParams<'Export'>();
  const list = listPermittedExports(useCompany().permissions).find(
    (name) => name === requestedList,
  );
  return list ? (
    <ExportForm key={list} list={list} filter={filter} hasLocalFilter={Boolean(hasLocalFilter)} />
  ) : (
    <UnavailableScreen />
  );
}

interface ExportFormProps {
  list: ExportList;
  filter: Record<string, string>;
  hasLocalFilter: boolean;
}

function ExportForm({ list, filter, hasLocalFilter }: ExportFormProps) {
  const t = useTranslate();
  const today = useToday();
  const download = useShareDownload();
  const { group, icon, formats = ['xlsx', 'csv'], hasPeriod } = EXPORTS[list];
  const [format, setFormat] = useState(formats[0]);
  // All readings can be millions of rows.
  const [period, setPeriod] = useState<Period | null>(
    list === 'readings' ? resolvePreset('last30Days', today) : null,
  );
  const [errorMessage, setErrorMessage] = useState<string>();
  const isFiltered = Object.keys(filter).length > 0;

  const shareExport = async () => {
    setErrorMessage(undefined);
    const request = { url: `/exports/${list}`, params: { ...filter, ...period, format } };
    try {
      await download.submit((options) => sendRequest(request, options));
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  };

  return (
    <Screen title={t('exports.title')}>
      <ScrollContent>
        <Card>
          <Inline gap="lg">
            <IconBox name={icon} color={GROUP_COLORS[group]} size={56} />
            <Stack fills gap="none">
              <Text variant="heading">{t(`dataExchange.lists.${list}`)}</Text>
              <Text color="textMuted">{t(`exports.contents.${list}`)}</Text>
            </Stack>
          </Inline>
          {isFiltered && (
            <Notice color="primary" icon="funnel-outline" message={t('exports.filtered')} />
          )}
          {hasLocalFilter && (
            <Notice
              color="warning"
              message={t(list === 'plots' ? 'exports.ignoredChips' : 'exports.ignoredSearch')}
            />
          )}
        </Card>
        {hasPeriod && !filter.from && !filter.to && (
          <>
            <SectionTitle title={t('exports.dates')} />
            <ChipBar>
              <PeriodChip
                period={period}
                presets={['last7Days', 'last30Days', 'lastMonth', 'thisYear', 'lastYear']}
                onChange={setPeriod}
                onClear={() => setPeriod(null)}
              />
            </ChipBar>
          </>
        )}
        <SectionTitle title={t('exports.format')} />
        <RowGroup>
          {formats.map((option) => (
            <Row
              key={option}
              icon={FORMAT_ICONS[option]}
              iconColor={option === format ? 'primary' : 'textMuted'}
              title={t(`fileFormats.${option}.name`)}
              subtitle={t(`fileFormats.${option}.description`)}
              isSelected={option === format}
              onPress={() => setFormat(option)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
      <ScreenFooter>
        <OfflineNotice />
        {errorMessage !== undefined && !download.isOffline && <Notice message={errorMessage} />}
        <Button
          icon="share-outline"
          label={t(download.isRunning ? 'exports.preparing' : 'exports.share')}
          isBusy={download.isRunning}
          isDisabled={download.isOffline}
          onPress={shareExport}
        />
      </ScreenFooter>
    </Screen>
  );
}
