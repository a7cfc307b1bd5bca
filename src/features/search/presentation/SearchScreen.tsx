import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function SearchScreen(): ReactElement {
  return <AppText>PLACEHOLDER SearchScreen</AppText>;
}
