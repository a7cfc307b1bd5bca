import 'styled-components/native';

import type { Theme } from './createTheme';

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
  export interface DefaultTheme extends Theme {}
}
