/** Resolves after every promise chain that needs no timer or I/O has settled. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
