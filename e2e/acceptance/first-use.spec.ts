import { inviteMember } from '@/core/api';
import { registerCompany, signIn, takeMail, takeSignInCode } from '@dev/services/accounts';

import { BASE_PORT } from '../support/environment';
import {
  expect,
  generatePerson,
  getButton,
  getField,
  getVisibleText,
  openFromMenu,
  signInWithCode,
  test,
} from '../support/fixtures';

async function takeLink(email: string, path: string): Promise<string> {
  return /http\S+/.exec((await takeMail(BASE_PORT, email, path)).text)![0];
}

test('a new user sets up a company, and a second device sees a task turn done', async ({
  page,
  browser,
}) => {
  const person = generatePerson('admin');
  const doneCheckbox = { name: 'Done: Pruning · North Slope' };

  await test.step('sign in and create the company', async () => {
    await page.goto('/');
    await signInWithCode(page, person);
    await getButton(page, 'Create company').click();
    await getField(page, 'Company name').fill('Test Agro');
    await getButton(page, 'Create company').click();
    await expect(getButton(page, /^0\s*Open tasks/)).toBeVisible();
  });

  await test.step('add a plot', async () => {
    await page.getByRole('tab', { name: 'Vineyard' }).click();
    await getButton(page, 'Add a plot').click();
    await getField(page, 'Name').fill('North Slope');
    await getField(page, 'Area').fill('2,5');
    await getButton(page, 'Drop a pin').click();
    await page.getByRole('img', { name: /Tap to place the plot/ }).click();
    await getButton(page, 'Done').click();
    await getButton(page, 'Save').click();
    await expect(getButton(page, /North Slope.*2\.5 ha/)).toBeVisible();
  });

  await test.step('add a task', async () => {
    await openFromMenu(page, 'Tasks');
    await getButton(page, 'Add a task').click();
    await page.getByRole('checkbox', { name: 'Pruning' }).click();
    await getButton(page, /^Plot/).click();
    await page.getByRole('checkbox', { name: 'North Slope' }).click();
    await getButton(page, 'Done').click();
    await getButton(page, 'Save').click();
  });

  const secondDevice = await (await browser.newContext()).newPage();
  await test.step('open the task list on a second device', async () => {
    await secondDevice.goto('/tasks');
    await getField(secondDevice, 'E-mail').fill(person.email);
    await getButton(secondDevice, 'Send code').click();
    await getField(secondDevice, '6-digit code').fill(
      await takeSignInCode(BASE_PORT, person.email),
    );
    await expect(secondDevice.getByRole('checkbox', doneCheckbox)).not.toBeChecked();
  });

  await page.getByRole('checkbox', doneCheckbox).click();

  await expect(secondDevice.getByRole('checkbox', doneCheckbox)).toBeChecked();
  await secondDevice.context().close();
});

test('the link in the e-mail signs the user in', async ({ page }) => {
  const { email } = generatePerson('admin');
  await page.goto('/');
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send code').click();

  await page.goto(await takeLink(email, '/links/sign-in'));
  await page.getByRole('link', { name: 'Open Headland' }).click();

  await expect(getVisibleText(page, 'What’s your name?')).toBeVisible();
});

test('an invitation link takes a signed-in user into the company', async ({
  admin,
  openDevice,
}) => {
  const inviter = await registerCompany(await signIn(BASE_PORT, generatePerson('admin')), {
    name: 'Second Estate',
    sector: 'agriculture',
    country: 'ES',
  });
  await inviteMember({ email: admin.user.email, role: 'field' }, inviter.api);

  const page = await openDevice(admin, await takeLink(admin.user.email, '/links/invitation'));
  await page.getByRole('link', { name: 'Open Headland' }).click();

  await expect(getButton(page, 'Second Estate')).toBeVisible();
});
