import { useAppNavigation, useRouteParams } from '@/core/features';

import { DeviceSetup } from '../components/setup/DeviceSetup';

export function DeviceSetupScreen() {
  const { deviceId } = useRouteParams<'DeviceSetup'>();
  return <DeviceSetup key={deviceId} deviceId={deviceId} onDone={useAppNavigation().goBack} />;
}
