import type { Page } from '@playwright/test';

import type { Role } from '@/core/api';

import { API_URL, TABLET_VIEWPORT } from '../support/environment';
import { expect, test } from '../support/fixtures';

const FIELD_MENU = [
  'Dashboard',
  'Messages',
  'Vineyard plots',
  'Tasks',
  'Devices',
  'Spray register',
  'Harvest lots',
  'Reports',
  'Import & export',
];
const MANAGER_MENU = [
  ...FIELD_MENU,
  'Routes & trips',
  'Vehicles & drivers',
  'Customers',
  'Website',
];
const EXPECTED_MENUS: [Role, string[]][] = [
  ['admin', [...MANAGER_MENU, 'Users & roles', 'Modules', 'Audit log', 'Settings']],
  ['manager', [...MANAGER_MENU, 'Settings']],
  ['field', [...FIELD_MENU, 'Settings']],
  ['driver', ['Messages', 'Routes & trips', 'Settings']],
  ['web', ['Website', 'Settings']],
];

function getMenu(page: Page) {
  return page.getByRole('navigation').last();
}

for (const [role, expectedMenu] of EXPECTED_MENUS) {
  test(`the ${role} role opens its whole menu without a refused request`, async ({
    createMember,
    openDevice,
  }) => {
    const page = await openDevice(await createMember(role), 'about:blank', {
      viewport: TABLET_VIEWPORT,
    });
    const refusedUrls: string[] = [];
    page.on('response', (response) => {
      if (response.url().startsWith(API_URL) && response.status() >= 400) {
        refusedUrls.push(response.url());
      }
    });
    await page.goto('/');
    await expect(getMenu(page).getByRole('link')).toHaveCount(expectedMenu.length);

    for (const name of expectedMenu) {
      await getMenu(page).getByRole('link', { name, exact: true }).click();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    }

    expect(refusedUrls).toEqual([]);
  });
}
