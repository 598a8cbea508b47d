import { useEffect, useState } from 'react';

/** Follows a change of `value` at once, and the next one after `intervalMs`. An interval of 0 follows every change. */
export function useThrottledValue<Value>(value: Value, intervalMs: number): Value {
  const [state, setState] = useState({ value, isThrottled: false });
  if (state.isThrottled && intervalMs === 0) setState({ value, isThrottled: false });
  if (!state.isThrottled && value !== state.value) setState({ value, isThrottled: intervalMs > 0 });
  useEffect(() => {
    if (!state.isThrottled) return undefined;
    const timer = setTimeout(() => setState({ ...state, isThrottled: false }), intervalMs);
    return () => clearTimeout(timer);
  }, [state, intervalMs]);
  return state.value;
}
