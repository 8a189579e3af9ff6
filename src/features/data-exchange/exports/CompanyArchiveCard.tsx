import { Button, Card, Text } from '@/components';
import { exportCompany } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { spacing } from '@/theme';

import { useShareDownload } from './use-share-download';

export function CompanyArchiveCard() {
  const t = useTranslate();
  const download = useShareDownload();
  return (
    <Card variant="hero" style={{ marginTop: spacing.sm }}>
      <Text role="heading" variant="heading" color="onHero">
        {t('exports.archive.title')}
      </Text>
      <Text color="onHeroMuted">{t('exports.archive.message')}</Text>
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('exports.archive.download')}
        isBusy={download.isRunning}
        isDisabled={download.isOffline}
        onPress={() => download.run(exportCompany)}
        style={{ marginTop: spacing.sm }}
      />
    </Card>
  );
}
