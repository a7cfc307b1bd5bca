import { createJpegBytes } from '@test/factories/documentBytes';
import { createReceipt } from '@test/factories/records';
import { storeOriginal } from '@test/factories/storeOriginal';
import { openTestServices } from '@test/support/openTestServices';

import { shareOriginal } from './shareOriginal';

describe('shareOriginal', () => {
  it('shares a copy with a readable, percent-encoded name', async () => {
    const shareFile = jest.fn();
    const services = await openTestServices({}, { shareSheet: { shareFile } });
    const file = await storeOriginal(services, createJpegBytes('Total 23,80'));

    await shareOriginal(services, createReceipt({ ...file, merchant: 'Café 24/7' }));

    expect(shareFile).toHaveBeenCalledWith(
      expect.stringContaining('/2026-08-16_Caf%C3%A9-24-7_23.80.jpg'),
      'image/jpeg',
    );
  });

  it('reports a file that is not on this device', async () => {
    const receipt = createReceipt({ fileHash: 'a'.repeat(64), fileType: 'pdf' });

    expect(await shareOriginal(await openTestServices(), receipt)).toEqual({ kind: 'fileMissing' });
  });
});
