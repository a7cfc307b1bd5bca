import { type Context, createContext, use } from 'react';

/** Returns a context and its hook. The hook throws outside a provider. */
export function createRequiredContext<TValue>(
  contextName: string,
): [Context<TValue | null>, () => TValue] {
  const RequiredContext = createContext<TValue | null>(null);

  function useRequiredContext(): TValue {
    const value = use(RequiredContext);
    if (value === null) throw new Error(`${contextName} has no provider above this component`);
    return value;
  }

  return [RequiredContext, useRequiredContext];
}
