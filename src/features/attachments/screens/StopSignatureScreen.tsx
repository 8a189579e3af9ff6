import { useState } from 'react';
import { useController } from 'react-hook-form';
import type Svg from 'react-native-svg';

import {
  Button,
  EmptyState,
  FormLoader,
  FormScreen,
  Screen,
  SectionTitle,
  Text,
  TextField,
} from '@/components';
import type { Stop, Trip } from '@/core/api';
import { useRouteParams } from '@/core/features';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { enqueueWrite, generateId } from '@/core/offline';
import { useRecord } from '@/core/queries';
import { getWriteTarget, stopMutations, tripQuery } from '@/features/transport';
import { usePlatform } from '@/platform';
import { announceSuccess } from '@/store';

import { photoMutations } from '../attachments.api';
import { SignaturePad } from '../components/SignaturePad';
import { signatureSchema } from '../proofs';

function exportPng(drawing: Svg): Promise<string> {
  return new Promise((resolve) => drawing.toDataURL(resolve));
}

export function StopSignatureScreen() {
  const t = useTranslate();
  const { tripId, stopId } = useRouteParams<'StopSignature'>();
  return (
    <FormLoader title={t('proofs.title')} result={useRecord(tripQuery, tripId)}>
      {(trip) => {
        const stop = trip.stops.find(({ id }) => id === stopId);
        return stop ? (
          <SignatureForm trip={trip} stop={stop} />
        ) : (
          <Screen title={t('proofs.title')}>
            <EmptyState
              icon="location-outline"
              color="warning"
              title={t('states.errorTitle')}
              message={t('errors.not_found')}
            />
          </Screen>
        );
      }}
    </FormLoader>
  );
}

function SignatureForm({ trip, stop }: { trip: Trip; stop: Stop }) {
  const t = useTranslate();
  const { photos } = usePlatform();
  const [drawing, setDrawing] = useState<Svg | null>(null);

  const form = useAppForm({
    schema: signatureSchema,
    defaultValues: { recipientName: stop.recipientName ?? '', signaturePath: '' },
    // Both writes stay queued on a refusal, so that a stop report can still carry them.
    async onSubmit({ recipientName, signaturePath }) {
      await enqueueWrite(stopMutations.recordResult, {
        ...getWriteTarget(trip),
        input: { stopId: stop.id, recipientName },
      });
      if (drawing && signaturePath !== '') {
        const localImage = await photos.storePng(await exportPng(drawing));
        await enqueueWrite(photoMutations.upload, {
          recordId: generateId(),
          input: {
            targetType: 'stop',
            targetId: stop.id,
            tripId: trip.id,
            kind: 'signature',
            localImage,
          },
          label: stop.address,
        });
      }
      announceSuccess(t('proofs.saved'));
    },
  });
  const { field: pathField } = useController({ control: form.control, name: 'signaturePath' });

  return (
    <FormScreen form={form} title={t('proofs.title')} subtitle={stop.address}>
      <TextField
        control={form.control}
        name="recipientName"
        label={t(`proofs.signerName.${stop.kind}`)}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <SectionTitle
        title={t('values.attachment.kind.signature')}
        action={
          <Button
            variant="text"
            label={t('proofs.clear')}
            isDisabled={pathField.value === ''}
            onPress={() => pathField.onChange('')}
          />
        }
      />
      <SignaturePad
        ref={setDrawing}
        path={pathField.value}
        onDraw={(commands) => pathField.onChange(form.getValues('signaturePath') + commands)}
      />
      <Text variant="caption" color="textSubtle">
        {t('proofs.signatureHint')}
      </Text>
    </FormScreen>
  );
}
