import { type ReactNode, useState } from 'react';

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
  Stack,
} from '@/components';
import { joinDetails, useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useValueQuery, type ValueQuery } from '@/core/queries';
import { useSensorFormatter } from '@/features/iot';

import { ReportView } from './ReportView';
import type { ReportContent, ReportContext } from '../content/report-content';
import { type ReportKind, REPORTS } from '../content/report-kinds';
import { renderReport } from '../document/report-document';
import { PeriodChip } from '../period/PeriodChip';
import { formatPeriod, type Period, resolvePreset } from '../period/periods';
import type { ReportParams } from '../reports.api';
import { useSharePdf } from '../sharing/use-share-pdf';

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
  /** A button beside the one that shares the PDF. */
  renderAction?(params: ReportParams): ReactNode;
}

export function ReportScreen<Report>({
  kind,
  query,
  buildContent,
  scope,
  initialPeriod,
  renderAction,
}: ReportScreenProps<Report>) {
  const t = useTranslate();
  const formatter = useFormatter();
  const sensorFormatter = useSensorFormatter();
  const today = useToday();
  const { sharePdf, isSharing } = useSharePdf();
  const { icon, color, presets, maxDayCount, isLandscape } = REPORTS[kind];
  const [chosenPeriod, setChosenPeriod] = useState(initialPeriod);
  const period = chosenPeriod ?? resolvePreset(presets[0], today, scope?.seasonStart);
  const params = { ...period, ...scope?.params };
  const result = useValueQuery(query, params);

  const content = result.data
    ? buildContent(result.data, { t, formatter, sensorFormatter, period })
    : null;
  const title = t(`reports.${kind}.title`);
  const subtitle = joinDetails(scope?.name, formatPeriod(period, formatter));

  return (
    <Screen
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
          {() =>
            content ? (
              <ReportView {...content} />
            ) : (
              <EmptyState
                icon={icon}
                color={color}
                title={t(`reports.${kind}.emptyTitle`)}
                message={t(`reports.${kind}.emptyMessage`)}
              />
            )
          }
        </QueryView>
      </ScrollContent>
      {content && (
        <ScreenFooter>
          <Inline>
            {renderAction?.(params)}
            <Stack fills>
              <Button
                icon="share-outline"
                label={t('reports.sharePdf')}
                isBusy={isSharing}
                onPress={() =>
                  sharePdf({
                    title,
                    subtitle,
                    fileName: `${title} ${period.from} ${period.to}`,
                    isLandscape,
                    content: renderReport(content),
                  })
                }
              />
            </Stack>
          </Inline>
        </ScreenFooter>
      )}
    </Screen>
  );
}
