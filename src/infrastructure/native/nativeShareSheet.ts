import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../services/deviceServices';

export const nativeShareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
