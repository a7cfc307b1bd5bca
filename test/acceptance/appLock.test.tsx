import { act, screen } from '@testing-library/react-native';

import { openTestServices } from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';
import { sendToBackground } from '@test/support/sendToBackground';

it('keeps the content hidden if the prompt is cancelled after 60 s in the background', async () => {
  const services = await openTestServices();
  await renderApp(services);
  await pressControl('tab', /Settings/);
  await pressControl('switch', 'App lock');
  await screen.findByRole('switch', { name: 'App lock', checked: true });
  jest.spyOn(services.deviceAuthenticator, 'authenticateUser').mockResolvedValue('rejected');

  act(() => sendToBackground(services, 61_000));

  expect(await screen.findByRole('heading', { name: 'Bonfolio is locked' })).toBeOnTheScreen();
  expect(screen.queryByText('Settings')).not.toBeOnTheScreen();
});
