import { useState } from 'react';

import { ActionMenu, ImportAction, Screen } from '@/components';
import { joinDetails } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useCollection } from '@/core/queries';

import { CURRENT_FLEET, driversQuery, vehiclesQuery } from '../fleet/fleet.api';
import { AddToFleetButton, type FleetKind, FleetLists } from '../fleet/FleetLists';

export function FleetScreen() {
  const t = useTranslate();
  const [kind, setKind] = useState<FleetKind>('vehicle');
  const vehicleCount = useCollection(vehiclesQuery, CURRENT_FLEET).data?.length ?? 0;
  const driverCount = useCollection(driversQuery, CURRENT_FLEET).data?.length ?? 0;
  return (
    <Screen
      title={t('trips.views.fleet')}
      subtitle={joinDetails(
        vehicleCount > 0 && t('fleet.vehicle.count', { count: vehicleCount }),
        driverCount > 0 && t('fleet.driver.count', { count: driverCount }),
      )}
      actions={
        <>
          {kind === 'vehicle' && (
            <ActionMenu title={t('fleet.vehicle.title')}>
              <ImportAction variant="menuItem" resource="vehicles" />
            </ActionMenu>
          )}
          <AddToFleetButton kind={kind} />
        </>
      }
    >
      <FleetLists kind={kind} onKindChange={setKind} />
    </Screen>
  );
}
