import { useState } from 'react';
import { useSelector } from 'react-redux';

import { getYear } from '../../domain/days';
import { useServices } from '../context/ServicesContext';
import {
  selectBooks,
  selectHouseRecords,
  selectRecord,
  selectYearReport,
} from '../store/booksSelectors';
import { selectToday } from '../store/sessionSlice';

export const useBooks = () => useSelector(selectBooks);

export const useToday = () => useSelector(selectToday);

export const useCurrentYear = () => getYear(useToday());

/** Keeps the last version of a record that is deleted while its screen is still closing. */
export const useRecord = (collection, id) => {
  const record = useSelector((state) => selectRecord(state, collection, id));
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) setLastRecord(record);
  return record ?? lastRecord;
};

/** Returns `existingId`, or one new id for the life of the form, so that saving twice makes one record. */
export const useRecordId = (existingId) => {
  const { records } = useServices();
  const [newId] = useState(records.createId);
  return existingId ?? newId;
};

/** A house's records, newest first by `dayField`. */
export const useHouseRecords = (collection, houseId, dayField) =>
  useSelector((state) => selectHouseRecords(state, collection, houseId, dayField));

export const useYearReport = ({ year, houseId, throughDay }) =>
  useSelector((state) => selectYearReport(state, year, houseId, throughDay));
