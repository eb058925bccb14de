/**
 * Returns a copy of `items` in ascending order of `keys`. Text is compared by code unit, so the
 * order is the same on every device and on the server.
 */
export const sortBy = (items, ...keys) =>
  [...items].sort((left, right) => {
    for (const key of keys) {
      if (left[key] < right[key]) return -1;
      if (left[key] > right[key]) return 1;
    }
    return 0;
  });
