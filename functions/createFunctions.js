const AREA_FACTORIES = [];

/** Returns every Cloud Function by name. `adapters` is `{ db, auth, clock, mail, getPublicUrl }`. */
export const createFunctions = (adapters) =>
  Object.assign({}, ...AREA_FACTORIES.map((createAreaFunctions) => createAreaFunctions(adapters)));
