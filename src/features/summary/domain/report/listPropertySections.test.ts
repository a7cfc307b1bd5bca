import { createReportContext } from '@test/factories/createReportContext';
import { createFigureScope, createFigureSource, RENTAL_FOLDER } from '@test/factories/figures';
import { createFiledReceipt, createFolder } from '@test/factories/records';

import { listPropertySections } from './listPropertySections';

const SECOND_PROPERTY = createFolder({ name: 'Am Hang 3', area: 'rental', sortIndex: 1 });
const VACANT_PROPERTY = createFolder({ name: 'Seestraße 8', area: 'rental', sortIndex: 2 });
const SOURCE = createFigureSource({
  folders: [SECOND_PROPERTY, VACANT_PROPERTY, RENTAL_FOLDER],
  receipts: [
    createFiledReceipt(RENTAL_FOLDER, { direction: 'income', grossAmount: 98_000 }),
    createFiledReceipt(RENTAL_FOLDER, { grossAmount: 11_800, category: 'repairs' }),
    createFiledReceipt(SECOND_PROPERTY, { grossAmount: 39_270, category: 'repairs' }),
  ],
});
const RENTAL_CONTEXT = createReportContext(SOURCE, createFigureScope({ area: 'rental' }));

it('has the income, costs and result of each property', () => {
  const sections = listPropertySections(RENTAL_CONTEXT);

  expect(sections.filter(({ kind }) => kind === 'amounts')).toMatchObject([
    {
      title: { text: 'Lindenweg 12' },
      lines: [{ amount: 98_000 }, { amount: 11_800 }, { amount: 86_200 }],
    },
    {
      title: { text: 'Am Hang 3' },
      lines: [{ amount: 0 }, { amount: 39_270 }, { amount: -39_270 }],
    },
  ]);
});

it('omits a property without receipts', () => {
  const sections = listPropertySections(RENTAL_CONTEXT);

  expect(sections.map(({ title }) => title.text)).not.toContain('Seestraße 8');
});

it('splits the costs of a category between the properties', () => {
  const sections = listPropertySections(RENTAL_CONTEXT);

  expect(sections.filter(({ kind }) => kind === 'categories')).toMatchObject([
    {
      title: { text: 'Lindenweg 12 · Expenses' },
      lines: [{ label: { text: 'Repairs' }, amount: 11_800 }],
    },
    {
      title: { text: 'Am Hang 3 · Expenses' },
      lines: [{ label: { text: 'Repairs' }, amount: 39_270 }],
    },
  ]);
});

it('has no category section for a single property', () => {
  const scope = createFigureScope({ area: 'rental', folderIds: [RENTAL_FOLDER.id] });

  const sections = listPropertySections(createReportContext(SOURCE, scope));

  expect(sections.map(({ kind }) => kind)).toEqual(['amounts']);
});
