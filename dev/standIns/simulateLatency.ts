const LATENCY_MS = 4000;

export function simulateLatency(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
}
