import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { sortBy } from '../../domain/sortBy';
import { resolveInterruption } from '../../domain/tax/submissions';
import { useServices } from '../context/ServicesContext';
import { selectSubmissions } from '../store/taxSelectors';

const INTERRUPTION_CHECK_INTERVAL_MS = 5000;

/** All submissions, newest first. One that the server left as 'sending' counts as failed. */
export const useSubmissions = () => {
  const { getCurrentInstant } = useServices().records;
  const storedSubmissions = useSelector(selectSubmissions);
  const [now, setNow] = useState(getCurrentInstant);

  const submissions = useMemo(
    () =>
      sortBy(storedSubmissions, 'sentAt', 'id')
        .reverse()
        .map((submission) => resolveInterruption(submission, new Date(now))),
    [storedSubmissions, now],
  );
  const isAnySending = submissions.some(({ status }) => status === 'sending');

  useEffect(() => {
    if (!isAnySending) return undefined;
    const timer = setInterval(() => setNow(getCurrentInstant()), INTERRUPTION_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAnySending, getCurrentInstant]);

  return submissions;
};
