import { cancelTrip, createDriver, createStopReport, createVehicle } from '@/core/api';
import { addDays, toUtcMidnight } from '@/core/format/calendar-date';

import type { DemoEstate } from './estate';
import { DISPATCHER, SIMULATED_DRIVERS, TEST_LOGIN_PLATE, VEHICLES } from './transport-fleet';
import { replayTrip } from './transport-history';
import { createTripPlanner, TEST_LOGIN_PLAN, type TripPlanner } from './transport-routes';
import { addMember, type Member } from '../services/accounts';

const MINUTE_MS = 60_000;
const HISTORY_DAYS = [-6, -3, -1];

interface DemoDriver {
  member: Member;
  plate: string;
  sharesLocation: boolean;
}

/** Returns an instant that is in the working day at both demo sites. */
function getAfternoon(date: string): number {
  return toUtcMidnight(date) + 15 * 60 * MINUTE_MS;
}

function getAssignment({ member, plate }: DemoDriver) {
  return { plate, driverName: member.user.displayName };
}

async function seedFleet({ today, members }: DemoEstate, driverMembers: Member[]): Promise<void> {
  const { api } = members.manager;
  await Promise.all([
    ...VEHICLES.map(({ inspectionInDays, ...vehicle }) =>
      createVehicle({ ...vehicle, inspectionExpiryDate: addDays(today, inspectionInDays) }, api),
    ),
    ...driverMembers.map(({ membershipId, user }, index) =>
      createDriver(
        {
          membershipId,
          name: user.displayName,
          phone: `+351 910 000 ${214 + index * 37}`,
          licenceNo: `VR-${482_113 + index * 7919}`,
          licenceExpiryDate: addDays(today, 24 + index * 240),
        },
        api,
      ),
    ),
  ]);
}

async function seedHistory(
  { today, site }: DemoEstate,
  planTrip: TripPlanner,
  driver: DemoDriver,
  driverIndex: number,
): Promise<void> {
  const failReasons: Record<string, string> = { '0 -1': 'Gate closed', '2 -3': 'Goods refused' };
  for (const dayOffset of HISTORY_DAYS) {
    const plannedDate = addDays(today, dayOffset);
    await replayTrip(
      await planTrip({
        ...getAssignment(driver),
        routeIndex: driverIndex - dayOffset,
        plannedDate,
      }),
      {
        driver: driver.member,
        depot: site,
        endAt: getAfternoon(plannedDate) + driverIndex * 23 * MINUTE_MS,
        failReason: failReasons[`${driverIndex} ${dayOffset}`],
      },
    );
  }
}

/** A trip that was cancelled while its driver, without signal, delivered it. */
async function seedStopReport(
  { today, members }: DemoEstate,
  planTrip: TripPlanner,
  driver: DemoDriver,
): Promise<void> {
  const plannedDate = addDays(today, -2);
  const trip = await planTrip({ ...getAssignment(driver), routeIndex: 2, plannedDate });
  await cancelTrip(trip.id, members.manager.api);
  const results = trip.stops.map(({ id }, index) => ({
    stopId: id,
    status: 'delivered' as const,
    completedAt: getAfternoon(plannedDate) + (index + 1) * 41 * MINUTE_MS,
  }));
  await createStopReport(
    { tripId: trip.id, refusalCode: 'trip_cancelled', results },
    driver.member.api,
  );
}

export async function seedTransport(estate: DemoEstate): Promise<void> {
  const { basePort, today, site, members } = estate;
  const dispatcher = await addMember(basePort, members.admin, DISPATCHER, 'manager');
  const simulatedDrivers: DemoDriver[] = await Promise.all(
    SIMULATED_DRIVERS.map(async (person) => ({
      ...person,
      member: await addMember(basePort, members.admin, person, 'driver'),
    })),
  );
  const drivers = [
    ...simulatedDrivers,
    { member: members.driver, plate: TEST_LOGIN_PLATE, sharesLocation: true },
  ];
  await seedFleet(estate, [...drivers.map(({ member }) => member), members.manager]);

  const planTrip = await createTripPlanner(site, dispatcher.api);
  await Promise.all([
    ...drivers.map((driver, index) => seedHistory(estate, planTrip, driver, index)),
    ...simulatedDrivers.slice(-1).map((driver) => seedStopReport(estate, planTrip, driver)),
  ]);
  for (const [routeIndex, driver] of simulatedDrivers.entries()) {
    await replayTrip(await planTrip({ ...getAssignment(driver), routeIndex, plannedDate: today }), {
      driver: driver.member,
      depot: site,
      endAt: Date.now(),
      visitedStopCount: 1 + (routeIndex % 2),
      sharesLocation: driver.sharesLocation,
    });
  }
  await planTrip({ ...TEST_LOGIN_PLAN, plannedDate: today });
  await planTrip({
    ...TEST_LOGIN_PLAN,
    routeIndex: 3,
    plannedDate: addDays(today, 1),
    plannedStartTime: '08:00',
    plannedEndTime: '12:30',
    note: 'Bring back the empty pallets from Amarante.',
  });
}
