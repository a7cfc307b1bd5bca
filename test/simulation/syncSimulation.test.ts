import fc from 'fast-check';

import { assertInvariants } from './invariants';
import { runSchedule } from './runSchedule';
import { scheduleArbitrary } from './schedules';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 200);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = 60_000 + SCHEDULE_COUNT * 1000;

it(
  `converges without loss in ${SCHEDULE_COUNT} random schedules of three devices`,
  async () => {
    const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
      await assertInvariants(await runSchedule(schedule), schedule);
    });

    await fc.assert(property, {
      numRuns: SCHEDULE_COUNT,
      seed: SEED,
      unbiased: true,
      includeErrorInReport: true,
    });
  },
  TIMEOUT_MS,
);
