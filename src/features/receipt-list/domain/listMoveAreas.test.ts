import { createFiledReceipt, createFolder, createReceipt } from '@test/factories/records';

import { listMoveAreas } from './listMoveAreas';

describe('listMoveAreas', () => {
  it('offers every area for an inbox receipt that is suggested as private', () => {
    const receipts = [createReceipt({ area: 'private' })];

    expect(listMoveAreas(receipts)).toEqual(['business', 'private', 'rental']);
  });

  it('omits rental if one of the receipts is filed as private', () => {
    const receipts = [
      createFiledReceipt(createFolder({ area: 'business' })),
      createFiledReceipt(createFolder({ area: 'private' })),
    ];

    expect(listMoveAreas(receipts)).toEqual(['business', 'private']);
  });
});
