import { randomUUID } from 'expo-crypto';

import { Badge, Button, Card, Inline, Row, RowGroup, Spinner, Text } from '@/components';
import { sendRequest } from '@/core/api';
import { joinDetails } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { IMPORTS } from './import-resources';
import { ImportFrame } from './ImportFrame';
import { ImportIntroduction } from './ImportIntroduction';
import type { ImportFlow } from './use-import-flow';
import { useShareDownload } from '../exports/use-share-download';

export function FileStep({ flow }: { flow: ImportFlow }) {
  const t = useTranslate();
  const download = useShareDownload();
  const { resource } = flow;
  const { fields, requiredFields } = IMPORTS[resource];
  const isPlots = resource === 'plots';
  // An export whose search matches no record holds only the header row.
  const shareTemplate = () =>
    download.run((options) =>
      sendRequest(
        { url: `/exports/${resource}`, params: { format: 'xlsx', search: randomUUID() } },
        options,
      ),
    );

  return (
    <ImportFrame
      flow={flow}
      footer={
        <Button
          icon="folder-open-outline"
          label={t('imports.file.choose')}
          isDisabled={download.isOffline}
          onPress={flow.chooseFile}
        />
      }
    >
      <ImportIntroduction
        title={t('imports.file.title')}
        message={t(isPlots ? 'imports.plotFormats' : 'imports.tableFormats')}
      />
      <Card>
        <Text role="heading" variant="overline" color="textSubtle">
          {t('imports.file.columns')}
        </Text>
        <Inline wraps gap="sm">
          {fields.map((field) => {
            const isRequired = requiredFields.includes(field);
            return (
              <Badge
                key={field}
                color={isRequired ? 'primary' : 'textMuted'}
                label={joinDetails(
                  t(`imports.fields.${field}`),
                  isRequired && t('imports.file.required'),
                )}
              />
            );
          })}
        </Inline>
        <Text variant="caption" color="textSubtle">
          {t(isPlots ? 'imports.file.plotHint' : 'imports.file.tableHint')}
        </Text>
      </Card>
      <RowGroup>
        <Row
          icon="grid-outline"
          title={t('imports.file.template')}
          subtitle={t('imports.file.templateHint')}
          trailing={download.isRunning ? <Spinner /> : undefined}
          isDisabled={download.isOffline || download.isRunning}
          onPress={shareTemplate}
        />
      </RowGroup>
    </ImportFrame>
  );
}
