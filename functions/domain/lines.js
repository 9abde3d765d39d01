import { addDays, saoPauloDay } from './days.js';
import { parseIccid } from './iccid.js';
import { cleanText, lengthFault } from './text.js';

// Each `…Fault` answers with an error code, or null when all is well.

export const MAX_LABEL_LENGTH = 40;
export const MAX_SWAP_REASON_LENGTH = 200;
const MAX_ROAMING_DAYS = 365;

export const readOnlyFault = line =>
  line.status === 'cancelled' ? 'lineCancelled' : null;

export const notActiveFault = line =>
  readOnlyFault(line) ?? (line.status === 'active' ? null : 'lineNotActive');

export const notSuspendedFault = line =>
  readOnlyFault(line) ??
  (line.status === 'suspended' ? null : 'lineNotSuspended');

export const cleanLabel = typed => cleanText(typed).replace(/\s+/g, ' ');

export function labelFault(typed) {
  return lengthFault(cleanLabel(typed), MAX_LABEL_LENGTH, {
    missing: 'labelMissing',
    tooLong: 'labelTooLong',
  });
}

export function newIccidFault(typed, line) {
  const { value, error } = parseIccid(typed);
  return error ?? (value === line.iccid ? 'iccidUnchanged' : null);
}

export function swapReasonFault(typed) {
  return lengthFault(typed, MAX_SWAP_REASON_LENGTH, {
    missing: 'swapReasonMissing',
    tooLong: 'swapReasonTooLong',
  });
}

export function roamingEndRange(now) {
  const first = saoPauloDay(now);
  return { first, last: addDays(first, MAX_ROAMING_DAYS) };
}

/** A null `lastDay` removes the date. */
export function roamingEndFault(line, lastDay, now) {
  if (readOnlyFault(line) || !line.roamingEnabled) {
    return readOnlyFault(line) ?? 'roamingIsOff';
  }
  if (line.pending.roaming) {
    return 'changePending';
  }
  const { first, last } = roamingEndRange(now);
  return lastDay && (lastDay < first || lastDay > last)
    ? 'roamingEndInvalid'
    : null;
}
