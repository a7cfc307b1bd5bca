import { screen, userEvent } from '@testing-library/react-native';

import { openTestServices } from '@test/support/openTestServices';
import { renderApp } from '@test/support/screens/renderApp';

it('asks for an update when the data is from a newer version', async () => {
  const services = await openTestServices();
  await services.keyValueStorage.multiSet([['schemaVersion', '99']]);

  await renderApp(services);

  expect(screen.getByText('Update Bonfolio')).toBeOnTheScreen();
});

it('opens the app when a retry follows a failed read', async () => {
  const services = await openTestServices();
  jest.spyOn(services.keyValueStorage, 'getAllKeys').mockRejectedValueOnce(new Error('IOERR'));
  await renderApp(services);

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('shows a recovery screen after a render error', async () => {
  const services = await openTestServices();
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(services.clock, 'getTimestamp').mockImplementation(() => {
    throw new Error('Injected render error');
  });

  await renderApp(services);

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
