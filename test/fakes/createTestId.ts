import uniqueId from 'lodash/uniqueId';

import { createDeterministicId } from '@/core/records/createDeterministicId';

/**
 * Returns a new UUID from a sequence that is the same in every run of a test file. Ids determine
 * record order and storage partitions, so random ones would make a failure irreproducible.
 */
export function createTestId(): string {
  return createDeterministicId(uniqueId('test/'));
}
