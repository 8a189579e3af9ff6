import { IconButton, Notice } from '@/components';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { describeEarlyHarvest, type Harvest } from './early-harvest-text';

export function EarlyHarvestNotice({ harvest, onEdit }: { harvest: Harvest; onEdit?(): void }) {
  const t = useTranslate();
  const message = describeEarlyHarvest(harvest, t, useFormatter());
  return (
    message !== null && (
      <Notice
        icon="flag-outline"
        color={harvest.flagged ? 'error' : 'warning'}
        title={t('earlyHarvest.title')}
        message={message}
        action={
          harvest.flagged &&
          onEdit && (
            <IconButton
              icon="create-outline"
              label={t('earlyHarvest.giveReason')}
              onPress={onEdit}
            />
          )
        }
      />
    )
  );
}
