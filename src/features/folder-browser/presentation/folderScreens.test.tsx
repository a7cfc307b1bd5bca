import { screen, userEvent } from '@testing-library/react-native';

import type { Receipt } from '@/core/records/receipt';
import { createFiledReceipt, createFolder } from '@test/factories/records';
import {
  openTestServices,
  reopenTestServices,
  type TestServices,
} from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';

const folder = createFolder({ name: 'Studio' });

async function openFolderList(receipts: Receipt[] = []): Promise<TestServices> {
  const services = await openTestServices({ folders: [folder], receipts });
  await renderApp(services);
  await pressControl('tab', /Folders/);
  return services;
}

async function openEditSheet(receipts: Receipt[] = []): Promise<void> {
  await openFolderList(receipts);
  await pressControl('button', /Studio/);
  await pressControl('button', 'Edit folder');
}

async function enterName(name: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText('Name'), name);
}

describe('New folder', () => {
  it('creates an income folder in the chosen area', async () => {
    const services = await openFolderList();
    await pressControl('button', 'New folder');

    await enterName('Rent');
    await pressControl('radio', 'Rental');
    await pressControl('switch', /Income folder/);
    await pressControl('button', 'Create folder');
    await screen.findByText('Folder created');

    const { database } = await reopenTestServices(services);
    expect(database.folders.getRecords()).toContainEqual(
      expect.objectContaining({ name: 'Rent', area: 'rental', defaultDirection: 'income' }),
    );
  });

  it('explains an invalid name', async () => {
    await openFolderList();
    await pressControl('button', 'New folder');

    await enterName('x'.repeat(61));
    await pressControl('button', 'Create folder');

    expect(await screen.findByText('Use at most 60 characters.')).toBeOnTheScreen();
  });

  it('asks before it discards a typed name', async () => {
    await openFolderList();
    await pressControl('button', 'New folder');
    await enterName('Rent');

    await pressControl('button', 'Close');
    await pressControl('button', 'Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Rent');
  });
});

describe('Edit folder', () => {
  it('renames the folder', async () => {
    await openEditSheet();

    await enterName('Workshop');
    await pressControl('button', 'Save');

    expect(await screen.findByRole('heading', { name: 'Workshop' })).toBeOnTheScreen();
  });

  it('gives the reason why a folder cannot be deleted', async () => {
    await openEditSheet([createFiledReceipt(folder), createFiledReceipt(folder)]);

    expect(screen.getByRole('button', { name: 'Delete folder' })).toBeDisabled();
    expect(screen.getByText(/Move its 2 receipts first/)).toBeOnTheScreen();
  });

  it('deletes an empty folder and returns to the list', async () => {
    await openEditSheet();

    await pressControl('button', 'Delete folder');

    expect(await screen.findByRole('heading', { name: 'Folders' })).toBeOnTheScreen();
    expect(screen.queryByText('Studio')).not.toBeOnTheScreen();
  });

  it('restores a deleted folder on Undo', async () => {
    await openEditSheet();
    await pressControl('button', 'Delete folder');

    await pressControl('button', 'Undo');

    expect(await screen.findByRole('button', { name: /Studio/ })).toBeOnTheScreen();
  });
});

it('does not show a folder with only older receipts as empty', async () => {
  await openFolderList([
    createFiledReceipt(createFolder()),
    createFiledReceipt(folder, { date: '2024-03-01' }),
  ]);

  expect(await screen.findByText('1 receipt in another year')).toBeOnTheScreen();
});

it('reaches the receipts of another year from inside a folder', async () => {
  await openFolderList([
    createFiledReceipt(folder),
    createFiledReceipt(folder, { merchant: 'Taxi Nordstern', date: '2024-03-01' }),
  ]);
  await pressControl('button', /Studio/);

  await pressControl('radio', '2024');

  expect(await screen.findByRole('button', { name: /Taxi Nordstern/ })).toBeOnTheScreen();
});
