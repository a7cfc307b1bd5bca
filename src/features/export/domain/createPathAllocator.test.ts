import { createFiledReceipt, createFolder } from '@test/factories/records';

import { createPathAllocator } from './createPathAllocator';

function allocateDirectories(folderNames: string[]): (string | undefined)[] {
  const folders = folderNames.map((name) => createFolder({ name }));
  const allocatePath = createPathAllocator(folders);
  return folders.map((folder) => allocatePath(createFiledReceipt(folder), 'jpeg').split('/')[0]);
}

it('numbers file names that differ only in case', () => {
  const folder = createFolder({ name: 'Car' });
  const allocatePath = createPathAllocator([folder]);

  const paths = ['Taller 24/7', 'TALLER 24:7'].map((merchant) =>
    allocatePath(createFiledReceipt(folder, { merchant }), 'jpeg'),
  );

  expect(paths).toEqual([
    'Car/2026-08-16_Taller-24-7_23.80.jpg',
    'Car/2026-08-16_TALLER-24-7_23.80(2).jpg',
  ]);
});

it.each([
  [
    ['Taxes', 'taxes'],
    ['Taxes', 'taxes(2)'],
  ],
  [
    ['Straße', 'STRASSE'],
    ['Straße', 'STRASSE(2)'],
  ],
  [
    ['Café', 'Cafe\u0301'],
    ['Café', 'Café(2)'],
  ],
])('gives the folders %j separate directories', (folderNames, expectedNames) => {
  expect(allocateDirectories(folderNames)).toEqual(expectedNames);
});

it.each([
  ['../../etc', 'etc'],
  ['a\\b: "c"?', 'a-b-c'],
  ['100% #1', '100-1'],
  ['CON', 'CON_'],
  ['receipts.csv', 'receipts-csv'],
  ['🚗', 'business'],
])('names the directory of the folder %s %s', (folderName, expectedName) => {
  expect(allocateDirectories([folderName])).toEqual([expectedName]);
});
