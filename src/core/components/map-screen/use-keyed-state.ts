import { useState } from 'react';

/** State that returns to `initialValue` whenever `resetKey` changes. */
export function useKeyedState<Value>(
  initialValue: Value,
  resetKey: string,
): [Value, (value: Value) => void] {
  const [value, setValue] = useState(initialValue);
  const [previousKey, setPreviousKey] = useState(resetKey);
  if (previousKey !== resetKey) {
    setPreviousKey(resetKey);
    setValue(initialValue);
  }
  return [value, setValue];
}
