import { useEffect, useRef } from 'react';

/** Returns `value`, or while `isRetained` the last value from before that. */
export function useRetainedValue(value, isRetained) {
  const lastValueRef = useRef(value);
  useEffect(() => {
    if (!isRetained) lastValueRef.current = value;
  });
  return isRetained ? lastValueRef.current : value;
}
