import { useEffect, useRef, useState } from 'react';

import { useAction } from './useAction';

/**
 * useAction for a long `runTask({ signal, onProgress }, ...arguments)`. It adds `progress` and
 * `abort`, and aborts when the screen closes.
 */
export const useAbortableTask = (runTask) => {
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const action = useAction(
    async (...taskArguments) => {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      try {
        await runTask({ signal, onProgress: setProgress }, ...taskArguments);
      } catch (error) {
        if (!signal.aborted) throw error;
      } finally {
        setProgress(null);
      }
    },
    { hasInlineError: true },
  );

  return { ...action, progress, abort: () => controllerRef.current.abort() };
};
