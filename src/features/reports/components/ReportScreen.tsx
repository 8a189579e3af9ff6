import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  ChipBar,
  EmptyState,
  Inline,
  QueryView,
  Screen,
  ScreenFooter,
  ScrollContent,
  Skeleton,
} from '@/components';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useValueQuery, type ValueQuery } from '@/core/queries';
import { useSensorFormatter } from '@/features/iot';

import { ReportView } from './ReportView';
import type { ReportContent, ReportContext } from '../content/report-content';
import { type ReportKind, REPORTS } from '../content/report-kinds';
import { renderReport } from '../document/report-document';
import { useSharePdf } from '../document/use-share-pdf';
import { PeriodChip } from '../period/PeriodChip';
import { formatPeriod, type Period, resolvePreset } from '../period/periods';
import type { ReportParams } from '../reports.api';

/** Limits a report to one plot or device. */
export interface ReportScope {
  params: Omit<ReportParams, keyof Period>;
  name: string | undefined;
  chip: ReactNode;
  seasonStart?: string;
}

interface ReportScreenProps<Report> {
  kind: ReportKind;
  query: ValueQuery<Report, ReportParams>;
  /** Returns `null` when the period has nothing to report. */
  buildContent(report: Report, context: ReportContext): ReportContent | null;
  scope?: ReportScope;
  initialPeriod?: Period;
}

export function ReportScreen<Report>({
  kind,
  query,
  buildContent,
  scope,
  initialPeriod,
}: ReportScreenProps<Report>) {
  const t = useTranslate();
  const formatter = useFormatter();
  const sensorFormatter = useSensorFormatter();
  const today = useToday();
  const navigation = useAppNavigation();
  const { sharePdf, isSharing } = useSharePdf();
  const { presets, maxDayCount, isLandscape, exportList } = REPORTS[kind];
  const [chosenPeriod, setChosenPeriod] = useState(initialPeriod);
  const period = chosenPeriod ?? resolvePreset(presets[0], today, scope?.seasonStart);
  const params = { ...period, ...scope?.params };
  const result = useValueQuery(query, params);

  const content = result.data
    ? buildContent(result.data, { t, formatter, sensorFormatter, period })
    : null;
  const title = t(`reports.${kind}.title`);
  const subtitle = joinDetails(scope?.name, formatPeriod(period, formatter));
  const fileName = `${title} ${period.from} ${period.to} ${scope?.name ?? ''}`;

  return (
    <Screen
      isWide
      title={title}
      subtitle={subtitle}
      toolbar={
        <ChipBar>
          <PeriodChip
            period={period}
            presets={presets}
            seasonStart={scope?.seasonStart}
            maxDayCount={maxDayCount}
            onChange={setChosenPeriod}
          />
          {scope?.chip}
        </ChipBar>
      }
    >
      <ScrollContent onRefresh={result.refetch}>
        <QueryView result={result} skeleton={<Skeleton blockHeights={[180, 240]} rowCount={2} />}>
          {() => (content ? <ReportView {...content} /> : <EmptyReport kind={kind} />)}
        </QueryView>
      </ScrollContent>
      {content && (
        <ScreenFooter>
          <Inline wraps gap="sm">
            {exportList && (
              <Button
                variant="secondary"
                label={t('reports.exportRows')}
                onPress={() => navigation.navigate('Export', { ...params, list: exportList })}
                style={styles.button}
              />
            )}
            <Button
              icon="share-outline"
              label={t('reports.sharePdf')}
              isBusy={isSharing}
              onPress={() =>
                sharePdf({ title, subtitle, fileName, isLandscape, content: renderReport(content) })
              }
              style={styles.button}
            />
          </Inline>
        </ScreenFooter>
      )}
    </Screen>
  );
}

function EmptyReport({ kind }: { kind: ReportKind }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { icon, color, firstActionRoute } = REPORTS[kind];
  return (
    <EmptyState
      icon={icon}
      color={color}
      title={t(`reports.${kind}.emptyTitle`)}
      message={t(`reports.${kind}.emptyMessage`)}
    >
      {navigation.canNavigate(firstActionRoute[0]) && (
        <Button
          icon="add"
          label={t(`reports.${kind}.firstAction`)}
          onPress={() => navigation.navigate(...firstActionRoute)}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
