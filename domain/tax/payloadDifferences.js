import { listTaxSheetSections } from './taxSheet.js';

const listFigures = (payload) =>
  listTaxSheetSections(payload).flatMap(({ kind, houseId, houseName, rows }) =>
    rows
      .filter(({ type }) => type !== 'text')
      .map(({ field, label, type, value }) => ({
        kind,
        houseId,
        houseName,
        field,
        label,
        type,
        value,
      })),
  );

/** A house restored from a backup has a new id, so a filed id that is gone is matched by name. */
const findCurrentHouseId = ({ houseId, houseName }, filedPayload, currentPayload) => {
  const hasHouse = (payload, id) => payload.fastEiendom.some((property) => property.id === id);
  if (hasHouse(currentPayload, houseId)) return houseId;
  const restoredProperty = currentPayload.fastEiendom.find(
    ({ id, eiendommensNavn }) => eiendommensNavn === houseName && !hasHouse(filedPayload, id),
  );
  return restoredProperty?.id ?? houseId;
};

/**
 * Returns `{ key, kind, houseId, houseName, field, label, type, filed, current }` for each figure
 * that differs between two payloads of one form type. A figure that one of them lacks is 0 there.
 */
export const listPayloadDifferences = (filedPayload, currentPayload) => {
  const comparisonByKey = new Map();
  const addFigure = (side, { value, ...figure }) => {
    const key = `${figure.houseId}/${figure.kind}/${figure.field}`;
    const comparison = comparisonByKey.get(key) ?? { key, ...figure, filed: 0, current: 0 };
    comparisonByKey.set(key, { ...comparison, [side]: value });
  };

  listFigures(currentPayload).forEach((figure) => addFigure('current', figure));
  listFigures(filedPayload).forEach((figure) => {
    const houseId = findCurrentHouseId(figure, filedPayload, currentPayload);
    addFigure('filed', { ...figure, houseId });
  });

  return [...comparisonByKey.values()].filter(({ filed, current }) => filed !== current);
};
