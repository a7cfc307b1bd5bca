import { createFakeServices } from '../fakes/createFakeServices';
import { reopenTestServices, type TestServices } from '../openTestServices';

/** Opens a device on which onboarding has not run. */
export function openFreshInstall(): Promise<TestServices> {
  return reopenTestServices(createFakeServices());
}
