import {
  Avatar,
  Badge,
  Button,
  Card,
  Inline,
  Notice,
  OfflineNotice,
  Stack,
  Text,
} from '@/components';
import {
  applyStopReport,
  dismissStopReport,
  type StopReport,
  type StopReportStatus,
} from '@/core/api';
import { Extensions, useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { isTranslationKey, useTranslate } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import type { Topic } from '@/core/queries';
import { usePermission } from '@/store';
import type { ColorName } from '@/theme';

import { ButtonRow } from '../components/ButtonRow';
import { StopSymbol } from '../components/MapMarkers';
import { describeStopStatus } from '../trips/trip-appearance';

const STATUS_COLORS: Record<StopReportStatus, ColorName> = {
  pending: 'warning',
  applied: 'success',
  dismissed: 'textMuted',
};

export function StopReportCard({
  report,
  linksToTrip,
}: {
  report: StopReport;
  linksToTrip?: boolean;
}) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const isManager = usePermission('manage_transport');
  const causeKey = `values.stop_report.refusalCode.${report.refusalCode}`;

  return (
    <Card>
      <Inline>
        <Avatar name={report.driverName} />
        <Stack gap="none" fills>
          <Text variant="rowTitle">{report.driverName}</Text>
          <Text variant="caption" color="textSubtle">
            {formatter.formatDateTime(report.endedAt)}
          </Text>
        </Stack>
        <Badge
          color={STATUS_COLORS[report.status]}
          label={t(`values.stop_report.status.${report.status}`)}
        />
      </Inline>
      <Text color="textMuted">
        {t('stopReports.drivenOffline')} {isTranslationKey(causeKey) && t(causeKey)}
      </Text>
      {report.results.map((result, index) => (
        <Inline key={result.stopId}>
          <StopSymbol seq={index + 1} status={result.status} />
          <Stack gap="none" fills>
            <Text variant="bodyStrong">{result.address}</Text>
            <Text variant="caption" color="textSubtle">
              {joinDetails(
                describeStopStatus(t, formatter, result),
                result.failReason ?? result.recipientName,
              )}
            </Text>
          </Stack>
        </Inline>
      ))}
      {report.note !== null && (
        <Notice
          color="transport"
          icon="chatbubble-outline"
          title={t('stopReports.driverComments')}
          message={report.note}
        />
      )}
      <Extensions point="stopReportDetail" props={{ report }} />
      {isManager && report.status !== 'applied' && <DecisionButtons report={report} />}
      {isManager && linksToTrip && (
        <Button
          variant="text"
          label={t('trips.openTrip')}
          onPress={() => navigation.navigate('TripDetail', { tripId: report.tripId })}
        />
      )}
    </Card>
  );
}

function DecisionButtons({ report }: { report: StopReport }) {
  const t = useTranslate();
  const topics: Topic[] = ['stop_report', 'trip'];
  const apply = useOnlineAction(() => applyStopReport(report.id), {
    topics,
    message: t('stopReports.applied'),
  });
  const dismiss = useOnlineAction(() => dismissStopReport(report.id), {
    topics,
    message: t('stopReports.dismissed'),
  });
  return (
    <>
      <OfflineNotice />
      <ButtonRow>
        {report.status === 'pending' && (
          <Button
            variant="secondary"
            label={t('stopReports.dismiss')}
            isBusy={dismiss.isRunning}
            isDisabled={dismiss.isOffline || apply.isRunning}
            onPress={dismiss.run}
          />
        )}
        <Button
          label={t('stopReports.apply')}
          isBusy={apply.isRunning}
          isDisabled={apply.isOffline || dismiss.isRunning}
          onPress={apply.run}
        />
      </ButtonRow>
    </>
  );
}
