// Pairs rows with existing records, one to one, in time linear in their number.
// A query describes a row as `{ importKey, date }`; a candidate is `{ collection, record, date }`.
import { countDaysBetween } from '../days.js';

const EPOCH_DAY = '1970-01-01';

const getDayNumber = ({ date }) => countDaysBetween(EPOCH_DAY, date);

const appendToGroup = (groups, key, item) => {
  if (groups.has(key)) groups.get(key).push(item);
  else groups.set(key, [item]);
};

/** Returns a Map from each of `keys` to a Map from day number to candidates. */
const indexByKeyAndDay = (keys, candidates, getCandidateKeys) => {
  const index = new Map(keys.map((key) => [key, new Map()]));
  for (const candidate of candidates) {
    for (const key of getCandidateKeys(candidate)) {
      if (index.has(key)) appendToGroup(index.get(key), getDayNumber(candidate), candidate);
    }
  }
  return index;
};

/** Each `match…` call pairs only the queries and records that earlier calls left unmatched. */
export const createRecordMatcher = (queries) => {
  const matchesByQuery = new Map();
  const matchedRecords = new Set();

  const listUnmatchedQueries = () => queries.filter((query) => !matchesByQuery.has(query));

  const takeCandidate = (query, candidates = []) => {
    while (candidates.length > 0 && !matchesByQuery.has(query)) {
      const { collection, record } = candidates.pop();
      if (matchedRecords.has(record)) continue;
      matchedRecords.add(record);
      matchesByQuery.set(query, { collection, record });
    }
  };

  const matchByImportKey = (candidates) => {
    const candidatesByKey = new Map(queries.map(({ importKey }) => [importKey, []]));
    for (const candidate of candidates) {
      candidatesByKey.get(candidate.record.importKey)?.push(candidate);
    }
    for (const query of queries) takeCandidate(query, candidatesByKey.get(query.importKey));
  };

  /** Pairs a query and a candidate that share a key, the closest dates first. */
  const matchByRule = (candidates, { getQueryKeys, getCandidateKeys, maxDayDistance }) => {
    if (candidates.length === 0) return;
    const keyedQueries = listUnmatchedQueries().flatMap((query) =>
      getQueryKeys(query).map((key) => ({ query, key })),
    );
    const keys = keyedQueries.map(({ key }) => key);
    const index = indexByKeyAndDay(keys, candidates, getCandidateKeys);
    const lookups = keyedQueries
      .filter(({ key }) => index.get(key).size > 0)
      .map(({ query, key }) => ({
        query,
        dayNumber: getDayNumber(query),
        candidatesByDay: index.get(key),
      }));
    for (let distance = 0; distance <= maxDayDistance; distance += 1) {
      for (const { query, dayNumber, candidatesByDay } of lookups) {
        takeCandidate(query, candidatesByDay.get(dayNumber - distance));
        takeCandidate(query, candidatesByDay.get(dayNumber + distance));
      }
    }
  };

  /** Returns `{ collection, record }` or null for each query, in order. */
  const listMatches = () => queries.map((query) => matchesByQuery.get(query) ?? null);

  return { matchByImportKey, matchByRule, listUnmatchedQueries, listMatches };
};
