import { Linking, Platform } from 'react-native';

import { getUriFileName } from '@/infrastructure/native/getUriFileName';
import type { Services } from '@/infrastructure/services/services';

import type { StandInContext } from './standInContext';

type DeviceStandIns = Pick<
  Services,
  | 'deviceAuthenticator'
  | 'screenCaptureBlocker'
  | 'locationProvider'
  | 'shareSheet'
  | 'pdfFontSource'
>;

async function downloadInBrowser(uri: string): Promise<void> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned HTTP ${response.status}`);

  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = getUriFileName(uri);
  link.click();
}

export function createDeviceStandIns({ connectService, store }: StandInContext): DeviceStandIns {
  return {
    deviceAuthenticator: {
      hasPasscode: async () => store.getState().unlock !== 'unavailable',
      authenticateUser: async () => store.getState().unlock,
    },
    screenCaptureBlocker: { setBlockingEnabled: async () => {} },
    locationProvider: {
      async getCurrentAddress() {
        const { location, network } = store.getState();
        if (location !== 'found') return { kind: location };
        if (network === 'offline') return { kind: 'unavailable' };
        return { kind: 'found', address: 'Lerchenstraße 8, Köln' };
      },
    },
    shareSheet: {
      shareFile: (uri) => (Platform.OS === 'web' ? downloadInBrowser(uri) : Linking.openURL(uri)),
    },
    pdfFontSource: { readFontBytes: connectService('pdfFontSource').readFontBytes },
  };
}
