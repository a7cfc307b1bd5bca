import { getLocalCalendarDate } from '@/core/calendarDate';
import type { PickedFile } from '@/infrastructure/services/captureServices';
import type { Clock } from '@/infrastructure/services/deviceServices';

import type { StandInContext } from './standInContext';
import { type SampleName, SWITCH_OPTIONS } from '../switches';

const [, ...SAMPLE_NAMES] = SWITCH_OPTIONS.sample;

/** Produces the sample receipt that the `sample` switch selects, dated today. */
export interface SampleCamera {
  createPreview(): Promise<PickedFile>;
  takePhoto(): Promise<PickedFile>;
  /** A PDF if the sample is an invoice. */
  createFile(): Promise<PickedFile>;
}

export function createSampleCamera(
  { connectService, store, saveState }: StandInContext,
  clock: Clock,
): SampleCamera {
  const sampleSource = connectService('sampleSource');

  function getSelection(): [sampleName: SampleName, date: string] {
    const { sample, scannedPageCount } = store.getState();
    const nextSample = SAMPLE_NAMES[scannedPageCount % SAMPLE_NAMES.length] ?? SAMPLE_NAMES[0];
    return [sample === 'next' ? nextSample : sample, getLocalCalendarDate(clock.getTimestamp())];
  }

  async function advanceSelection(file: PickedFile): Promise<PickedFile> {
    await saveState({ scannedPageCount: store.getState().scannedPageCount + 1 });
    return file;
  }

  return {
    createPreview: () => sampleSource.createPhoto(...getSelection()),
    takePhoto: () => sampleSource.createPhoto(...getSelection()).then(advanceSelection),
    createFile: () => sampleSource.createFile(...getSelection()).then(advanceSelection),
  };
}
