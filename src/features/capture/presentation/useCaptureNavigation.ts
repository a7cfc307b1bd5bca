import { StackActions, useNavigation } from '@react-navigation/native';

import type { RootStackRoutes } from '@/core/routes';

type CaptureRouteName = 'Camera' | 'CameraDenied' | 'Recognition';

interface CaptureNavigation {
  /** Replaces an open camera screen, so that going back returns to where the capture started. */
  openCaptureScreen<TName extends CaptureRouteName>(
    name: TName,
    params: RootStackRoutes[TName],
  ): void;
  openInbox(): void;
}

export function useCaptureNavigation(): CaptureNavigation {
  const navigation = useNavigation();

  return {
    openCaptureScreen(name, params) {
      const routeName = navigation.getState()?.routes.at(-1)?.name;
      const isCameraOpen = routeName === 'Camera' || routeName === 'CameraDenied';
      const createAction = isCameraOpen ? StackActions.replace : StackActions.push;
      navigation.dispatch(createAction(name, params));
    },

    openInbox: () => navigation.navigate('Tabs', { screen: 'Inbox' }, { pop: true }),
  };
}
