import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Follows `value` only while the screen is focused, so that a hidden screen derives nothing from
 * it. `value` must keep its identity between renders.
 */
export function useLastFocusedValue<TValue extends object>(value: TValue): TValue {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);

  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return focusedValue;
}
