import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';

import { App } from '@/App';
import { createNativeServices } from '@/infrastructure/native/createNativeServices';

// App hides the splash screen once its first screen is ready.
void preventAutoHideAsync();

const services = createNativeServices();

function Root(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(Root);
