import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import { AUTOMATIC_OPERATIONS, type OperationName, USER_OPERATIONS } from './operations';

export type DeviceIndex = 0 | 1 | 2;

/** What happens at the request, or for a write fault at the device write, with this index. */
export type Injection =
  | { kind: 'lostRequest' | 'lostResponse' | 'failedWrite' | 'killedAtWrite'; index: number }
  | { kind: 'concurrentSteps'; index: number; steps: Step[] };

type Action =
  | { kind: 'operation'; name: OperationName; choice: number }
  | { kind: 'sync'; injection: Injection | null }
  | { kind: 'relaunch' | 'switchTarget' };

export interface Step {
  /** The time that passes before the step. */
  delayMs: number;
  deviceIndex: DeviceIndex;
  action: Action;
}

export interface Schedule {
  /** With `cloudThenNas`, each device switches at its own time. */
  targetKind: 'cloud' | 'nas' | 'cloudThenNas';
  steps: Step[];
}

const operationNames = Object.keys({
  ...USER_OPERATIONS,
  ...AUTOMATIC_OPERATIONS,
}) as OperationName[];

// Short delays dominate, because only they let the clock offsets reorder edits and cause ties.
const delayArbitrary = fc.oneof(
  { weight: 18, arbitrary: fc.constantFrom(0, 300, 60_000) },
  { weight: 1, arbitrary: fc.constantFrom(2 * millisecondsInHour, 7 * millisecondsInDay) },
  { weight: 1, arbitrary: fc.constant(31 * millisecondsInDay) },
);

const operationArbitrary: fc.Arbitrary<Action> = fc.record({
  kind: fc.constant('operation'),
  name: fc.oneof(
    fc.constantFrom(...operationNames),
    fc.constantFrom<OperationName>('editReceipt', 'deleteReceipt', 'storeRecognitionResult'),
  ),
  choice: fc.nat(2),
});

const faultArbitrary: fc.Arbitrary<Injection> = fc.record({
  kind: fc.constantFrom('lostRequest', 'lostResponse', 'failedWrite', 'killedAtWrite'),
  index: fc.nat(8),
});

function createStepArbitrary(injection: fc.Arbitrary<Injection>): fc.Arbitrary<Step> {
  const sync = fc.record({
    kind: fc.constant('sync'),
    injection: fc.option(injection, { freq: 3 }),
  });
  const deviceEvent = fc.record({ kind: fc.constantFrom('relaunch', 'switchTarget') });
  return fc.record({
    delayMs: delayArbitrary,
    deviceIndex: fc.constantFrom(0, 1, 2),
    action: fc.oneof(
      { weight: 5, arbitrary: operationArbitrary },
      { weight: 4, arbitrary: sync },
      { weight: 1, arbitrary: deviceEvent },
    ),
  });
}

const concurrencyArbitrary: fc.Arbitrary<Injection> = fc.record({
  kind: fc.constant('concurrentSteps'),
  index: fc.integer({ min: 1, max: 4 }),
  steps: fc.array(createStepArbitrary(faultArbitrary), { maxLength: 6 }),
});

export const scheduleArbitrary: fc.Arbitrary<Schedule> = fc.record({
  targetKind: fc.constantFrom('cloud', 'nas', 'cloudThenNas'),
  steps: fc.array(createStepArbitrary(fc.oneof(faultArbitrary, concurrencyArbitrary)), {
    maxLength: 100,
    size: 'max',
  }),
});
