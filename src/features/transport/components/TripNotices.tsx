import { Button, Notice } from '@/components';
import type { Trip } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { describeRefusal, useTranslate } from '@/core/i18n';
import { useOwnWrites } from '@/core/offline';

/** What both the driver and the managers must know before they read the stops. */
export function TripNotices({ trip }: { trip: Trip }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [refusedWrite] = useOwnWrites(
    (write) => write.recordId === trip.id && write.refusal !== null,
  );
  return (
    <>
      {refusedWrite?.refusal && (
        <Notice
          title={t('sync.notAccepted')}
          message={describeRefusal(refusedWrite.refusal)}
          action={
            <Button
              variant="text"
              label={t('stopReports.review')}
              onPress={() => navigation.navigate('PendingChanges')}
            />
          }
        />
      )}
      {trip.abortReason !== null && (
        <Notice
          color="warning"
          icon="construct-outline"
          title={t('trips.endedEarly')}
          message={trip.abortReason}
        />
      )}
      {trip.note !== null && (
        <Notice color="transport" icon="information-circle-outline" message={trip.note} />
      )}
    </>
  );
}
