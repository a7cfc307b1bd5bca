import { screen } from '@testing-library/react-native';

import { createPickedFile } from '@test/factories/createPickedFile';
import { createJpegBytes } from '@test/factories/documentBytes';
import { openTestServices } from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';

it('shows the date, total and VAT of a scanned receipt in the editor', async () => {
  const services = await openTestServices();
  const bytes = createJpegBytes('16.08.26 Summe 23,80 MwSt 19%');
  const page = await createPickedFile(services, 'scan.jpg', bytes);
  jest.spyOn(services.documentScanner, 'scanPages').mockResolvedValue([page]);
  await renderApp(services);

  await pressControl('button', 'Add receipt');
  await pressControl('button', /^Scan with camera/);

  expect(await screen.findByRole('button', { name: 'Date, 16 Aug 2026' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Total')).toHaveDisplayValue('23.80');
  expect(screen.getByLabelText('VAT 19%')).toHaveDisplayValue('3.80');
});
