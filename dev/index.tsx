import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense } from 'react';
import { Platform } from 'react-native';

import { parseAppQuery } from './bareAppUrl';
import { DevApp } from './DevApp';
import { loadDevEnvironment } from './loadDevEnvironment';
import { DesktopPreview } from './menu/DesktopPreview';
import { preserveHiddenScreenLayout } from './preserveHiddenScreenLayout';
import { simulateFontScale } from './simulateFontScale';

const MIN_DESKTOP_WIDTH = 820;

function createRootElement(): ReactElement {
  const isBrowser = Platform.OS === 'web';
  const { isBare, fontScale } = parseAppQuery(isBrowser ? location.search : '');
  if (isBrowser && !isBare && window.innerWidth >= MIN_DESKTOP_WIDTH) return <DesktopPreview />;

  if (isBrowser) preserveHiddenScreenLayout();
  if (fontScale !== 1) simulateFontScale(fontScale);
  return (
    <Suspense>
      <DevApp environment={loadDevEnvironment()} hasMenu={!isBare} />
    </Suspense>
  );
}

const rootElement = createRootElement();
registerRootComponent(() => rootElement);
