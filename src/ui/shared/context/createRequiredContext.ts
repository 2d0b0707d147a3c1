import { createContext, use, type Context } from 'react';

/** Returns a context, and a hook that reads it and throws outside its provider. */
export function createRequiredContext<Value>(
  name: string,
): [Context<Value | undefined>, () => Value] {
  const RequiredContext = createContext<Value | undefined>(undefined);

  function useRequiredContext(): Value {
    const value = use(RequiredContext);
    if (value === undefined) {
      throw new Error(`${name} was read outside its provider`);
    }
    return value;
  }

  return [RequiredContext, useRequiredContext];
}
