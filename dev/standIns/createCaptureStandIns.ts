import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { nativeCrypto } from '@/infrastructure/native/nativeCrypto';
import { nativeFilePicker } from '@/infrastructure/native/nativeFilePicker';
import type {
  DocumentScanner,
  FilePicker,
  PickedFile,
  TextRecognizer,
} from '@/infrastructure/services/captureServices';
import type { Services } from '@/infrastructure/services/services';

import type { SampleCamera } from './createSampleCamera';
import { simulateLatency } from './simulateLatency';
import type { StandInContext } from './standInContext';
import { getFileRootUrl } from '../protocol';

function createDocumentScanner({ store }: StandInContext, camera: SampleCamera): DocumentScanner {
  return {
    requestCameraPermission: async () => store.getState().camera !== 'denied',

    async scanPages() {
      const { scanner, pageCount } = store.getState();
      if (scanner === 'unavailable') throw new Error('The scanner switch is "unavailable"');
      if (scanner === 'cancelled') return [];

      const pages: PickedFile[] = [];
      while (pages.length < pageCount) pages.push(await camera.takePhoto());
      return pages;
    },
  };
}

async function readLocalFile(uri: string): Promise<Uint8Array> {
  const source = Platform.OS === 'web' ? await fetch(uri) : new File(uri);
  return new Uint8Array(await source.arrayBuffer());
}

/** Opens the real pickers, and copies the chosen files to the dev server. */
function createFilePicker({ connectService, deviceUrl }: StandInContext): FilePicker {
  async function uploadFile(file: PickedFile): Promise<PickedFile> {
    const uri = `${getFileRootUrl(deviceUrl)}cache/picked/${nativeCrypto.createUuid()}`;
    await connectService('fileSystem').writeBytes(uri, await readLocalFile(file.uri));
    return { uri, name: file.name };
  }

  return {
    pickPhotos: async () => Promise.all((await nativeFilePicker.pickPhotos()).map(uploadFile)),
    pickDocuments: async () =>
      Promise.all((await nativeFilePicker.pickDocuments()).map(uploadFile)),

    async pickArchive() {
      const archive = await nativeFilePicker.pickArchive();
      return archive && uploadFile(archive);
    },
  };
}

function createTextRecognizer({ connectService, store }: StandInContext): TextRecognizer {
  return {
    async recognizeText(jpegUri, languages) {
      const { recognizer } = store.getState();
      if (recognizer === 'failing') throw new Error('The recognizer switch is "failing"');
      if (recognizer === 'slow') await simulateLatency();
      return connectService('textRecognizer').recognizeText(jpegUri, languages);
    },
  };
}

export function createCaptureStandIns(
  context: StandInContext,
  camera: SampleCamera,
): Pick<Services, 'documentScanner' | 'filePicker' | 'documentRenderer' | 'textRecognizer'> {
  const { renderImage, renderPdfPage } = context.connectService('documentRenderer');
  return {
    documentScanner: createDocumentScanner(context, camera),
    filePicker: createFilePicker(context),
    documentRenderer: { renderImage, renderPdfPage },
    textRecognizer: createTextRecognizer(context),
  };
}
