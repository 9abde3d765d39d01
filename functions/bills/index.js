import { billRecordType } from './billRecordType.js';
import { removeReplacedCharges } from './charges.js';
import { refreshComparisons } from './comparisons.js';
import { createBillPdf } from './createBillPdf.js';

export function bills(tools) {
  const oneByOne = refresh => async (companyId, keys) => {
    for (const key of keys) {
      await refresh(tools.db, companyId, key);
    }
  };

  return {
    recordTypes: { bill: billRecordType(tools) },
    refreshers: {
      billMonths: oneByOne(refreshComparisons),
      replacedCharges: oneByOne(removeReplacedCharges),
    },
    httpHandlers: { billPdf: createBillPdf(tools) },
  };
}
