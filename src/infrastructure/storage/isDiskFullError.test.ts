import { isDiskFullError } from './isDiskFullError';

describe('isDiskFullError', () => {
  it.each([
    'write failed: ENOSPC (No space left on device)',
    'database or disk is full (code 13 SQLITE_FULL)',
    'You can’t save the file “original” because the volume “Data” is out of space.',
    'Error Domain=NSCocoaErrorDomain Code=640',
  ])('recognizes "%s"', (message) => {
    expect(isDiskFullError(new Error(message))).toBe(true);
  });

  it('recognizes the array of errors that multiSet rejects with', () => {
    expect(isDiskFullError([new Error('database or disk is full')])).toBe(true);
  });

  it.each([new Error('EACCES (Permission denied)'), undefined])('returns false for %p', (error) => {
    expect(isDiskFullError(error)).toBe(false);
  });
});
