import type { FileFailure } from '@/features/receipts/data/files/fileFailure';

import { appendRetryResult, type ImportResult } from './importResult';

function createFailedResult(reason: FileFailure['reason']): ImportResult {
  const file = { name: 'lease.pdf', uri: 'file:///incoming/lease.pdf' };
  return { receipts: [], failures: [{ kind: 'failed', file, reason }] };
}

describe('appendRetryResult', () => {
  it('lists a retryable failure once if it occurs in both runs', () => {
    const result = appendRetryResult(
      createFailedResult('diskFull'),
      createFailedResult('diskFull'),
    );

    expect(result.failures).toMatchObject([{ reason: 'diskFull' }]);
  });

  it('keeps a failure of the earlier run that is not retryable', () => {
    const result = appendRetryResult(createFailedResult('empty'), createFailedResult('tooLarge'));

    expect(result.failures).toMatchObject([{ reason: 'empty' }, { reason: 'tooLarge' }]);
  });
});
