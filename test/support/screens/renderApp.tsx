import { renderAsync } from '@testing-library/react-native';

import { App } from '@/App';
import type { Services } from '@/infrastructure/services/services';

/** Launches the whole app on the data in `services`. Unmount and call again for a restart. */
export async function renderApp(services: Services): Promise<void> {
  await renderAsync(<App services={services} />);
}
