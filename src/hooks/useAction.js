import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppError } from '../../domain/errors';
import { getErrorMessage } from '../i18n/messages';
import { showToast } from '../utils/toast';

/**
 * Runs an async action for a button, once at a time. A failure becomes a toast or, with
 * `hasInlineError`, the returned `error`. Being offline is always a toast.
 */
export const useAction = (action, { hasInlineError = false } = {}) => {
  const { t } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);
  // State is updated too late to stop the second tap of a double tap.
  const isRunningRef = useRef(false);

  const run = async (...actionArguments) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (actionError) {
      if (!(actionError instanceof AppError)) console.error(actionError);
      if (hasInlineError && actionError.code !== 'offline') setError(actionError);
      else showToast(getErrorMessage(t, actionError), 'error');
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return { run, isRunning, error };
};
