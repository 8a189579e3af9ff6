import { createPhenologyRecord, listPhenologyRecords, listPlots, listTasks } from '@/core/api';
import { addDays } from '@/core/format/calendar-date';
import type { Member } from '@dev/services/accounts';

import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';
import { createPlotWithWeather, tapMap } from '../support/vineyard';

// The plots lie on the prime meridian, where the weather stand-in uses UTC.
test.use({ timezoneId: 'UTC' });

const today = new Date().toISOString().slice(0, 10);
const runningSeason = { seasonStart: addDays(today, -60) };

function recordStage(member: Member, plotId: string, bbch: number) {
  return createPhenologyRecord({ plotId, bbch, date: addDays(today, -1), percent: 50 }, member.api);
}

test('season GDD of the days 20/8 and 14/4 is 4.0', async ({ admin, openDevice }) => {
  const seasonStart = addDays(today, -2);
  const days = [
    { date: seasonStart, tMax: 20, tMin: 8 },
    { date: addDays(today, -1), tMax: 14, tMin: 4 },
  ];
  await createPlotWithWeather(admin, days, { seasonStart });
  const page = await openDevice(admin, '/plots');

  await getButton(page, /^North Slope/).click();
  await getButton(page, 'Analysis').click();

  await expect(page.getByRole('radio', { name: 'Season' })).toBeChecked();
  await expect(getVisibleText(page, '4.0')).toBeVisible();
});

test('recording BBCH 19 after 53 asks first and then adds the record', async ({
  admin,
  openDevice,
}) => {
  const plot = await createPlotWithWeather(admin, [], runningSeason);
  await recordStage(admin, plot.id, 53);
  const page = await openDevice(admin, `/plots/${plot.id}`);
  const listStages = async () =>
    (await listPhenologyRecords({ plotId: plot.id }, admin.api)).items.map(({ bbch }) => bbch);

  await getButton(page, 'Record stage').click();
  await page.getByRole('checkbox', { name: 'Leaves' }).click();
  await page.getByRole('radio', { name: /9 or more leaves/ }).click();
  await getButton(page, 'Save record').click();

  const confirmation = page.getByRole('alertdialog', { name: 'Record a lower stage?' });
  await expect(confirmation).toContainText('53 · Clusters visible');
  expect(await listStages()).toEqual([53]);

  await confirmation.getByRole('button', { name: 'Save record' }).click();

  await expect.poll(listStages).toEqual([19, 53]);
  await expect(getButton(page, /9 or more leaves/)).toBeVisible();
});

test('a stage recorded offline reaches the plot list of another device', async ({
  admin,
  createMember,
  openDevice,
}) => {
  const plot = await createPlotWithWeather(admin, [], runningSeason);
  await recordStage(admin, plot.id, 79);
  const office = await openDevice(admin, '/plots');
  const field = await openDevice(await createMember('field'), '/plots');
  await expect(getVisibleText(office, '79 · Berries touching')).toBeVisible();
  await expect(getVisibleText(field, '79 · Berries touching')).toBeVisible();

  await field.context().setOffline(true);
  await getButton(field, /^North Slope/).click();
  await getButton(field, 'Record stage').click();
  await getButton(field, 'Save record').click();
  await expect(getButton(field, /^81\s*Ripening begins\s*Not sent yet/)).toBeVisible();
  await field.context().setOffline(false);

  await expect(getVisibleText(office, '81 · Ripening begins')).toBeVisible();
});

test('a drawn outline is saved with its area', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, '/plots/form', {
    geolocation: { latitude: 41.18, longitude: -7.54 },
    permissions: ['geolocation'],
  });
  const liveArea = getVisibleText(page, /^[\d.]+ ha$/);
  const readArea = async () => parseFloat(await liveArea.innerText());
  await getField(page, 'Name').fill('River Terrace');
  await getButton(page, 'Use my location').click();
  await expect(getField(page, 'Latitude')).toHaveValue('41.18');

  await getButton(page, 'Draw outline').click();
  await tapMap(page, [
    [80, 100],
    [240, 100],
    [240, 260],
    [80, 260],
    [20, 180],
  ]);
  await getButton(page, 'Undo').click();
  const squareAreaHa = await readArea();

  await getButton(page, 'Corner 3').hover();
  await page.mouse.down();
  await page.mouse.move(280, 520, { steps: 8 });
  await page.mouse.up();
  await expect.poll(readArea).toBeGreaterThan(squareAreaHa);
  const drawnAreaHa = await readArea();

  await getButton(page, 'Done').click();
  await expect(getField(page, 'Area')).toHaveValue(String(drawnAreaHa));
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Plot saved')).toBeVisible();

  const [plot] = (await listPlots({}, admin.api)).items;
  expect(plot).toMatchObject({ name: 'River Terrace', areaHa: drawnAreaHa });
  expect(plot?.polygon).toHaveLength(5);
  expect(plot?.outlineAreaHa).toBeCloseTo(drawnAreaHa, 1);
});

test('one tap turns a spray window into a task', async ({ admin, openDevice }) => {
  const calmDays = [0, 1, 2, 3].map((offset) => ({
    date: addDays(today, offset),
    tMax: 20,
    tMin: 14,
  }));
  const plot = await createPlotWithWeather(admin, calmDays);
  const page = await openDevice(admin, `/plots/${plot.id}`);

  await getButton(page, 'Plan it').click();

  await expect(getButton(page, 'Planned')).toBeVisible();
  await expect
    .poll(async () => (await listTasks({}, admin.api)).items)
    .toMatchObject([{ type: 'spraying', plotId: plot.id }]);
});
