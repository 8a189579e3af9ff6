import { Button, Text } from '@/components';
import { describeError, useTranslate } from '@/core/i18n';
import { type QueuedWrite, useOwnWrites } from '@/core/offline';
import { announceSuccess, requestConfirmation, showSnackbar } from '@/store';

import { collectResults, isDrivingWrite } from './build-report';
import { replaceWritesWithReport } from './send-report';

/** Offers, on a driver's refused write, to send the trip's unsent results to the managers. */
export function SendReportAction({ write }: { write: QueuedWrite }) {
  const t = useTranslate();
  const tripWrites = useOwnWrites(({ recordId }) => recordId === write.recordId);
  const resultCount = collectResults(tripWrites).length;
  if (!isDrivingWrite(write) || resultCount === 0) {
    return null;
  }

  const handleSend = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('stopReports.sendTitle'),
      message: t('stopReports.sendMessage'),
      confirmLabel: t('stopReports.sendConfirm'),
    });
    if (isConfirmed) {
      await replaceWritesWithReport(write).then(
        () => announceSuccess(t('stopReports.sent')),
        (error) => showSnackbar(describeError(error)),
      );
    }
  };

  return (
    <>
      <Text color="textMuted">{t('stopReports.keptResults', { count: resultCount })}</Text>
      <Button icon="paper-plane-outline" label={t('stopReports.send')} onPress={handleSend} />
    </>
  );
}
