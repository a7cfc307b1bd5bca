import noop from 'lodash/noop';

import type { ExchangeRateSource } from '@/infrastructure/services/exchangeRateSource';
import type { Services } from '@/infrastructure/services/services';
import {
  type CloudConnection,
  type NasConnection,
  type NasLogin,
  SyncError,
  type SyncTarget,
} from '@/infrastructure/services/syncServices';
import { interceptRequests } from '@test/fakes/interceptRequests';

import { getStandInRate } from './getStandInRate';
import { simulateLatency } from './simulateLatency';
import type { StandInContext } from './standInContext';

const POLL_INTERVAL_MS = 2000;

type ServerTarget = Omit<SyncTarget, 'subscribeToChanges'>;

function assertOnline({ store }: StandInContext): void {
  if (store.getState().network === 'offline') {
    throw new SyncError('unreachable', 'The network switch is "offline"');
  }
}

function createTarget(
  { getDataSetId, downloadChanges, uploadDocuments }: ServerTarget,
  subscribeToChanges: SyncTarget['subscribeToChanges'],
): SyncTarget {
  return { getDataSetId, downloadChanges, uploadDocuments, subscribeToChanges };
}

function pollChanges(
  target: ServerTarget,
  startCursor: string | null,
  listener: () => void,
): () => void {
  let cursor = startCursor;

  async function checkForChanges(): Promise<void> {
    const page = await target.downloadChanges(cursor);
    cursor = page.cursor;
    if (page.documents.length > 0) listener();
  }

  // As in Firestore, a failed subscription ends after it has notified its listener.
  function endSubscription(): void {
    clearInterval(timer);
    listener();
  }

  const timer = setInterval(() => checkForChanges().catch(endSubscription), POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function connectCloud(context: StandInContext): CloudConnection {
  const cloud = context.connectService('cloud');
  const target = context.connectService('cloudTarget');
  const connection: CloudConnection = {
    target: createTarget(target, (cursor, listener) => pollChanges(target, cursor, listener)),
    signIn: cloud.signIn,
    signOut: cloud.signOut,
    verifyPurchase: cloud.verifyPurchase,
    createRecoveryCode: cloud.createRecoveryCode,
    redeemRecoveryCode: cloud.redeemRecoveryCode,
    deleteCloudData: cloud.deleteCloudData,
  };

  return interceptRequests(connection, async (sendRequest) => {
    assertOnline(context);
    return sendRequest();
  });
}

/** The WebDAV client runs in the dev server, because CORS blocks it in a browser. */
function connectNas(context: StandInContext, login: NasLogin): NasConnection {
  const { put, has, get, remove } = context.connectService('nasMediaStore', login);
  const connection: NasConnection = {
    target: createTarget(context.connectService('nasTarget', login), () => noop),
    mediaStore: { put, has, get, remove },
    testConnection: context.connectService('nas', login).testConnection,
  };

  return interceptRequests(connection, async (sendRequest) => {
    assertOnline(context);
    const { nas } = context.store.getState();
    if (nas === 'failing') throw new SyncError('serverError', 'The nas switch is "failing"');
    if (nas === 'slow') await simulateLatency();
    return sendRequest();
  });
}

function createExchangeRateSource(context: StandInContext): ExchangeRateSource {
  return {
    async fetchRate(request) {
      assertOnline(context);
      const rate = getStandInRate(request);
      return rate === null ? null : { date: request.date, currency: request.currency, rate };
    },
  };
}

export function createNetworkStandIns(
  context: StandInContext,
): Pick<Services, 'exchangeRateSource' | 'connectCloud' | 'connectNas'> {
  return {
    exchangeRateSource: createExchangeRateSource(context),
    connectCloud: () => connectCloud(context),
    connectNas: (login) => connectNas(context, login),
  };
}
