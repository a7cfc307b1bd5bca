import { type DocumentPickerOptions, getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { FILE_FORMATS } from '@/core/fileFormats';

import { getUriFileName } from './getUriFileName';
import type { FilePicker, PickedFile } from '../services/captureServices';

const { zip: archiveFormat, ...documentFormats } = FILE_FORMATS;

// Android's file providers also report these formats under the alternative types.
const DOCUMENT_MIME_TYPES = [
  ...Object.values(documentFormats).map((format) => format.mimeType),
  'image/heif',
  'text/xml',
];
const ARCHIVE_MIME_TYPES = [
  archiveFormat.mimeType,
  'application/x-zip-compressed',
  'application/octet-stream',
];

async function pickFiles(options: DocumentPickerOptions): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ ...options, copyToCacheDirectory: true });
  return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
}

export const nativeFilePicker: FilePicker = {
  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      // These two options return the original bytes, so a photo always has the same hash.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map(({ uri, fileName }) => ({
      uri,
      name: fileName ?? getUriFileName(uri),
    }));
  },

  pickDocuments: () => pickFiles({ type: DOCUMENT_MIME_TYPES, multiple: true }),

  async pickArchive() {
    const [archive] = await pickFiles({ type: ARCHIVE_MIME_TYPES });
    return archive ?? null;
  },
};
