// The Node tools' view of settings.js: the ports of the offset in LEIEBOK_PORT_OFFSET.
import { FUNCTIONS_REGION } from '../domain/endpoints.js';
import { getOrigin, getPorts, PROJECT_ID } from './settings.js';

const MAX_PORT_OFFSET = 40_000;

export const PORT_OFFSET = Number(process.env.LEIEBOK_PORT_OFFSET ?? 0);

if (!Number.isInteger(PORT_OFFSET) || PORT_OFFSET < 0 || PORT_OFFSET > MAX_PORT_OFFSET) {
  throw new Error(`LEIEBOK_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}`);
}

export const PORTS = getPorts(PORT_OFFSET);
export const STAND_INS_URL = getOrigin(PORTS.standIns);
export const FUNCTIONS_URL = `${getOrigin(PORTS.functions)}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
