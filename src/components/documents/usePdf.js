import { useCallback, useEffect, useState } from 'react';

import { AppError } from '../../../domain/errors';

/**
 * Calls `openPdf(bytes)`, which resolves to an object with `close()`, and closes that object when
 * `bytes` changes or the component unmounts. `pdf` and `error` are undefined while it opens. The
 * viewer calls `reportError` when it cannot render the opened file.
 */
export const usePdf = (bytes, openPdf) => {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const opening = openPdf(bytes).then(
      (pdf) => ({ pdf }),
      (error) => ({ error }),
    );
    opening.then((outcome) => isCurrent && setResult(outcome));
    return () => {
      isCurrent = false;
      setResult({});
      opening.then(({ pdf }) => pdf?.close());
    };
  }, [bytes, openPdf, attempt]);

  const reportError = useCallback(
    (cause) => setResult({ error: new AppError('pdfUnreadable', {}, { cause }) }),
    [],
  );

  return { ...result, reportError, retry: () => setAttempt(attempt + 1) };
};
