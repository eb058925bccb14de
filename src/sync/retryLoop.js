const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 10_000;

/**
 * Returns `trigger()`, which calls `runStep` until it returns false. After an error the loop
 * restarts with exponential backoff, or as soon as it is triggered again.
 */
export const createRetryLoop = ({ runStep, signal, onSettled = () => {} }) => {
  let isRunning = false;
  let isTriggered = false;
  let delayMs = INITIAL_DELAY_MS;
  let timer;

  const trigger = async () => {
    isTriggered = true;
    if (isRunning) return;
    isRunning = true;
    clearTimeout(timer);
    let failure = null;
    try {
      while (isTriggered && !signal.aborted) {
        isTriggered = false;
        if (await runStep()) isTriggered = true;
        delayMs = INITIAL_DELAY_MS;
      }
    } catch (error) {
      failure = error;
    }
    isRunning = false;
    if (signal.aborted) return;
    if (failure) {
      timer = setTimeout(trigger, delayMs);
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    }
    onSettled(failure);
  };

  signal.addEventListener('abort', () => clearTimeout(timer));
  return trigger;
};
