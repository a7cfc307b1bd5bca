import type { Trip } from '@/core/records/trip';
import type { FigureSource } from '@/features/summary/domain/figureSource';
import {
  BUSINESS_FOLDER,
  createFigureSource,
  PRIVATE_FOLDER,
  RENTAL_FOLDER,
} from '@test/factories/figures';
import { createFolder, createTrip } from '@test/factories/records';

import { createExportContent } from './exportContent';
import { listDefaultFolderIds } from './exportSelection';

function listExportedTrips(records: Partial<FigureSource>): Trip[] {
  const source = createFigureSource(records);
  return createExportContent(source, {
    format: 'zip',
    period: { type: 'year', year: 2026 },
    folderIds: listDefaultFolderIds(source),
    csvDialect: 'comma',
    hasImages: false,
  }).trips;
}

describe('createExportContent with the default folders', () => {
  it('omits the private trips of a user without a private folder', () => {
    const trips = listExportedTrips({
      folders: [BUSINESS_FOLDER],
      trips: [createTrip({ area: 'business' }), createTrip({ area: 'private' })],
    });

    expect(trips).toMatchObject([{ area: 'business' }]);
  });

  it('includes a rental trip whose folder another device has deleted', () => {
    const deletedFolder = createFolder({ area: 'rental', deletedAt: 1 });

    const trips = listExportedTrips({
      folders: [PRIVATE_FOLDER, RENTAL_FOLDER, deletedFolder],
      trips: [createTrip({ area: 'rental', folderId: deletedFolder.id })],
    });

    expect(trips).toMatchObject([{ area: 'rental' }]);
  });
});
