import { useState } from 'react';

import { useAppNavigation, useRouteParams } from '@/core/features';
import { generateId, useOnlineAction } from '@/core/offline';

import { DeviceForm } from '../components/form/DeviceForm';
import { DeviceSetup } from '../components/setup/DeviceSetup';
import { type DeviceRegistration, registerDevice } from '../devices.api';
import type { DeviceFormValues } from '../devices.schema';

/** The set-up steps replace the form within one route, so the token needs no route parameter. */
export function NewDeviceScreen() {
  const navigation = useAppNavigation();
  const { linkId } = useRouteParams<'NewDevice'>();
  const [deviceId] = useState(generateId);
  const [registration, setRegistration] = useState<DeviceRegistration>();
  const [isSaved, setIsSaved] = useState(false);
  const creation = useOnlineAction(
    async (values: DeviceFormValues) => setRegistration(await registerDevice(deviceId, values)),
    { topics: ['device'] },
  );

  return isSaved ? (
    <DeviceSetup
      deviceId={deviceId}
      registration={registration}
      onDone={() => navigation.replace('DeviceDetail', { deviceId })}
    />
  ) : (
    <DeviceForm
      device={{ linkId }}
      onSubmit={(values) => creation.submit(values)}
      onSaved={() => setIsSaved(true)}
    />
  );
}
