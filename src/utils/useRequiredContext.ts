import { use, type Context } from 'react';

/** Reads a context whose default value is null, and fails when `providerName` is not mounted. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === null) throw new Error(`The component has no <${providerName}> ancestor`);
  return value;
}
