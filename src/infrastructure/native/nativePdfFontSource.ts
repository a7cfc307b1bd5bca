import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { PdfFontSource } from '../services/deviceServices';

const FONT_MODULES = { regular: Onest_400Regular, semibold: Onest_600SemiBold };

export const nativePdfFontSource: PdfFontSource = {
  async readFontBytes(weight) {
    // In a release build, downloadAsync copies the bundled font and uses no network.
    const { localUri } = await Asset.fromModule(FONT_MODULES[weight]).downloadAsync();
    if (!localUri) throw new Error(`The font asset for weight "${weight}" has no localUri`);
    return new File(localUri).bytes();
  },
};
