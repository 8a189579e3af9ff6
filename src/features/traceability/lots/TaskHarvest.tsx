import { Row, RowGroup } from '@/components';
import type { Task } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';

import { APPEARANCE } from '../appearance';

export function TaskHarvest({
  task: { type, status, plotId, earlyHarvestReason },
}: {
  task: Task;
}) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    type === 'harvest' &&
    status !== 'cancelled' &&
    plotId !== null && (
      <RowGroup>
        <Row
          icon={APPEARANCE.lot.icon}
          iconColor={APPEARANCE.lot.color}
          title={t('lots.record')}
          subtitle={t('lots.recordHint')}
          onPress={() =>
            navigation.navigate('LotForm', {
              plotId,
              earlyHarvestReason: earlyHarvestReason ?? undefined,
            })
          }
        />
      </RowGroup>
    )
  );
}
