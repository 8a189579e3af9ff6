import { StyleSheet } from 'react-native';

import { Button, Inline, SectionTitle } from '@/components';
import type { Stop, StopReport, Trip } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useCompany } from '@/core/session';
import { spacing } from '@/theme';

import { PhotoStrip, ReadOnlyPhotoStrip } from './PhotoStrip';
import { type Photo, uploadDestination } from '../attachments.api';
import { usePhotoPicker } from '../hooks/use-photo-picker';
import { usePhotos } from '../hooks/use-photos';
import { listCurrentProofs } from '../proofs';

function useTripProofs(tripId: string): Photo[] {
  return listCurrentProofs(usePhotos({ tripId }).data ?? []);
}

/** The proofs of one stop. Its driver adds photos once the trip has started, and a signature until it ends. */
export function StopProofs({ trip, stop }: { trip: Trip; stop: Stop }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const proofs = useTripProofs(trip.id).filter(({ targetId }) => targetId === stop.id);
  const { addPhoto, sheet } = usePhotoPicker();
  const target = { targetType: 'stop', targetId: stop.id, tripId: trip.id } as const;
  const isDriver = useCompany().membershipId === trip.driverMembershipId;
  const isSigned = proofs.some(({ kind }) => kind === 'signature');

  return (
    <>
      <PhotoStrip photos={proofs} getTitle={() => stop.address} />
      {isDriver && trip.startedAt !== null && (
        <Inline wraps>
          <Button
            variant="secondary"
            icon="camera-outline"
            label={t('values.attachment.kind.photo')}
            onPress={() => addPhoto(uploadDestination, { ...target, label: stop.address })}
            style={styles.action}
          />
          {trip.status === 'in_progress' && stop.status !== 'failed' && (
            <Button
              variant="secondary"
              icon="mdi:draw"
              label={t(isSigned ? 'proofs.signAgain' : 'values.attachment.kind.signature')}
              style={styles.action}
              onPress={() =>
                navigation.navigate('StopSignature', { tripId: trip.id, stopId: stop.id })
              }
            />
          )}
        </Inline>
      )}
      {sheet}
    </>
  );
}

/** The proofs of all stops, so that nobody has to expand each one. Hidden from a driver on the road. */
export function TripProofs({ trip }: { trip: Trip }) {
  const t = useTranslate();
  const proofs = useTripProofs(trip.id);
  const isDriver = useCompany().membershipId === trip.driverMembershipId;
  if (proofs.length === 0 || (isDriver && trip.status === 'in_progress')) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('proofs.title')} />
      <PhotoStrip
        photos={proofs}
        getTitle={({ targetId }) => trip.stops.find(({ id }) => id === targetId)?.address}
      />
    </>
  );
}

export function StopReportProofs({ report }: { report: StopReport }) {
  return <ReadOnlyPhotoStrip filter={{ stopReportId: report.id }} />;
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: spacing.sm } });
