import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

/** Returns `value` once it has stopped changing. */
const useDebouncedValue = value => {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return debouncedValue;
};

export default useDebouncedValue;
