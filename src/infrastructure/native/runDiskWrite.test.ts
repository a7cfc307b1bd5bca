import { Paths } from 'expo-file-system';

import { runDiskWrite } from './runDiskWrite';
import { isDiskFullError } from '../storage/isDiskFullError';

jest.mock('expo-file-system', () => ({ Paths: { availableDiskSpace: 0 } }));

const LOCALIZED_ERROR = new Error('Die Datei „original“ konnte nicht gesichert werden.');

function failWrite(freeByteCount: number): Promise<never> {
  jest.replaceProperty(Paths, 'availableDiskSpace', freeByteCount);
  return runDiskWrite(() => Promise.reject(LOCALIZED_ERROR));
}

it('reports a localized failure on a full disk as a full disk', async () => {
  await expect(failWrite(1_000_000).catch(isDiskFullError)).resolves.toBe(true);
});

it('keeps the error of a failure on a disk with free space', async () => {
  await expect(failWrite(1_000_000_000)).rejects.toBe(LOCALIZED_ERROR);
});

it('resolves with the result of a write that fits on a nearly full disk', async () => {
  jest.replaceProperty(Paths, 'availableDiskSpace', 1_000_000);

  await expect(runDiskWrite(() => 'file:///cache/page.jpg')).resolves.toBe(
    'file:///cache/page.jpg',
  );
});
