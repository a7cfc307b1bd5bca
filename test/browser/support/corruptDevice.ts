import uniqBy from 'lodash/uniqBy';

import type { RunningApp } from './launchApp';
import { readDeviceUrl } from './readDeviceUrl';
import { createServiceConnector, getFileRootUrl } from '../../../dev/protocol';

/** Removes one original, damages another, makes one partition unreadable, and relaunches. */
export async function corruptDevice({ page, readRecords }: RunningApp): Promise<void> {
  const deviceUrl = await readDeviceUrl(page);
  const connectService = createServiceConnector(deviceUrl);
  const originalsUri = `${getFileRootUrl(deviceUrl)}documents/originals/`;

  const { receipts } = await readRecords();
  const [firstReceipt, secondReceipt, thirdReceipt] = uniqBy(
    receipts.filter(({ fileHash }) => fileHash !== null),
    ({ id }) => id.slice(0, 2),
  );
  await connectService('fileSystem').removeFile(`${originalsUri}${firstReceipt?.fileHash}`);
  await connectService('fileSystem').writeBytes(
    `${originalsUri}${secondReceipt?.fileHash}`,
    Uint8Array.of(0),
  );
  await connectService('keyValueStorage').multiSet([
    [`receipts/${thirdReceipt?.id.slice(0, 2)}`, '['],
  ]);
  await page.reload();
}
