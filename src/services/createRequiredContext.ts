import { createContext, use, type Context } from "react";

/** Creates a context without a default value, and a hook that throws when no provider is above it. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  return [
    context,
    function useRequiredContext(): Value {
      const value = use(context);
      if (value === null) throw new Error(`${name} must have a provider, received none`);
      return value;
    },
  ];
}
