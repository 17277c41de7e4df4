import { screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { buildUser } from '../../../../dev/inMemoryServer/records';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';

let adapters, controls;

beforeEach(async () => {
  ({ adapters, controls } = await renderApp(
    new InMemoryServer({ user: buildUser({ role: 'admin' }), sites: [] }),
  ));
  await pressButton('Create site');
});

function setCurrentFix(accuracyM: number) {
  jest
    .spyOn(adapters.geolocation, 'getCurrentFix')
    .mockResolvedValue({ lat: 30.64123456, lng: 119.7, accuracyM });
}

test('Use current position fills in the coordinates', async () => {
  setCurrentFix(8);

  await pressButton('Use current position');

  expect(await screen.findByDisplayValue('30.641235')).toBe(screen.getByLabelText('Latitude'));
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('119.700000');
});

test('an inaccurate position states its accuracy', async () => {
  setCurrentFix(120);

  await pressButton('Use current position');

  expect(await screen.findByText(/only accurate to about 120 m/)).toBeOnTheScreen();
});

test('a denied permission offers the settings', async () => {
  controls.location.setPermissionOutcome('denied');

  await pressButton('Use current position');
  await pressButton(/Open settings/);

  expect(controls.location.getOpenSettingsCount()).toBe(1);
});
