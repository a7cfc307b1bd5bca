import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Services } from '@/infrastructure/services/services';

export function App(_props: { services: Services }): ReactElement {
  return <View />;
}
