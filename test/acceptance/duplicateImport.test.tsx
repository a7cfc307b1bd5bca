import { screen } from '@testing-library/react-native';

import { createPickedFile } from '@test/factories/createPickedFile';
import { createPdfBytes } from '@test/factories/documentBytes';
import { openTestServices, type TestServices } from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';

async function importAndSave(services: TestServices, bytes: Uint8Array): Promise<void> {
  const file = await createPickedFile(services, 'invoice.pdf', bytes);
  jest.spyOn(services.filePicker, 'pickDocuments').mockResolvedValue([file]);
  await pressControl('button', 'Add receipt');
  await pressControl('button', /^Import file/);
  await pressControl('button', 'Save');
}

it('warns of a possible duplicate when the same PDF is saved a second time', async () => {
  const services = await openTestServices();
  const bytes = await createPdfBytes('Dachbau Wendt\n12.12.2026\nSumme 392,70');
  await renderApp(services);
  await importAndSave(services, bytes);
  await screen.findByText('Saved to your Inbox');

  await importAndSave(services, bytes);

  expect(await screen.findByRole('heading', { name: 'Possible duplicate' })).toBeOnTheScreen();
});
