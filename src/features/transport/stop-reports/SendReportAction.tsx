import { Button, Text } from '@/components';
import type { NewStopReport } from '@/core/api';
import { describeError, useTranslate } from '@/core/i18n';
import {
  discardWrite,
  enqueueWrite,
  generateId,
  getOwnWrites,
  type QueuedWrite,
  useOwnWrites,
} from '@/core/offline';
import { announceSuccess, requestConfirmation, showSnackbar } from '@/store';

import { buildStopReport, isDrivingWrite, listReplacedWrites } from './build-report';
import { stopReportMutation } from './stop-reports.api';
import { stopTripSharing } from '../sharing/location-sharing';

/** Queues `report` first, so that a crash in between loses no result. */
async function replaceWritesWithReport(
  refusedWrite: QueuedWrite,
  report: NewStopReport,
): Promise<void> {
  const { recordId: tripId, label } = refusedWrite;
  await enqueueWrite(
    stopReportMutation,
    { recordId: generateId(), input: report, label },
    refusedWrite,
  );
  await stopTripSharing(tripId);
  const tripWrites = getOwnWrites().filter(({ recordId }) => recordId === tripId);
  // Newest first, so that no waiting write becomes sendable in between.
  for (const write of listReplacedWrites(tripWrites).reverse()) {
    await discardWrite(write);
  }
}

/** Offers, on a driver's refused write, to send the trip's unsent results to the managers. */
export function SendReportAction({ write }: { write: QueuedWrite }) {
  const t = useTranslate();
  const tripWrites = useOwnWrites(({ recordId }) => recordId === write.recordId);
  const report = isDrivingWrite(write) && buildStopReport(write, tripWrites);
  if (!report) {
    return null;
  }

  const handleSend = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('stopReports.sendTitle'),
      message: t('stopReports.sendMessage'),
      confirmLabel: t('stopReports.sendConfirm'),
    });
    if (isConfirmed) {
      await replaceWritesWithReport(write, report).then(
        () => announceSuccess(t('stopReports.sent')),
        (error) => showSnackbar(describeError(error)),
      );
    }
  };

  return (
    <>
      <Text color="textMuted">
        {t('stopReports.keptResults', { count: report.results.length })}
      </Text>
      <Button icon="paper-plane-outline" label={t('stopReports.send')} onPress={handleSend} />
    </>
  );
}
