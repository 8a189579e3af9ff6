import { Row, RowGroup, SectionTitle } from '@/components';
import type { PhenologyRecord, Task } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { formatStage } from '@/features/vineyard';

import { PhotoStrip } from './PhotoStrip';
import { type PhotoTarget, uploadDestination } from '../attachments.api';
import { usePhotoPicker } from '../hooks/use-photo-picker';
import { usePhotos } from '../hooks/use-photos';

interface RecordPhotosProps {
  target: PhotoTarget;
  label: string;
  emptyHint: string;
}

function RecordPhotos({ target, label, emptyHint }: RecordPhotosProps) {
  const t = useTranslate();
  const { data: photos, error } = usePhotos(target);
  const picker = usePhotoPicker();
  const addPhoto = () => picker.addPhoto(uploadDestination, { ...target, tripId: null, label });
  return (
    <>
      <SectionTitle title={t('photos.title')} />
      {photos?.length ? (
        <PhotoStrip photos={[...photos].reverse()} getTitle={() => label} onAdd={addPhoto} />
      ) : (
        <RowGroup>
          <Row
            icon="camera-outline"
            title={t('photos.add')}
            subtitle={!photos && error ? t('photos.listUnavailable') : emptyHint}
            onPress={addPhoto}
          />
        </RowGroup>
      )}
      {picker.sheet}
    </>
  );
}

export function TaskPhotos({ task }: { task: Task }) {
  const t = useTranslate();
  return (
    <RecordPhotos
      target={{ targetType: 'task', targetId: task.id }}
      label={task.title}
      emptyHint={t('photos.taskHint')}
    />
  );
}

export function PhenologyPhotos({ record }: { record: PhenologyRecord }) {
  const t = useTranslate();
  return (
    <RecordPhotos
      target={{ targetType: 'phenology', targetId: record.id }}
      label={formatStage(record.bbch, t)}
      emptyHint={t('photos.phenologyHint')}
    />
  );
}
