import { AppError } from '../../domain/errors.js';
import { idField } from '../../domain/schemas/fields.js';
import { isLiveRecord } from '../common/records.js';
import { refreshSigning } from './refreshSigning.js';
import { getOrdersCollection } from './signingRecords.js';

// The request only names a contract to refresh, and an unknown one gets the same response.
export const handleCallback = async (adapters, request, response) => {
  const contractId = idField.safeParse(request.query.contractId).data;
  const order = contractId && (await getOrdersCollection(adapters.db).doc(contractId).get());
  try {
    if (order && isLiveRecord(order)) await refreshSigning(adapters, order.data());
    response.sendStatus(204);
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    response.sendStatus(503);
  }
};
