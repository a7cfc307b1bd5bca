import type { FolderStackRoutes, HomeStackRoutes, RootStackRoutes } from '@/core/routes';

declare global {
  namespace ReactNavigation {
    /** Types `useNavigation`. A route of a tab's stack is reachable only from inside that tab. */
    interface RootParamList extends RootStackRoutes, HomeStackRoutes, FolderStackRoutes {}
  }
}
