import { usePermission } from '@/store';

import { DispatchView } from '../dispatch/DispatchView';
import { DriverHome } from '../driving/DriverHome';

export function TripsScreen() {
  return usePermission('manage_transport') ? <DispatchView /> : <DriverHome />;
}
