import { type ReactElement, use, useEffect } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';

import type { DevControls } from './createDevControls';
import type { DevEnvironment } from './loadDevEnvironment';
import { DevMenuOverlay } from './menu/DevMenuOverlay';

interface DevAppProps {
  environment: Promise<DevEnvironment>;
  hasMenu: boolean;
}

/** Exposes `controls` to the browser tests, and to the menu beside the device frame. */
function publishControls(controls: DevControls): void {
  if (Platform.OS !== 'web') return;
  window.devControls = controls;
  window.parent.postMessage('devControlsReady');
}

export function DevApp({ environment, hasMenu }: DevAppProps): ReactElement {
  const { services, controls } = use(environment);
  useEffect(() => publishControls(controls), [controls]);

  return (
    <>
      <App services={services} />
      {hasMenu && <DevMenuOverlay controls={controls} />}
    </>
  );
}
