import { type Context, createContext, use } from 'react';

/** A context without a default value, and a hook that throws when its provider is missing. */
export function createRequiredContext<Value>(
  contextName: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredValue(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${contextName} has no provider above this component`);
    return value;
  }

  return [context, useRequiredValue];
}
