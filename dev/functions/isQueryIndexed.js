import isDeepEqual from 'fast-deep-equal';

/**
 * Returns whether the content of firestore.indexes.json supports a query. `sortedFields` are those
 * of its range filter, its orderBy and its sum, each as `{ fieldPath, order }`.
 */
export const isQueryIndexed = (
  { indexes, fieldOverrides },
  { collection, equalityPaths, sortedFields },
) => {
  const filterByCollection = (entries) =>
    entries.filter(({ collectionGroup }) => collectionGroup === collection);
  const listPaths = (fields) => fields.map(({ fieldPath }) => fieldPath);

  // Firestore merges single-field indexes for any number of equality filters.
  const queriedPaths = [...equalityPaths, ...listPaths(sortedFields)];
  if (sortedFields.length === 0 || queriedPaths.length === 1) {
    const exemptPaths = listPaths(filterByCollection(fieldOverrides));
    return queriedPaths.every((path) => !exemptPaths.includes(path.split('.')[0]));
  }

  return filterByCollection(indexes).some(
    ({ fields }) =>
      isDeepEqual(
        listPaths(fields.slice(0, equalityPaths.length)).sort(),
        equalityPaths.toSorted(),
      ) && isDeepEqual(fields.slice(equalityPaths.length), sortedFields),
  );
};
