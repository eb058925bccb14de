import { useEffect, useState } from 'react';

/** Calls `loadValue`, which must be memoised. `value` and `error` are undefined while it runs. */
export const useAsyncValue = (loadValue) => {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    const settle = (outcome) => isCurrent && setResult({ ...outcome, loadValue, attempt });
    loadValue().then(
      (value) => settle({ value }),
      (error) => settle({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, attempt]);

  const { value, error } =
    result?.loadValue === loadValue && result.attempt === attempt ? result : {};
  return { value, error, retry: () => setAttempt(attempt + 1) };
};
