import { v5 as createUuidV5 } from 'uuid';

const ID_NAMESPACE = '6f0d3c1e-8a54-4b7e-9d27-52b6c1f4a9e3';

/** Returns the same record id for the same `name` on every device. */
export function createDeterministicId(name: string): string {
  return createUuidV5(name, ID_NAMESPACE);
}
