const compareValues = (left, right) => Number(left > right) - Number(left < right);

/**
 * Returns a copy of `items` in ascending order of `keys`. Text is compared by code unit, so the
 * order is the same on every device and on the server.
 */
export const sortBy = (items, ...keys) =>
  [...items].sort((left, right) =>
    keys.reduce((order, key) => order || compareValues(left[key], right[key]), 0),
  );
