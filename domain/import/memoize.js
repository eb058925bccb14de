/** Caches `compute`, a function of one argument, for as long as the returned function lives. */
export const memoize = (compute) => {
  const results = new Map();
  return (argument) => {
    if (!results.has(argument)) results.set(argument, compute(argument));
    return results.get(argument);
  };
};
