import { type FaultMode, injectFault } from './injectFault';
import { reopenTestServices, type TestServices } from '../support/openTestServices';

interface FaultScenario<TResult> {
  /** Creates the initial state. It is called once per fault. */
  openServices: () => Promise<TestServices>;
  runOperation: (services: TestServices) => Promise<TResult>;
}

interface FaultRun<TResult> {
  /** The app after a restart, without the fault. */
  services: TestServices;
  /** What the operation reported before the restart. */
  outcome: PromiseSettledResult<TResult>;
}

/**
 * Runs the operation once for each of its writes, with a fault at that write, and restarts the app
 * each time. The last run has no fault and must succeed.
 */
export async function runWithEachFault<TResult>(
  mode: FaultMode,
  { openServices, runOperation }: FaultScenario<TResult>,
): Promise<FaultRun<TResult>[]> {
  const runs: FaultRun<TResult>[] = [];
  for (let writeIndex = 0; ; writeIndex++) {
    const services = await openServices();
    const injection = injectFault(services, mode, writeIndex);
    const faultyServices = await reopenTestServices(injection.services);
    const [outcome] = await Promise.allSettled([runOperation(faultyServices)]);
    runs.push({ services: await reopenTestServices(services), outcome });
    if (injection.hasTriggered()) continue;

    if (outcome.status === 'rejected') throw outcome.reason;
    return runs;
  }
}
