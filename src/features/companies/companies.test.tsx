import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { fillField, pressControl, TestApp } from '@tests/render-app';

const SWITCH_VALUE_PROP = Platform.OS === 'android' ? 'on' : 'value';

/** Queries by label, because Testing Library does not recognize Android's switch by role. */
async function setSwitch(name: string, value: boolean): Promise<void> {
  await fireEvent(await screen.findByLabelText(name), 'valueChange', value);
}

test('the company profile sends only the changed field', async () => {
  const app = new TestApp();
  await app.launch({ path: 'settings' });
  await pressControl(/Company profile/);

  await fillField('Company name', 'Quinta Nova');
  await pressControl('Save');

  await screen.findByText('Company saved');
  expect(app.api.listRequests('PATCH /companies/:id').map(({ body }) => body)).toEqual([
    { name: 'Quinta Nova' },
  ]);
});

test('a field worker has no company profile in Settings', async () => {
  await new TestApp({ role: 'field' }).launch({ path: 'settings' });

  await screen.findByText('Switch company');

  expect(screen.queryByText('Company profile')).not.toBeOnTheScreen();
});

test('enabling a module keeps one that another administrator enabled meanwhile', async () => {
  const app = new TestApp({ modules: ['vineyard'] });
  await app.launch({ path: 'modules' });
  app.api.respond('GET /companies/:id', () => ({
    ...app.companies[0],
    modules: ['vineyard', 'iot'],
  }));

  await setSwitch('Website', true);

  await screen.findByText('Website turned on');
  expect(app.companies[0]?.modules).toEqual(['vineyard', 'iot', 'website']);
});

test('Transport stays on while a trip is in progress', async () => {
  const app = new TestApp();
  app.api.refuse('PATCH /companies/:id', { status: 409, code: 'trip_in_progress' });
  await app.launch({ path: 'modules' });

  await setSwitch('Transport', false);
  await pressControl('Turn off');

  expect(await screen.findByText(/while a trip is in progress/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Transport')).toHaveProp(SWITCH_VALUE_PROP, true);
});
