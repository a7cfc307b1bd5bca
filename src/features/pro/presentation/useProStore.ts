import { createRequiredContext } from '@/infrastructure/createRequiredContext';

import type { ProStore } from '../data/createProStore';

export const [ProStoreContext, useProStore] = createRequiredContext<ProStore>('ProStoreContext');
