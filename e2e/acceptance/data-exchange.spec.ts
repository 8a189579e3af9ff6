import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createCustomer, createPlot, listCustomers, listPlots, listVehicles } from '@/core/api';
import {
  CUSTOMERS_FILE,
  PLOTS_FILE,
  type SampleFile,
  VEHICLES_FILE,
} from '@dev/fake-api/records/data-exchange';

import { expect, getButton, getVisibleText, openFromMenu, test } from '../support/fixtures';

async function chooseFile(page: Page, file: SampleFile): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await chooser).setFiles(file);
}

async function answerQuestion(page: Page, answer: RegExp): Promise<void> {
  await page.getByRole('radio', { name: answer }).first().click();
  await getButton(page, 'Continue').click();
}

async function confirmColumns(page: Page): Promise<void> {
  await expect(getVisibleText(page, 'Check the columns')).toBeVisible();
  await getButton(page, 'Continue').click();
}

test('a messy CSV imports its valid rows and names the invalid one', async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice(admin, '/customers');
  await getButton(page, 'Import from a file').click();
  await chooseFile(page, CUSTOMERS_FILE);
  await answerQuestion(page, /Western European/);
  await confirmColumns(page);

  await expect(getVisibleText(page, 'Row 7 · E-mail')).toBeVisible();
  await getButton(page, 'Import 3, leave out 1').click();
  await getButton(page, 'View customers').click();

  await expect(getVisibleText(page, 'Bodegas Muñoz')).toBeVisible();
  expect((await listCustomers({}, admin.api)).items).toMatchObject([
    { name: 'Adega São João' },
    { name: 'Bodegas Muñoz', taxId: '00123456' },
    { name: 'Vinhos do Cais' },
  ]);
});

test('an ambiguous date is stored as the user answers', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, '/data/import/vehicles');
  await chooseFile(page, VEHICLES_FILE);
  await confirmColumns(page);
  await answerQuestion(page, /Day first/);
  await getButton(page, 'Import 1 vehicle').click();

  await expect(getVisibleText(page, '1 vehicle imported')).toBeVisible();
  expect((await listVehicles({}, admin.api)).items).toMatchObject([
    { inspectionExpiryDate: '2030-05-04' },
  ]);
});

test('a GeoJSON file imports once, and a second import adds nothing', async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice(admin, '/plots');
  await getButton(page, 'Import from a file').click();
  await chooseFile(page, PLOTS_FILE);
  await confirmColumns(page);
  await expect(page.getByLabel('Map of the plots in the file')).toBeVisible();
  await getButton(page, 'Import 3 plots').click();

  await getButton(page, 'Import another file').click();
  await chooseFile(page, PLOTS_FILE);
  await confirmColumns(page);

  await expect(getVisibleText(page, 'Nothing new to import')).toBeVisible();
  expect((await listPlots({}, admin.api)).items).toHaveLength(3);
});

test('an export holds the customers that the search matches', async ({ admin, openDevice }) => {
  await createCustomer({ name: 'Adega São João' }, admin.api);
  await createCustomer({ name: 'Vinhos do Cais' }, admin.api);
  const page = await openDevice(admin, '/customers');
  await page.getByRole('searchbox').fill('adega');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Export').click();
  await page.getByRole('radio', { name: /^CSV/ }).click();

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Share file').click();
  const download = await downloadEvent;

  const [, ...rows] = (await readFile(await download.path(), 'utf8')).trim().split('\n');
  expect(download.suggestedFilename()).toMatch(/^customers-[\d-]+\.csv$/);
  expect(rows).toEqual([expect.stringContaining('Adega São João')]);
});

test('the season report prints a plot’s name as text', async ({ admin, openDevice }) => {
  const name = '<b>North</b> Slope';
  await createPlot({ name, variety: 'Syrah', areaHa: 2.5, lat: 41.16, lon: -7.55 }, admin.api);
  const page = await openDevice(admin);
  await openFromMenu(page, 'Reports');
  await getButton(page, /^Vineyard season/).click();
  await expect(getVisibleText(page, 'Syrah · 2.5 ha')).toBeVisible();

  await getButton(page, 'Share PDF').click();

  await expect(page.frameLocator('#print-frame').locator('td strong')).toHaveText(name);
});
