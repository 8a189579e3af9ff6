/** Drives the demo company's simulated drivers through the public API, in real time. */

import { setTimeout as sleep } from 'node:timers/promises';

import {
  createPositions,
  finishTrip,
  getTripTrack,
  listCompanies,
  listTrips,
  startTrip,
  type Stop,
  type Trip,
  updateStop,
} from '@/core/api';
import { findCurrentTrip, findNextStop } from '@/features/transport/trips/trip-state';
import type { Coordinate } from '@/platform';

import { buildRoad } from './trucks-road';
import { DISPATCHER, SIMULATED_DRIVERS, type SimulatedDriver } from '../demo/transport-fleet';
import { createTripPlanner, TEST_LOGIN_PLAN, type TripPlanner } from '../demo/transport-routes';
import { buildMember, type Member, type Person, signIn } from '../services/accounts';

const POSITION_INTERVAL_MS = 5000;
const STOP_DURATION_MS = 60_000;
const RETRY_DELAY_MS = 60_000;

interface Dispatch {
  depot: Coordinate;
  planTrip: TripPlanner;
  getToday(): string;
}

/** Does not keep the process alive. */
function waitForDuration(durationMs: number): Promise<void> {
  return sleep(durationMs, undefined, { ref: false });
}

async function signInToCompany(basePort: number, person: Person) {
  const account = await signIn(basePort, person);
  const [company] = (await listCompanies({}, account.api)).items;
  if (!company) {
    throw new Error(`${person.email} is a member of no company`);
  }
  return { member: buildMember(account, company), company };
}

/** Returns early when the trip ends on the way. */
async function visitStop(
  { api }: Member,
  trip: Trip,
  stop: Stop,
  origin: Coordinate,
): Promise<void> {
  for (const point of buildRoad(origin, stop, POSITION_INTERVAL_MS)) {
    if (trip.locationAvailable) {
      const { rejected } = await createPositions(
        { tripId: trip.id, positions: [{ ...point, ts: Date.now() }] },
        api,
      );
      if (rejected.length > 0) {
        return;
      }
    }
    await waitForDuration(POSITION_INTERVAL_MS);
  }
  await updateStop(stop.id, { status: 'arrived' }, api);
  await waitForDuration(STOP_DURATION_MS);
  await updateStop(stop.id, { status: 'delivered' }, api);
}

/** Reads the driver's state from the server and takes the next step, so that it follows a manager's edits. */
async function advanceDriver(
  dispatch: Dispatch,
  driver: SimulatedDriver,
  member: Member,
): Promise<void> {
  const today = dispatch.getToday();
  const trip = findCurrentTrip((await listTrips({ open: true }, member.api)).items, today);
  const stop = trip && findNextStop(trip);
  if (!trip) {
    await dispatch.planTrip({
      routeIndex: SIMULATED_DRIVERS.indexOf(driver),
      plate: driver.plate,
      driverName: driver.name,
      plannedDate: today,
    });
  } else if (trip.status === 'planned') {
    await startTrip(trip.id, { locationAvailable: driver.sharesLocation }, member.api);
  } else if (stop) {
    await visitStop(member, trip, stop, trip.lastPosition ?? dispatch.depot);
  } else {
    await finishTrip(trip.id, member.api);
  }
}

async function runDriver(
  dispatch: Dispatch,
  driver: SimulatedDriver,
  member: Member,
): Promise<never> {
  for (;;) {
    await advanceDriver(dispatch, driver, member).catch((error) => {
      reportFailure(error);
      return waitForDuration(RETRY_DELAY_MS);
    });
    await waitForDuration(POSITION_INTERVAL_MS);
  }
}

/** A user of the demo can cause failures, for example by turning Transport off. */
function reportFailure(error: unknown): void {
  console.warn(`Truck simulator: ${error}`);
}

async function startDrivers(basePort: number): Promise<void> {
  const { member, company } = await signInToCompany(basePort, DISPATCHER);
  const dispatch = await buildDispatch(member, company.timeZone);
  const plannedDate = dispatch.getToday();
  const { items } = await listTrips({ status: 'planned', plannedDate, limit: 200 }, member.api);
  if (!items.some(({ driverName }) => driverName === TEST_LOGIN_PLAN.driverName)) {
    await dispatch.planTrip({ ...TEST_LOGIN_PLAN, plannedDate }).catch(reportFailure);
  }
  for (const driver of SIMULATED_DRIVERS) {
    await signInToCompany(basePort, driver).then(
      (account) => void runDriver(dispatch, driver, account.member),
      reportFailure,
    );
  }
}

/** The depot is where the earliest seeded track begins. */
async function buildDispatch({ api }: Member, timeZone: string): Promise<Dispatch> {
  const { items } = await listTrips(
    { status: 'completed', search: SIMULATED_DRIVERS[0]?.name, limit: 1 },
    api,
  );
  const depot = items[0] && (await getTripTrack(items[0].id, api)).points[0];
  if (!depot) {
    throw new Error('the demo company has no completed trip with a track');
  }
  return {
    depot,
    planTrip: await createTripPlanner(depot, api),
    getToday: () => new Date().toLocaleDateString('sv-SE', { timeZone }),
  };
}

/** Also leaves the `driver` test login a planned trip for today. Never rejects. */
export function startTruckSimulator(basePort: number): Promise<void> {
  return startDrivers(basePort).catch(reportFailure);
}
