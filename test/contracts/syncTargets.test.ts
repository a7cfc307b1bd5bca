import { describeSyncTargetContract } from './describeSyncTargetContract';
import { createMemoryCloudServer } from '../fakes/createMemoryCloudServer';
import { createMemoryNasServer, NAS_LOGIN } from '../fakes/createMemoryNasServer';

describeSyncTargetContract('The in-memory cloud', {
  hasNotifications: true,

  async createTargets() {
    const server = createMemoryCloudServer();
    const firstConnection = server.createConnection();
    const secondConnection = server.createConnection();
    await firstConnection.signIn();
    await firstConnection.verifyPurchase({ store: 'google', purchaseToken: 'test-token' });
    await secondConnection.redeemRecoveryCode(await firstConnection.createRecoveryCode());
    return [firstConnection.target, secondConnection.target];
  },
});

describeSyncTargetContract('The in-memory NAS', {
  hasNotifications: false,

  async createTargets() {
    const server = createMemoryNasServer();
    return [server.createConnection(NAS_LOGIN).target, server.createConnection(NAS_LOGIN).target];
  },
});
