import type { Role } from '@/core/api';

import type { Person } from '../services/accounts';

/** The test logins: one member of the demo estate for each role. */
export const DEMO_PEOPLE: Record<Role, Person> = {
  admin: { email: 'admin@headland.example', name: 'Marta Costa' },
  manager: { email: 'manager@headland.example', name: 'Elena Ruiz' },
  field: { email: 'field@headland.example', name: 'Rui Santos' },
  driver: { email: 'driver@headland.example', name: 'Nuno Alves' },
  web: { email: 'web@headland.example', name: 'Luís Pereira' },
};
