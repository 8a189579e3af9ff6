import { useCollection } from '@/core/queries';

import { unresolvedAlertsQuery } from '../alerts.api';

export function useAlertingDeviceIds(): Set<string> {
  const alerts = useCollection(unresolvedAlertsQuery, undefined).data;
  return new Set(alerts?.map(({ deviceId }) => deviceId));
}
