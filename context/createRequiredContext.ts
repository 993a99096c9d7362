import { createContext, useContext, type Context } from 'react';

/** Returns a context and a hook that reads it. The hook throws when no provider is above it. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`${name} is read outside its provider`);
    return value;
  }
  return [context, useRequiredContext];
}
