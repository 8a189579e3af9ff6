import { randomUUID } from 'node:crypto';

import { COMPANY_ID } from './accounts';

/** The fields that every company record has. */
export function buildIdentity() {
  return { id: randomUUID(), companyId: COMPANY_ID, createdAt: Date.now() };
}

/** Returns the date `dayCount` days from now in UTC, the time zone of the sample company. */
export function getRelativeDate(dayCount: number): string {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString().slice(0, 10);
}
