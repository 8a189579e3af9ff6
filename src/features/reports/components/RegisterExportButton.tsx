import { useState } from 'react';

import { Button, OfflineNotice, Row, RowGroup, Sheet } from '@/components';
import { exportSprays } from '@/core/api';
import { useTranslate } from '@/core/i18n';

import type { ReportParams } from '../reports.api';
import { useShareDownload } from '../sharing/use-share-download';

const FORMATS = [
  { format: 'xlsx', icon: 'grid-outline' },
  { format: 'csv', icon: 'document-text-outline' },
] as const;

export function RegisterExportButton({ params }: { params: ReportParams }) {
  const t = useTranslate();
  const download = useShareDownload();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        label={t('reports.sprays.export')}
        isBusy={download.isRunning}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('reports.sprays.title')}>
        <OfflineNotice />
        <RowGroup>
          {FORMATS.map(({ format, icon }) => (
            <Row
              key={format}
              icon={icon}
              title={t(`fileFormats.${format}.name`)}
              subtitle={t(`fileFormats.${format}.description`)}
              isDisabled={download.isOffline}
              onPress={() => {
                setIsOpen(false);
                void download.run((options) => exportSprays({ ...params, format }, options));
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
