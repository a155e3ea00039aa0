import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 200;

export function useDebouncedValue<Value>(value: Value, delayMs = DEBOUNCE_DELAY_MS): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
