import type { Stop, StopReport, Trip } from '@/core/api';
import type { FeatureManifest } from '@/core/features';

import { CustomerTrips } from './components/CustomerTrips';
import { PlanTripAction, TransportHero, TripsTile } from './components/TransportDashboard';
import type { DispatchViewName } from './dispatch/DispatchView';
import { discardObsoleteWrites } from './driving/obsolete-writes';
import { followLivePositions } from './live-map/live-positions';
import { translations } from './locales';
import { DriverFormScreen } from './screens/DriverFormScreen';
import { FleetScreen } from './screens/FleetScreen';
import { StopFormScreen } from './screens/StopFormScreen';
import { StopReportsScreen } from './screens/StopReportsScreen';
import { DriveTripScreen, StopDetailScreen, TripDetailScreen } from './screens/TripDetailScreen';
import { TripFormScreen } from './screens/TripFormScreen';
import { TripMapScreen } from './screens/TripMapScreen';
import { TripsScreen } from './screens/TripsScreen';
import { VehicleFormScreen } from './screens/VehicleFormScreen';
import { startLocationSharing } from './sharing/location-sharing';
import { SendReportAction } from './stop-reports/SendReportAction';
import { TRUCK_ICON } from './trips/trip-appearance';

export { RoutePreview } from './components/RoutePreview';
export type { StopProps } from './components/StopCard';
export { useVehicleOptions } from './fleet/fleet.api';
export { formatDistance, formatLoad, STOP_COLORS, TRUCK_ICON } from './trips/trip-appearance';
export { changeStop, getTripTitle } from './trips/trip-state';
export { getWriteTarget, stopMutations } from './trips/trips.mutations';
export { tripQuery, tripsQuery } from './trips/trips.queries';

declare module '@/core/features/registry' {
  interface Translations {
    transport: typeof translations.en;
  }
  interface AppRoutes {
    Trips: { view?: DispatchViewName } | undefined;
    /** `stopId` expands that stop. */
    TripDetail: { tripId: string; stopId?: string };
    DriveTrip: { tripId: string };
    TripMap: { tripId: string };
    /** `tripId` edits a trip. The other parameters prefill a new one. */
    TripForm:
      | { tripId?: string; copyOfTripId?: string; retryOfTripId?: string; customerId?: string }
      | undefined;
    StopDetail: { stopId: string };
    /** Without `tripId`, the stop belongs to the trip form beneath. */
    StopForm: { tripId?: string; stopId?: string } | undefined;
    StopReports: undefined;
    Fleet: undefined;
    VehicleForm: { vehicleId?: string } | undefined;
    DriverForm: { driverId?: string } | undefined;
  }
  interface ExtensionPoints {
    /** A section at the end of a trip, for its driver and for managers. */
    tripDetail: { trip: Trip };
    /** An `IconButton` in the header of a trip, for its driver and for managers. */
    tripHeaderAction: { trip: Trip };
    /** A warning in the card of a stop, also while the card is collapsed. */
    stopNotice: { stop: Stop; isExpanded: boolean };
    /** A part of the expanded card of a stop, above its result buttons. */
    stopDetail: { trip: Trip; stop: Stop };
    /** A part of the card of a stop report, below its results. */
    stopReportDetail: { report: StopReport };
  }
}

const forManagers = { permission: 'manage_transport' } as const;
const forDrivers = { permission: 'use_trips' } as const;

export const transportFeature: FeatureManifest = {
  translations,
  screens: [
    {
      ...forDrivers,
      name: 'Trips',
      component: TripsScreen,
      path: 'trips',
      menu: { labelKey: 'trips.menu', icon: TRUCK_ICON, group: 'transport', order: 200 },
      tab: { labelKey: 'trips.title', rank: 30, order: 30 },
    },
    {
      ...forManagers,
      name: 'Fleet',
      component: FleetScreen,
      path: 'fleet',
      menu: { labelKey: 'fleet.menu', icon: 'speedometer-outline', group: 'transport', order: 210 },
      tab: { labelKey: 'trips.views.fleet', rank: 60, order: 60 },
    },
    { ...forManagers, name: 'TripForm', component: TripFormScreen, path: 'trips/form' },
    { ...forDrivers, name: 'TripDetail', component: TripDetailScreen, path: 'trips/:tripId' },
    { ...forDrivers, name: 'DriveTrip', component: DriveTripScreen, path: 'trips/:tripId/drive' },
    { ...forDrivers, name: 'TripMap', component: TripMapScreen, path: 'trips/:tripId/map' },
    { ...forManagers, name: 'StopForm', component: StopFormScreen, path: 'stops/form' },
    { ...forDrivers, name: 'StopDetail', component: StopDetailScreen, path: 'stops/:stopId' },
    { ...forDrivers, name: 'StopReports', component: StopReportsScreen, path: 'stop-reports' },
    { ...forManagers, name: 'VehicleForm', component: VehicleFormScreen, path: 'vehicles/form' },
    { ...forManagers, name: 'DriverForm', component: DriverFormScreen, path: 'drivers/form' },
  ],
  extensions: [
    { ...forManagers, point: 'dashboardHero', order: 20, component: TransportHero },
    { ...forManagers, point: 'dashboardTile', order: 10, component: TripsTile },
    { ...forManagers, point: 'dashboardAction', order: 20, component: PlanTripAction },
    { ...forManagers, point: 'customerDetail', order: 10, component: CustomerTrips },
    { point: 'refusedWriteAction', order: 10, component: SendReportAction },
  ],
  entities: {
    trip: {
      icon: TRUCK_ICON,
      color: 'transport',
      getRoute: (tripId) => ['TripDetail', { tripId }],
    },
    stop: {
      icon: 'location-outline',
      color: 'transport',
      getRoute: (stopId) => ['StopDetail', { stopId }],
    },
    stop_report: { icon: 'clipboard-outline', color: 'warning', getRoute: () => ['StopReports'] },
    vehicle: {
      icon: TRUCK_ICON,
      color: 'transport',
      getRoute: (vehicleId) => ['VehicleForm', { vehicleId }],
    },
    driver: {
      icon: 'mdi:steering',
      color: 'transport',
      getRoute: (driverId) => ['DriverForm', { driverId }],
    },
  },
  start({ location }) {
    const stopFunctions = [
      startLocationSharing(location),
      followLivePositions(),
      discardObsoleteWrites(),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  },
};
