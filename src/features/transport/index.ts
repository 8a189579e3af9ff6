import type { Stop, Trip } from '@/core/api';
import type { FeatureManifest } from '@/core/features';

export { useVehicleOptions, vehicleQuery } from './fleet/fleet.api';

declare module '@/core/features/registry' {
  interface AppRoutes {
    Trips: { view?: 'map' | 'list' | 'fleet' } | undefined;
    TripDetail: { tripId: string; stopId?: string };
    Fleet: undefined;
    VehicleForm: { vehicleId?: string } | undefined;
    DriverForm: { driverId?: string } | undefined;
  }
  interface ExtensionPoints {
    /** A section at the end of a trip, for its driver and for managers. */
    tripDetail: { trip: Trip };
    /** An `IconButton` in the header of a trip, for its driver and for managers. */
    tripHeaderAction: { trip: Trip };
    /** A part of the expanded card of a stop, above its buttons. */
    stopDetail: { trip: Trip; stop: Stop };
  }
}

export const transportFeature: FeatureManifest = { translations: { en: {}, es: {} }, screens: [] };
