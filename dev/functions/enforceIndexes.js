// The emulator runs any query without an index. This wraps the Admin SDK's public query builders,
// so that a query that a real project would refuse fails in development and in the tests.
import { AggregateField, Query } from 'firebase-admin/firestore';

import { isQueryIndexed } from './isQueryIndexed.js';

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains', 'array-contains-any'];

const addSortedField = (shape, fieldPath, direction) => ({
  ...shape,
  sortedFields: [
    ...shape.sortedFields.filter((field) => field.fieldPath !== fieldPath),
    { fieldPath, order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING' },
  ],
});

const addFilter = (shape, fieldPath, operator) =>
  EQUALITY_OPERATORS.includes(operator)
    ? { ...shape, equalityPaths: [...shape.equalityPaths, fieldPath] }
    : addSortedField(shape, fieldPath);

/** `indexConfig` is the content of firestore.indexes.json. */
export const enforceIndexes = (indexConfig) => {
  const shapeByQuery = new WeakMap();

  const addAggregate = (shape, aggregateFieldByAlias) => {
    const [aggregateField] = Object.values(aggregateFieldByAlias);
    if (aggregateField.aggregateType === 'count') return shape;
    // An AggregateField does not expose its path, so it is compared with each indexed one.
    const summedField = indexConfig.indexes
      .flatMap(({ fields }) => fields)
      .find(({ fieldPath }) => AggregateField.sum(fieldPath).isEqual(aggregateField));
    return addSortedField(shape, summedField?.fieldPath ?? 'the summed field');
  };

  const wrapBuilder = (methodName, extendShape) => {
    const buildQuery = Query.prototype[methodName];
    Query.prototype[methodName] = function (...args) {
      const collectionShape = { collection: this.id, equalityPaths: [], sortedFields: [] };
      const shape = extendShape(shapeByQuery.get(this) ?? collectionShape, ...args);
      if (!isQueryIndexed(indexConfig, shape)) {
        throw new Error(`firestore.indexes.json has no index for ${JSON.stringify(shape)}`);
      }
      const query = buildQuery.apply(this, args);
      shapeByQuery.set(query, shape);
      return query;
    };
  };

  wrapBuilder('where', addFilter);
  wrapBuilder('orderBy', addSortedField);
  wrapBuilder('aggregate', addAggregate);
};
