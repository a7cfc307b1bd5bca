import { readFileSync } from 'node:fs';

import type { PdfFontSource } from '@/infrastructure/services/deviceServices';

const FONT_PATHS = {
  regular: 'node_modules/@expo-google-fonts/onest/400Regular/Onest_400Regular.ttf',
  semibold: 'node_modules/@expo-google-fonts/onest/600SemiBold/Onest_600SemiBold.ttf',
};

export const nodePdfFontSource: PdfFontSource = {
  readFontBytes: async (weight) => new Uint8Array(readFileSync(FONT_PATHS[weight])),
};
