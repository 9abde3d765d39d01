import { refreshDirectory } from './directory.js';
import { lineRecordType } from './lineDocuments.js';
import { renameLine } from './renameLine.js';
import { endOverdueRoaming, roaming, setRoamingEnd } from './roaming.js';
import { simSwap, simSwapRecordType } from './simSwaps.js';
import { reactivate, suspend } from './statusOrders.js';

export const lines = tools => ({
  recordTypes: { line: lineRecordType, simSwap: simSwapRecordType },
  refreshers: {
    lineRows: (companyId, lineIds) =>
      refreshDirectory(tools.db, companyId, lineIds),
  },
  orderKinds: { roaming, suspend, reactivate, simSwap: simSwap(tools) },
  endpoints: {
    renameLine: renameLine(tools),
    setRoamingEnd: setRoamingEnd(tools),
  },
  onSweep: orders => endOverdueRoaming(tools, orders),
});
