export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The operation did not settle within timeoutMs ${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with `TimeoutError` after `timeoutMs`. The operation itself is not cancelled. */
export function applyTimeout<TResult>(
  operation: Promise<TResult>,
  timeoutMs: number,
): Promise<TResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
