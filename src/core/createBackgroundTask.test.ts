import { flushPromises } from '@test/support/flushPromises';

import { createBackgroundTask } from './createBackgroundTask';

describe('createBackgroundTask', () => {
  it('runs once more for all requests made during a run', async () => {
    const runTask = jest.fn().mockResolvedValue(undefined);
    const task = createBackgroundTask(runTask, jest.fn());
    task.startTask([]);

    task.requestRun();
    task.requestRun();
    await flushPromises();

    expect(runTask).toHaveBeenCalledTimes(2);
  });

  it('reports a failed run and does not repeat it', async () => {
    const onError = jest.fn();

    createBackgroundTask(() => Promise.reject(new Error('I/O error')), onError).startTask([]);
    await flushPromises();

    expect(onError.mock.calls).toEqual([[new Error('I/O error')]]);
  });

  it('drops a requested run when it is stopped', async () => {
    const runTask = jest.fn().mockResolvedValue(undefined);
    const task = createBackgroundTask(runTask, jest.fn());
    const stopTask = task.startTask([]);
    task.requestRun();

    stopTask();
    await flushPromises();

    expect(runTask).toHaveBeenCalledTimes(1);
  });
});
