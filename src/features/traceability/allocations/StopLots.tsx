import { Button, IconButton, Inline, Row, RowGroup, Stack } from '@/components';
import type { StopLot } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useWrite } from '@/core/offline';
import { usePagedList } from '@/core/queries';
import { formatLoad, getWriteTarget, type StopProps } from '@/features/transport';
import { requestConfirmation, usePermission } from '@/store';

import { APPEARANCE } from '../appearance';
import { allocationMutations } from './allocations.api';
import { getLotTitle, lotsQuery } from '../lots/lots.api';

export function StopLots({ trip, stop }: StopProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const remove = useWrite(allocationMutations.remove);
  const canOpenLots = navigation.canNavigate('LotDetail');
  const canEdit = usePermission('manage_transport') && canOpenLots;
  const hasAnyLot = Boolean(usePagedList(lotsQuery, {}).data?.length);
  const canAdd = canEdit && hasAnyLot && trip.status !== 'cancelled' && stop.status !== 'failed';
  const lots = stop.lots ?? [];

  const confirmRemoval = async (lot: StopLot) => {
    if (
      await requestConfirmation({
        title: t('allocations.remove', { code: lot.code }),
        message: t('allocations.removeMessage'),
        confirmLabel: t('allocations.removeAction'),
        isDestructive: true,
      })
    ) {
      await remove.enqueue({
        ...getWriteTarget(trip),
        input: { ...lot, stopId: stop.id },
        message: t('allocations.removed'),
      });
    }
  };

  return (
    (lots.length > 0 || canAdd) && (
      <RowGroup>
        {lots.map((lot) => (
          <Inline key={lot.allocationId} gap="none">
            <Stack fills>
              <Row
                icon={APPEARANCE.lot.icon}
                iconColor={APPEARANCE.lot.color}
                title={getLotTitle(lot)}
                subtitle={formatLoad(formatter, lot.weightKg)}
                trailing={null}
                onPress={
                  canOpenLots
                    ? () => navigation.navigate('LotDetail', { lotId: lot.lotId })
                    : undefined
                }
              />
            </Stack>
            {canEdit && (
              <IconButton
                variant="plain"
                icon="close-circle-outline"
                label={t('allocations.remove', { code: lot.code })}
                onPress={() => confirmRemoval(lot)}
              />
            )}
          </Inline>
        ))}
        {canAdd && (
          <Button
            variant="text"
            icon={APPEARANCE.lot.icon}
            label={t('allocations.assignLot')}
            onPress={() =>
              navigation.navigate('LotAllocationForm', { tripId: trip.id, stopId: stop.id })
            }
          />
        )}
      </RowGroup>
    )
  );
}
