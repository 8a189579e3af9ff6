import type { NewVehicle } from '@/core/api';

import type { Person } from '../services/accounts';

/** Plans the trips of the simulated drivers, so that the simulator uses none of the test logins. */
export const DISPATCHER: Person = { email: 'carla@headland.example', name: 'Carla Mendes' };

export const VEHICLES: (NewVehicle & { inspectionInDays: number })[] = [
  { plate: 'AA-41-BT', kind: 'Refrigerated truck', capacityKg: 7500, inspectionInDays: 210 },
  { plate: 'BX-07-LM', kind: 'Van', capacityKg: 1400, inspectionInDays: 12 },
  { plate: 'CD-88-PA', kind: 'Box truck', capacityKg: 3500, inspectionInDays: 140 },
  { plate: 'DF-23-RS', kind: 'Tipper', capacityKg: 12_000, inspectionInDays: 300 },
  { plate: 'EG-56-TV', kind: 'Van', capacityKg: 1200, inspectionInDays: 95 },
  { plate: 'FH-19-XZ', kind: 'Box truck', capacityKg: 3500, inspectionInDays: 260 },
  { plate: 'GJ-72-AC', kind: 'Tanker', capacityKg: 18_000, inspectionInDays: 60, active: false },
];

export interface SimulatedDriver extends Person {
  plate: string;
  sharesLocation: boolean;
}

/** The driver at each index drives the route with that index. */
export const SIMULATED_DRIVERS: SimulatedDriver[] = [
  { email: 'tiago@headland.example', name: 'Tiago Rocha', plate: 'CD-88-PA', sharesLocation: true },
  { email: 'ines@headland.example', name: 'Inês Faria', plate: 'BX-07-LM', sharesLocation: false },
  { email: 'sofia@headland.example', name: 'Sofia Lopes', plate: 'FH-19-XZ', sharesLocation: true },
  { email: 'pedro@headland.example', name: 'Pedro Matos', plate: 'DF-23-RS', sharesLocation: true },
];

/** The vehicle of the `driver` test login. */
export const TEST_LOGIN_PLATE = 'AA-41-BT';
