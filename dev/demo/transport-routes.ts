import {
  createTrip,
  listCustomers,
  listDrivers,
  listVehicles,
  type NewTrip,
  type NewTripStop,
  type RequestOptions,
  type Trip,
} from '@/core/api';
import type { Coordinate } from '@/platform';

import { DEMO_PEOPLE } from './people';
import { TEST_LOGIN_PLATE } from './transport-fleet';

/** `lat` and `lon` are offsets from the estate in degrees. */
const DESTINATIONS = {
  'Adega Central': { address: 'Rua do Cais 12, Régua', lat: -0.022, lon: -0.05 },
  'Garrafeira da Estação': {
    address: 'Av. da Estação 40, Pinhão',
    lat: 0.012,
    lon: 0.046,
    note: '18 cases. Use the rear gate.',
  },
  'Mercado Norte': { address: 'Largo do Mercado 3, Alijó', lat: 0.046, lon: 0.098 },
  'Hotel Vista Douro': {
    address: 'Estrada Nacional 222, Lamego',
    lat: -0.052,
    lon: -0.104,
    windowStartTime: '09:00',
    windowEndTime: '18:00',
  },
  'Mercearia do Largo': { address: 'Largo da Igreja 9, Sabrosa', lat: 0.05, lon: 0.004 },
  'Armazéns São Gonçalo': {
    address: 'Zona Industrial, Lote 7, Amarante',
    lat: 0.058,
    lon: -0.07,
    note: 'Dock 4. Ask for the weighbridge ticket.',
  },
  'Porto Wine Shop': { address: 'Rua das Flores 86, Porto', lat: 0.02, lon: -0.132 },
};

type CustomerName = keyof typeof DESTINATIONS;

/** The load in kg for each customer, in driving order. The last customer names the trip. */
const ROUTES: Partial<Record<CustomerName, number>>[] = [
  { 'Garrafeira da Estação': 320, 'Mercado Norte': 540, 'Mercearia do Largo': 180 },
  { 'Adega Central': 260, 'Hotel Vista Douro': 150, 'Porto Wine Shop': 480 },
  { 'Adega Central': 900, 'Hotel Vista Douro': 640 },
  {
    'Mercearia do Largo': 220,
    'Armazéns São Gonçalo': 2400,
    'Porto Wine Shop': 310,
    'Adega Central': 450,
  },
  { 'Adega Central': 1250, 'Garrafeira da Estação': 320, 'Mercado Norte': 610 },
];

export interface DemoPlan extends Omit<NewTrip, 'vehicleId' | 'driverId' | 'stops'> {
  routeIndex: number;
  plate: string;
  driverName: string;
}

export const TEST_LOGIN_PLAN = {
  routeIndex: 4,
  plate: TEST_LOGIN_PLATE,
  driverName: DEMO_PEOPLE.driver.name,
  plannedStartTime: '14:00',
  plannedEndTime: '17:00',
};

export type TripPlanner = (plan: DemoPlan) => Promise<Trip>;

/** Returns the function that creates trips around `depot`, as the manager with `api`. */
export async function createTripPlanner(
  depot: Coordinate,
  api: RequestOptions,
): Promise<TripPlanner> {
  const [customers, vehicles, drivers] = await Promise.all([
    listCustomers({ limit: 200 }, api),
    listVehicles({ limit: 200 }, api),
    listDrivers({ limit: 200 }, api),
  ]);

  return async ({ routeIndex, plate, driverName, ...fields }) => {
    const vehicle = vehicles.items.find((candidate) => candidate.plate === plate);
    const driver = drivers.items.find(({ name }) => name === driverName);
    if (!vehicle || !driver) {
      throw new Error(`the demo company has no vehicle ${plate} or no driver ${driverName}`);
    }
    const stops = Object.entries(ROUTES[routeIndex % ROUTES.length] ?? {}).map(
      ([customerName, loadKg]): NewTripStop => {
        const destination = DESTINATIONS[customerName as CustomerName];
        return {
          ...destination,
          lat: depot.lat + destination.lat,
          lon: depot.lon + destination.lon,
          loadKg,
          customerId: customers.items.find(({ name }) => name === customerName)?.id,
        };
      },
    );
    return createTrip(
      {
        ...fields,
        customerId: stops.at(-1)?.customerId,
        vehicleId: vehicle.id,
        driverId: driver.id,
        stops,
      },
      api,
    );
  };
}
