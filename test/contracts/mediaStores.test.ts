import { createDeviceMediaStore } from '@/infrastructure/storage/createDeviceMediaStore';

import { describeMediaStoreContract } from './describeMediaStoreContract';
import { createMemoryMediaStore } from '../../dev/standIns/createMemoryMediaStore';
import { createFakeServices } from '../fakes/createFakeServices';

describeMediaStoreContract('The device store', async () =>
  createDeviceMediaStore(createFakeServices()),
);

describeMediaStoreContract('The in-memory store', async () => createMemoryMediaStore());
