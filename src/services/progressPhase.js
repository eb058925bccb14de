import { AppError } from '../../domain/errors';

/**
 * Reports the start of `phase` to `task`, which is `{ signal?, onProgress? }`, and returns
 * `addProgress(count)`. Both throw `aborted` once `task.signal` is aborted.
 */
export const startProgressPhase = ({ signal, onProgress }, phase, totalCount) => {
  let doneCount = 0;
  const addProgress = (count) => {
    if (signal?.aborted) throw new AppError('aborted');
    doneCount += count;
    onProgress?.({ phase, doneCount, totalCount });
  };
  addProgress(0);
  return addProgress;
};
