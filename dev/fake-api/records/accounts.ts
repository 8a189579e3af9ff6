import { type Company, Module, Permission, type Role, type User } from '@/core/api';

export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const COMPANY_ID = '00000000-0000-4000-8000-000000000002';
export const MEMBERSHIP_ID = '00000000-0000-4000-8000-000000000003';

const ADMIN_ONLY: Permission[] = ['manage_members', 'manage_modules', 'read_audit'];

/** Sample responses for a company with every module enabled. */
const SAMPLE_PERMISSIONS: Record<Role, Permission[]> = {
  admin: Object.values(Permission),
  manager: Object.values(Permission).filter((permission) => !ADMIN_ONLY.includes(permission)),
  field: [
    'read_company',
    'read_dashboard',
    'read_directory',
    'use_vineyard',
    'use_tasks',
    'read_devices',
    'use_messages',
  ],
  driver: ['read_company', 'use_trips', 'use_messages'],
  web: ['read_company', 'manage_website'],
};

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: USER_ID,
    authSubject: 'email:marta@example.com',
    email: 'marta@example.com',
    displayName: 'Marta Costa',
    locale: 'en',
    createdAt: 0,
    ...fields,
  };
}

export function buildCompany({ role = 'admin', ...fields }: Partial<Company> = {}): Company {
  return {
    id: COMPANY_ID,
    name: 'Quinta do Vale',
    sector: 'agriculture',
    country: 'PT',
    timeZone: 'UTC',
    modules: Object.values(Module),
    createdAt: 0,
    membershipId: MEMBERSHIP_ID,
    role,
    permissions: SAMPLE_PERMISSIONS[role],
    ...fields,
  };
}
