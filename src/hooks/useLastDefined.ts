import { useState } from 'react';

/** Follows `value`, but keeps the previous one while it is undefined. Unlike placeholder data, it outlasts an error. */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value === undefined ? lastValue : value;
}
