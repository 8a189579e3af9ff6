import { Badge, Row, Stack, SyncBadge, Text } from '@/components';
import type { Lot } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { formatLoad } from '@/features/transport';

import { APPEARANCE } from '../appearance';
import { getLotTitle } from './lots.api';
import { formatSugar } from '../ripeness/sugar-format';

/** `details` replaces the variety and the sugar. */
export function LotRow({ lot, details }: { lot: Lot; details?: string }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const lines = [
    joinDetails(lot.plotName, formatter.formatDate(lot.date, details ? 'medium' : 'short')),
    details ?? joinDetails(lot.variety, formatSugar(lot.sugar, lot.sugarUnit, formatter)),
  ];
  return (
    <Row
      icon={APPEARANCE.lot.icon}
      iconColor={APPEARANCE.lot.color}
      title={getLotTitle(lot)}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text variant="bodyStrong">{formatLoad(formatter, lot.weightKg)}</Text>
          <SyncBadge recordId={lot.id}>
            {lot.harvestAllowedFrom !== null && (
              <Badge
                icon="flag-outline"
                color={lot.flagged ? 'error' : 'warning'}
                label={t(lot.flagged ? 'earlyHarvest.flagged' : 'earlyHarvest.badge')}
              />
            )}
          </SyncBadge>
        </Stack>
      }
      onPress={() => navigation.navigate('LotDetail', { lotId: lot.id })}
    />
  );
}
