// A cursor is a position in a collection ordered by (updatedAt in microseconds, id).

export const START_CURSOR = { updatedAt: 0, id: '' };

export const getCursor = ({ updatedAt, id }) => ({ updatedAt, id });

export const isAfter = (cursor, other) =>
  cursor.updatedAt === other.updatedAt ? cursor.id > other.id : cursor.updatedAt > other.updatedAt;

export const getLaterCursor = (cursor, other) => (isAfter(cursor, other) ? cursor : other);
