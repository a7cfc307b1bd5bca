import { applyTimeout, TimeoutError } from './timeout';

jest.useFakeTimers();

it('resolves with the result of an operation that settles in time', async () => {
  await expect(applyTimeout(Promise.resolve(42), 8000)).resolves.toBe(42);
});

it('rejects when the timeout elapses first', async () => {
  const result = applyTimeout(new Promise(() => {}), 8000);

  jest.advanceTimersByTime(8000);

  await expect(result).rejects.toThrow(TimeoutError);
});
