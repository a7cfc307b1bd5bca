import { BUSINESS_FOLDER, createFigureSource } from '@test/factories/figures';
import { createTrip } from '@test/factories/records';

import { createExportContent } from './exportContent';
import { listDefaultFolderIds } from './exportSelection';

it('omits private trips from the default selection of a user without a private folder', () => {
  const source = createFigureSource({
    folders: [BUSINESS_FOLDER],
    trips: [createTrip({ area: 'business' }), createTrip({ area: 'private' })],
  });

  const { trips } = createExportContent(source, {
    format: 'zip',
    period: { type: 'year', year: 2026 },
    folderIds: listDefaultFolderIds(source),
    csvDialect: 'comma',
    includesImages: false,
  });

  expect(trips).toMatchObject([{ area: 'business' }]);
});
