import { screen, userEvent } from '@testing-library/react-native';

import { createTrip } from '@test/factories/records';
import { openTestServices } from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';

it('adds the allowance of 42 km at 0.30 to the year total', async () => {
  const earlierTrip = createTrip({ date: '2026-03-02', distance: '100', allowance: 3000 });
  await renderApp(await openTestServices({ trips: [earlierTrip] }));
  await pressControl('tab', /Mileage/);
  await pressControl('button', 'Add trip');

  await userEvent.type(screen.getByLabelText('Distance'), '42');
  expect(screen.getByText('42 km × €0.30')).toBeOnTheScreen();
  expect(screen.getByText('€12.60')).toBeOnTheScreen();

  await pressControl('button', 'Save trip');
  expect(await screen.findByText('€42.60')).toBeOnTheScreen();
  expect(screen.getByText('142 km')).toBeOnTheScreen();
});
