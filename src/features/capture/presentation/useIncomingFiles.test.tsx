import { screen } from '@testing-library/react-native';

import { createIncomingFile } from '@test/factories/createIncomingFile';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';
import { openTestServices } from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';

async function queueSharedFile(services: FakeServices): Promise<FakeServices> {
  services.incomingFileSource.receiveFiles([await createIncomingFile(services)]);
  return services;
}

it('opens a shared file from its toast', async () => {
  await renderApp(await queueSharedFile(await openTestServices()));

  await pressControl('button', 'Review');

  expect(await screen.findByLabelText('Total')).toBeOnTheScreen();
});

it('confirms a file that is shared before onboarding, without offering a review', async () => {
  await renderApp(await queueSharedFile(createFakeServices()));

  expect(await screen.findByRole('alert', { name: '1 receipt added' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Review' })).not.toBeOnTheScreen();
});

it('adds a shared file on Retry after the disk was full', async () => {
  const services = await queueSharedFile(await openTestServices());
  services.fileSystem.freeByteCount = 0;
  await renderApp(services);
  await screen.findByRole('heading', { name: 'Your storage is full' });

  services.fileSystem.freeByteCount = 100_000_000;
  await pressControl('button', 'Retry');

  expect(await screen.findByRole('alert', { name: '1 receipt added' })).toBeOnTheScreen();
});

it('reports an unreadable file whose name is unknown', async () => {
  const services = await openTestServices();
  await renderApp(services);

  services.incomingFileSource.receiveFiles([], ['']);

  expect(await screen.findByText('A shared file')).toBeOnTheScreen();
});
