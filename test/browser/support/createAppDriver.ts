import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { CalendarDate } from '@/core/calendarDate';
import type { IncomingFile, PickedFile } from '@/infrastructure/services/captureServices';
import type { LifecycleState } from '@/infrastructure/services/deviceServices';

import { callDevControl } from './callDevControl';
import { createServiceConnector, getFileRootUrl } from '../../../dev/protocol';
import type { StoredRecords } from '../../../dev/server/demo/createSeeder';
import type { SampleName, Switches } from '../../../dev/switches';

const LOCKING_DURATION_MS = 61_000;

interface FileContent {
  name: string;
  bytes: Uint8Array;
}

/** A path, or the file itself. */
type InputFile = string | FileContent;

export interface AppDriver {
  changeSwitches(switches: Partial<Switches>): Promise<void>;
  createSampleFile(sampleName: SampleName): Promise<FileContent>;
  /** Answers the picker that `openPicker` opens. */
  chooseFiles(files: InputFile[], openPicker: () => Promise<void>): Promise<void>;
  shareFilesIn(files: InputFile[], source?: IncomingFile['source']): Promise<void>;
  /** Resolves with the file that `startSharing` passes to the share sheet. */
  captureSharedFile(startSharing: () => Promise<void>): Promise<FileContent>;
  sendToBackground(durationMs?: number): Promise<void>;
  changeLifecycleState(state: LifecycleState): Promise<void>;
  readRecords(): Promise<StoredRecords>;
}

async function readInputFile(file: InputFile): Promise<FileContent> {
  return typeof file === 'string'
    ? { name: path.basename(file), bytes: await readFile(file) }
    : file;
}

export function createAppDriver(page: Page, deviceUrl: string, today: CalendarDate): AppDriver {
  const connectService = createServiceConnector(deviceUrl);
  const fileSystem = connectService('fileSystem');

  async function uploadFile(file: InputFile): Promise<PickedFile> {
    const { name, bytes } = await readInputFile(file);
    const uri = `${getFileRootUrl(deviceUrl)}cache/shared/${randomUUID()}`;
    await fileSystem.writeBytes(uri, bytes);
    return { uri, name };
  }

  return {
    readRecords: connectService('seeder').readRecords,
    changeSwitches: (switches) => callDevControl(page, 'saveState', switches),
    changeLifecycleState: (state) => callDevControl(page, 'changeLifecycleState', state),
    sendToBackground: (durationMs = LOCKING_DURATION_MS) =>
      callDevControl(page, 'sendToBackground', durationMs),

    async createSampleFile(sampleName) {
      const { uri, name } = await connectService('sampleSource').createFile(sampleName, today);
      return { name, bytes: await fileSystem.readBytes(uri) };
    },

    async chooseFiles(files, openPicker) {
      const contents = await Promise.all(files.map(readInputFile));
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await fileChooser.setFiles(
        // The photo picker accepts only image types, and the app detects the type from the bytes.
        contents.map(({ name, bytes }) => ({
          name,
          mimeType: 'image/jpeg',
          buffer: Buffer.from(bytes),
        })),
      );
    },

    async shareFilesIn(files, source = 'share') {
      await callDevControl(page, 'receiveFiles', await Promise.all(files.map(uploadFile)), source);
    },

    async captureSharedFile(startSharing) {
      const [download] = await Promise.all([page.waitForEvent('download'), startSharing()]);
      return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },
  };
}
