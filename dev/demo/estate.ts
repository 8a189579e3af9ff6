import type { Role } from '@/core/api';

import { DEMO_PEOPLE } from './people';
import { addMember, type Member, registerCompany, signIn } from '../services/accounts';

const SITES = {
  north: {
    name: 'Quinta do Vale',
    country: 'PT',
    timeZone: 'Europe/Lisbon',
    lat: 41.185,
    lon: -7.545,
  },
  south: {
    name: 'Finca del Valle',
    country: 'AR',
    timeZone: 'America/Argentina/Mendoza',
    lat: -33.585,
    lon: -69.185,
  },
};

export interface DemoEstate {
  basePort: number;
  site: (typeof SITES)['north'];
  /** The current date at the site. */
  today: string;
  members: Record<Role, Member>;
}

/** Creates the company and its members, in the hemisphere whose vines are in season. */
export async function createEstate(basePort: number): Promise<DemoEstate> {
  const month = new Date().getMonth() + 1;
  const site = month >= 4 && month <= 9 ? SITES.north : SITES.south;
  const { name, country, timeZone } = site;
  const admin = await registerCompany(await signIn(basePort, DEMO_PEOPLE.admin), {
    name,
    country,
    timeZone,
    sector: 'agriculture',
  });
  const addRole = (role: Role) => addMember(basePort, admin, DEMO_PEOPLE[role], role);

  return {
    basePort,
    site,
    today: new Date().toLocaleDateString('sv-SE', { timeZone }),
    members: {
      admin,
      manager: await addRole('manager'),
      field: await addRole('field'),
      driver: await addRole('driver'),
      web: await addRole('web'),
    },
  };
}
