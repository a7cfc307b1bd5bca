import memoize from 'lodash/memoize';

import { createCloudConnection } from './createCloudConnection';
import { createExchangeRateSource } from './createExchangeRateSource';
import type { FirebaseClientFactory } from './createFirebaseClientFactory';
import type { Services } from '../services/services';
import { SyncError } from '../services/syncServices';

export type FirebaseServices = Pick<Services, 'exchangeRateSource' | 'connectCloud'>;

/**
 * Creates each Firebase client on first use. `clientFactory` is null in a build without Firebase
 * options; every request then rejects with `notConfigured`.
 */
export function createFirebaseServices(
  clientFactory: FirebaseClientFactory | null,
): FirebaseServices {
  function getClientFactory(): FirebaseClientFactory {
    if (!clientFactory) throw new SyncError('notConfigured', 'The build has no Firebase options');
    return clientFactory;
  }

  const getRateClient = memoize(() => getClientFactory().createRateClient());
  const getSyncClients = memoize(() => getClientFactory().createSyncClients());

  return {
    exchangeRateSource: createExchangeRateSource(getRateClient),
    connectCloud: () => createCloudConnection(getSyncClients),
  };
}
