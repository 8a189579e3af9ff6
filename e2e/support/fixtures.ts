import { randomUUID } from 'node:crypto';

import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Locator,
  type Page,
  type Route,
  test as base,
} from '@playwright/test';

import { listCompanies, type Role } from '@/core/api';
import { DEMO_PEOPLE } from '@dev/demo/people';
import {
  addMember,
  type Member,
  type Person,
  registerCompany,
  signIn,
  takeSignInCode,
} from '@dev/services/accounts';

import { BASE_PORT, PREVIEW_URL } from './environment';

export { expect };

interface Fixtures {
  /** The administrator of a new, empty company. */
  admin: Member;
  createMember(role: Role): Promise<Member>;
  /** Opens `path` on a new device on which `member` is signed in. */
  openDevice(member: Member, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

export function generatePerson(role: Role): Person {
  return { email: `${role}-${randomUUID().slice(0, 8)}@example.com`, name: DEMO_PEOPLE[role].name };
}

async function buildStorageState({ token, user, companyId, api }: Member) {
  const companyState = {
    userId: user.id,
    companies: (await listCompanies({}, api)).items,
    selectedCompanyId: companyId,
  };
  const localStorage = [
    { name: 'secure:session', value: JSON.stringify({ session: { token, user } }) },
    { name: 'companies', value: JSON.stringify({ version: 1, state: companyState }) },
  ];
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

export const test = base.extend<Fixtures>({
  async admin({ timezoneId }, provide) {
    const account = await signIn(BASE_PORT, generatePerson('admin'));
    await provide(
      await registerCompany(account, {
        name: 'Test Agro',
        sector: 'agriculture',
        country: 'PT',
        timeZone: timezoneId,
      }),
    );
  },
  async createMember({ admin }, provide) {
    await provide((role) => addMember(BASE_PORT, admin, generatePerson(role), role));
  },
  async openDevice({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (member, path = '/', options) => {
      const context = await browser.newContext({
        storageState: await buildStorageState(member),
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Ignores the screens that stay mounted beneath the current one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

/** Answers an intercepted request with the headers by which the app recognizes the server. */
export function respondAsServer(route: Route, status: number, json: object): Promise<void> {
  const headers = {
    'access-control-allow-origin': '*',
    'access-control-expose-headers': 'x-request-id',
    'x-request-id': randomUUID(),
  };
  return route.fulfill({ status, json, headers });
}

export async function openFromMenu(page: Page, name: string): Promise<void> {
  await getButton(page, 'Open menu').click();
  await page.getByRole('link', { name, exact: true }).click();
}

export async function signInWithCode(page: Page, { email, name }: Person): Promise<void> {
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send code').click();
  await getField(page, '6-digit code').fill(await takeSignInCode(BASE_PORT, email));
  await getField(page, 'Your name').fill(name);
  await getButton(page, 'Continue').click();
}
